import { readText } from '../candidate';
import { detectDateOrder } from '../dates';
import { readAngle } from '../geometry';
import {
  assignRoles,
  findLocalityIndexes,
  findRole,
  getLabelKey,
  isPositionLabel,
} from './columns';
import { hasLargerScale, parseRating } from './ratings';

const COORDINATE_ROLES = ['latitude', 'longitude'];

const isLongitudeOnly = (degrees) => Math.abs(degrees) > 90 && Math.abs(degrees) <= 180;

function listTexts(rows, columnIndex) {
  return rows.map(({ cells }) => readText(cells[columnIndex])).filter(Boolean);
}

/** In French and German, a column of scores is labelled "Note". */
function listRoleLabels({ labels, rows }) {
  if (labels.some((label) => findRole(label) === 'rating')) return labels;
  return labels.map((label, index) => {
    const texts = getLabelKey(label) === 'note' ? listTexts(rows, index) : [];
    return texts.length > 0 && texts.every((text) => parseRating(text) > 0) ? 'Rating' : label;
  });
}

/** Otherwise the rows that fit both ways would get a pin on another continent. */
function hasSwappedCoordinates(rows, { latitude, longitude }) {
  if (latitude === undefined) return false;
  const countLargeAngles = (index) =>
    rows.filter(({ cells }) => isLongitudeOnly(readAngle(cells[index]))).length;
  const outOfRangeCount = countLargeAngles(latitude);
  return (
    outOfRangeCount > 1 && outOfRangeCount * 2 > rows.length && countLargeAngles(longitude) === 0
  );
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

/** In Pinfolio's export one label can stand for a different field, and type, in each theme. */
function createColumnLookup(labels, isOwnExport) {
  const columnsByKey = new Map();
  return function getColumns(listName) {
    const key = isOwnExport ? listName : '';
    if (!columnsByKey.has(key)) {
      columnsByKey.set(
        key,
        labels.map((label, index) => ({ label, index, values: [], isOwnExport })),
      );
    }
    return columnsByKey.get(key);
  };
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
  const indexByRole = assignRoles(listRoleLabels(table), isColumnUsable);
  const isOwnExport = indexByRole.exportedId !== undefined;

  if (hasSwappedCoordinates(rows, indexByRole)) {
    const { latitude, longitude } = indexByRole;
    context.addNotice('import/swapped-coordinates', `${labels[latitude]}, ${labels[longitude]}`);
    Object.assign(indexByRole, { latitude: longitude, longitude: latitude });
  }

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
  const columnIndexes = [...labels.keys()];
  const pairIndexes = new Set(
    isOwnExport ? [] : columnIndexes.filter((index) => isPositionLabel(labels[index])),
  );

  if (indexByRole.name === undefined) {
    const freeIndexes = columnIndexes.filter(
      (index) => !roleIndexes.has(index) && !pairIndexes.has(index),
    );
    indexByRole.name = findFallbackNameIndex(table, freeIndexes, canNameByAnyColumn);
    roleIndexes.add(indexByRole.name);
    if (indexByRole.name !== undefined) {
      context.addNotice('import/name-column', labels[indexByRole.name]);
    }
  }
  const getColumns = createColumnLookup(labels, isOwnExport);
  const localityIndexes = isOwnExport ? [] : findLocalityIndexes(labels);
  return {
    getColumns,
    localityIndexes,
    indexByRole,
    roleIndexes,
    pairIndexes,
    dateOrder,
    isOwnExport,
  };
}
