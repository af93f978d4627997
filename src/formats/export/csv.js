import Papa from 'papaparse';

import { formatPlainValue } from '../../domain/fieldValues';
import { EXPORT_LABELS } from './exportLabels';

// Without it, Excel reads UTF-8 as the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse prefixes a matching text cell with an apostrophe, which the import removes. Text that
// starts with apostrophes of its own gets one more, so that it comes back unchanged.
const FORMULA_START = /^'*[=+\-@\t\r\n]/;

function serializeRow(cells) {
  return `${Papa.unparse([cells], { escapeFormulae: FORMULA_START })}\r\n`;
}

function getOwnCells(place, themeName) {
  return {
    name: place.name,
    latitude: place.latitude,
    longitude: place.longitude,
    address: place.address,
    notes: place.notesMarkdown,
    rating: place.rating || null,
    list: themeName,
    savedAt: place.createdAt,
    exportedId: place.id,
  };
}

function getValueCell({ values }, label) {
  const value = values.find((item) => item.label === label)?.value;
  return typeof value === 'boolean' ? formatPlainValue(value) : value;
}

export function* serializeCsv({ groups }) {
  const fieldLabels = new Set();
  for (const { places } of groups) {
    for (const { values } of places) values.forEach(({ label }) => fieldLabels.add(label));
  }

  yield BYTE_ORDER_MARK + serializeRow([...Object.values(EXPORT_LABELS), ...fieldLabels]);
  for (const { name, places } of groups) {
    for (const place of places) {
      const ownCells = getOwnCells(place, name);
      yield serializeRow([
        ...Object.keys(EXPORT_LABELS).map((role) => ownCells[role]),
        ...[...fieldLabels].map((label) => getValueCell(place, label)),
      ]);
    }
  }
}
