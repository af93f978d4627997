import { readText } from '../candidate';
import { detectDateOrder } from '../dates';
import { assignRoles, getLabelKey, isPositionLabel } from './columns';
import { hasLargerScale } from './ratings';

const COORDINATE_ROLES = ['latitude', 'longitude'];

function listTexts(rows, columnIndex) {
  return rows.map(({ cells }) => readText(cells[columnIndex])).filter(Boolean);
}

function findFallbackNameIndex({ labels, rows }, freeIndexes, canUseAnyColumn) {
  const nameIndex = freeIndexes.find((index) => /name$|^name/.test(getLabelKey(labels[index])));
  if (nameIndex !== undefined || !canUseAnyColumn) return nameIndex;

  const firstTextIndex = labels.findIndex(
    (label, index) =>
      getLabelKey(label) !== 'id' &&
      rows.some(({ cells }) => /^(?!https?:).*\p{L}/u.test(cells[index] ?? '')),
  );
  return freeIndexes.includes(firstTextIndex) ? firstTextIndex : undefined;
}

/**
 * Decides what each column of `table` holds. A column that cannot fill its role without a guess
 * becomes a custom field, and the preview says so.
 */
export function describeColumns(table, context, { ignoredRoles = [], canNameByAnyColumn }) {
  const { labels, rows } = table;
  // An empty longitude column still pairs with the latitudes, which are then reported as unusable.
  const isColumnUsable = (index, role) =>
    !ignoredRoles.includes(role) &&
    (COORDINATE_ROLES.includes(role) || rows.some(({ cells }) => readText(cells[index])));
  const indexByRole = assignRoles(labels, isColumnUsable);
  const isOwnExport = indexByRole.exportedId !== undefined;

  const { rating: ratingIndex, savedAt: savedAtIndex } = indexByRole;
  if (
    ratingIndex !== undefined &&
    hasLargerScale(labels[ratingIndex], listTexts(rows, ratingIndex))
  ) {
    context.addNotice('import/rating-scale', labels[ratingIndex]);
    delete indexByRole.rating;
  }
  const dateOrder = savedAtIndex !== undefined && detectDateOrder(listTexts(rows, savedAtIndex));
  if (dateOrder === 'ambiguous') delete indexByRole.savedAt;

  const roleIndexes = new Set(Object.values(indexByRole));
  const pairIndexes = new Set();
  labels.forEach(
    (label, index) => !isOwnExport && isPositionLabel(label) && pairIndexes.add(index),
  );

  if (indexByRole.name === undefined) {
    const freeIndexes = labels
      .map((label, index) => index)
      .filter((index) => !roleIndexes.has(index) && !pairIndexes.has(index));
    indexByRole.name = findFallbackNameIndex(table, freeIndexes, canNameByAnyColumn);
    roleIndexes.add(indexByRole.name);
    if (indexByRole.name !== undefined) {
      context.addNotice('import/name-column', labels[indexByRole.name]);
    }
  }
  const columns = labels.map((label, index) => ({ label, index, values: [] }));
  return { columns, indexByRole, roleIndexes, pairIndexes, dateOrder, isOwnExport };
}
