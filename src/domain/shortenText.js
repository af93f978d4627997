/** Cuts `text` to `maxLength` characters and an ellipsis, for a line that continues after it. */
export function shortenText(text, maxLength) {
  const characters = [...text];
  if (characters.length <= maxLength) return text;
  return `${characters.slice(0, maxLength).join('').trimEnd()}…`;
}
