/** Shortens `text` to `maxLength` code points, the last of which is then an ellipsis. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text;
  const codePoints = [...text.slice(0, 2 * maxLength + 1)];
  return codePoints.length <= maxLength ? text : `${codePoints.slice(0, maxLength - 1).join('')}…`;
}
