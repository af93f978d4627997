/**
 * Collects records whose keys vary, such as GeoJSON properties, into the `{labels, rows}` that
 * `readTable` takes. A label that a record repeats gets a further column.
 */
export function createKeyedTable() {
  const labels = [];
  const rows = [];
  const indexesByLabel = new Map();

  function findFreeColumn(label, cells) {
    if (!indexesByLabel.has(label)) indexesByLabel.set(label, []);
    const indexes = indexesByLabel.get(label);
    const freeIndex = indexes.find((index) => cells[index] === undefined);
    if (freeIndex !== undefined) return freeIndex;
    indexes.push(labels.length);
    return labels.push(label) - 1;
  }

  /** `entries` are `[label, value]` pairs. `candidate` holds what the format itself defines. */
  function addRow(candidate, entries, itemName) {
    const cells = [];
    for (const [label, value] of entries) cells[findFreeColumn(label, cells)] = value ?? '';
    rows.push({ candidate, cells, itemName });
  }

  return { labels, rows, addRow };
}
