import { createPosition } from '../../../domain/coordinateText';
import { getNameKey } from '../../../domain/names';
import { moveToNotes, readText } from '../candidate';
import { parseTimestamp } from '../dates';
import { WEB_LINK, convertDescription } from '../descriptions';
import { describeColumns } from './describeColumns';
import { applyAngleCells, applyPairCell, inferPosition, isShapeText } from './positionCells';
import { parseRating } from './ratings';

/** A rating that whole stars cannot express exactly is also kept as written. */
export function applyRating(candidate, text) {
  const rating = text === '' ? 0 : parseRating(text);
  if (rating === null) {
    moveToNotes(candidate, 'Rating', text, 'import/invalid-rating');
    return;
  }
  candidate.rating = Math.round(rating);
  if (candidate.rating !== rating) moveToNotes(candidate, 'Rating', text, 'import/rounded-rating');
}

/** Text that is no date stays readable in the notes. */
export function applySavedAt(candidate, text, dateOrder) {
  if (text === '') return;
  candidate.savedAt = parseTimestamp(text, dateOrder);
  if (!candidate.savedAt) candidate.noteValues.push({ label: 'Saved', value: text });
}

function applyRoleCells(candidate, cells, { indexByRole, dateOrder, isOwnExport }) {
  const getText = (role) => readText(cells[indexByRole[role]]);
  candidate.name = getText('name');
  candidate.address = getText('address');
  candidate.listName ||= getText('list');
  candidate.exportedId = getText('exportedId') || null;
  // Pinfolio writes Markdown, in which leading spaces and angle brackets have a meaning.
  candidate.notes = isOwnExport
    ? String(cells[indexByRole.notes] ?? '')
    : convertDescription(getText('notes'));

  applyRating(candidate, getText('rating'));
  applySavedAt(candidate, getText('savedAt'), dateOrder);
  if (!candidate.position) {
    applyAngleCells(candidate, cells[indexByRole.latitude], cells[indexByRole.longitude]);
  }
}

/** A street without its town cannot be found, and does not tell two branches apart. */
function completeAddress(candidate, cells, { localityIndexes }) {
  if (localityIndexes.length === 0 || !candidate.address || WEB_LINK.test(candidate.address))
    return;
  const parts = localityIndexes.map((index) => readText(cells[index]));
  const hasTown = getNameKey(candidate.address).includes(getNameKey(parts[0]));
  if (!hasTown) candidate.address = [candidate.address, ...parts].filter(Boolean).join(', ');
}

/** Returns false if the row describes a line or an area. */
function applyOtherCells(candidate, cells, { getColumns, roleIndexes, pairIndexes, isOwnExport }) {
  const columns = getColumns(candidate.listName);
  let isPoint = true;
  cells.forEach((cell, index) => {
    if (roleIndexes.has(index)) return;
    const value = typeof cell === 'string' ? cell.trim() : cell;
    const isRepetition = !isOwnExport && (value === candidate.name || value === candidate.address);
    if (value === '' || isRepetition) return;

    const column = columns[index];
    if (!pairIndexes.has(index)) {
      column.values.push(value);
      candidate.attributes.push({ label: column.label, value, column });
    } else if (isShapeText(value)) {
      isPoint = false;
    } else if (!candidate.position) {
      applyPairCell(candidate, column.label, String(value));
    }
  });
  return isPoint;
}

/**
 * Turns labelled cells into candidates: recognized columns fill the place's own properties, and
 * the others become attributes.
 *
 * @param {{labels: string[], rows: {candidate: object, cells: any[], itemName: string}[]}} table
 * @param {{ignoredRoles?: string[], canNameByAnyColumn?: boolean}} options
 */
export async function readTable(table, context, options = {}) {
  await context.scheduler.yieldIfDue();
  const layout = describeColumns(table, context, options);

  await context.scheduler.forEach(table.rows, ({ candidate, cells, itemName }) => {
    applyRoleCells(candidate, cells, layout);
    if (!applyOtherCells(candidate, cells, layout)) {
      context.skipItem('import/shape', candidate.name || itemName);
      return;
    }
    if (layout.isOwnExport && candidate.hasZeroPosition) candidate.position = createPosition(0, 0);
    if (!candidate.position && !layout.isOwnExport) inferPosition(candidate);
    completeAddress(candidate, cells, layout);
    context.addCandidate(candidate, itemName);
  });
}
