/** The interface is in English, so its counts are grouped the English way in every locale. */
export function formatInteger(integer) {
  return integer.toLocaleString('en');
}

/** Formats a count with its noun: "1 place", "1,500 places". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}
