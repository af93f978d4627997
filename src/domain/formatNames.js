const MAX_NAME_COUNT = 3;

/** Spells a short list of quoted names: “A”, “B”, “C” and 12 more. */
export function formatNames(names) {
  const parts = names.slice(0, MAX_NAME_COUNT).map((name) => `“${name}”`);
  const hiddenCount = names.length - parts.length;
  if (hiddenCount > 0) parts.push(`${hiddenCount.toLocaleString('en')} more`);
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts[0];
}
