import { formatInteger } from './counts';

const MAX_NAME_COUNT = 3;

/** Joins `items` as "A, B and C". Hermes has no Intl.ListFormat. */
export function formatList(items) {
  return items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items[0];
}

/** Formats a short list of quoted names: “A”, “B”, “C” and 12 more. */
export function formatNames(names) {
  const parts = names.slice(0, MAX_NAME_COUNT).map((name) => `“${name}”`);
  const hiddenCount = names.length - parts.length;
  if (hiddenCount > 0) parts.push(`${formatInteger(hiddenCount)} more`);
  return formatList(parts);
}
