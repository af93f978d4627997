import { createCandidate } from '../candidate';
import { parseSmallNumber } from '../numbers';
import { findRole } from '../table/columns';
import { readTable } from '../table/readTable';
import { readCsvRecords } from './csvRecords';
import { isMapstrHeader, parseMapstrCsv } from './mapstr';
import { isTakeoutHeader, parseTakeoutList } from './takeoutList';

const SPLIT_COORDINATES = /^ *-?\d+,\d+, *-?\d+,\d+$/;
const TOTAL_LABEL = /^(?:(?:grand )?totals?|sum|summe|gesamt|totale|totaal):?$/i;

/** Whether an unquoted delimiter has moved the cells of a record into the wrong columns. */
function hasShiftedCells(cells, labels, latitudeIndex) {
  if (cells.length === labels.length) return false;
  if (cells.slice(labels.length).some((cell) => cell.trim() !== '')) return true;
  // 48,85,2,29 before blank cells would otherwise be read as latitude 48 and longitude 85.
  const coordinateCells = latitudeIndex < 0 ? [] : cells.slice(latitudeIndex, latitudeIndex + 4);
  return SPLIT_COORDINATES.test(coordinateCells.join());
}

/** "Total" is also a petrol station, so a column has to add up as well. */
function isTotalRow(cells, otherRows) {
  if (otherRows.length < 2 || !cells.some((cell) => TOTAL_LABEL.test(cell.trim()))) return false;
  return cells.some((cell, index) => {
    const sum = otherRows.reduce(
      (total, row) => total + (parseSmallNumber(row.cells[index] ?? '') || 0),
      0,
    );
    return sum !== 0 && Math.abs(sum - parseSmallNumber(cell)) < 0.01;
  });
}

/** Reads a spreadsheet's CSV, a Takeout list or Mapstr's CSV. */
export async function parseCsv(text, context) {
  const { labels, records } = await readCsvRecords(text, context);
  if (isTakeoutHeader(labels)) return parseTakeoutList(labels, records, context);
  if (isMapstrHeader(labels)) return parseMapstrCsv(labels, records, context);

  const latitudeIndex = labels.findIndex((label) => findRole(label) === 'latitude');
  const rows = [];
  await context.scheduler.forEach(records, ({ cells, itemName }) => {
    if (hasShiftedCells(cells, labels, latitudeIndex)) {
      context.skipItem('import/extra-cells', `${itemName}: ${cells[0]}`);
    } else {
      rows.push({ candidate: createCandidate(), cells, itemName });
    }
  });

  if (rows.length > 0 && isTotalRow(rows.at(-1).cells, rows.slice(0, -1))) {
    context.skipItem('import/total-row', rows.pop().itemName);
  }

  const columnLabels = labels.map((label, index) => label || `Column ${index + 1}`);
  return readTable({ labels: columnLabels, rows }, context, { canNameByAnyColumn: true });
}
