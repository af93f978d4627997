import { hasLocation } from './geo';
import { clampLatitude, fitRegion, wrapLongitude } from './regions';

// Points are in the Web Mercator unit square. A viewport is the map's `{width, height}` on screen,
// and `worldSize` is the side of that square in the same unit.

const MAX_CLUSTER_COUNT = 150;
/** Markers that are closer than this on screen would cover each other's touch targets. */
const MIN_MARKER_DISTANCE = 46;
/** Each end of an axis has a partly visible cell and a cell of overscan. */
const EXTRA_CELLS_PER_AXIS = 4;

/** About 100 metres, which both native maps can zoom to. */
const MIN_ZOOM_SPAN = 0.001;
/** About 10 metres. Places this close together stay in one cluster at every zoom. */
const SHARED_POSITION_SPAN = 0.0001;
const MIN_ZOOM_FACTOR = 1.25;

function projectLongitude(longitude) {
  return (longitude / 360 + 0.5) % 1;
}

function projectLatitude(latitude) {
  const sine = Math.sin((clampLatitude(latitude) * Math.PI) / 180);
  return 0.5 - Math.atanh(sine) / (2 * Math.PI);
}

function getVerticalBounds({ latitude, latitudeDelta }) {
  return {
    top: projectLatitude(latitude + latitudeDelta / 2),
    bottom: projectLatitude(latitude - latitudeDelta / 2),
  };
}

function computeWorldSize(region, { width, height }) {
  const { top, bottom } = getVerticalBounds(region);
  return Math.min((width * 360) / region.longitudeDelta, height / (bottom - top));
}

function computeMinCellSize(placeCount, { width, height }) {
  const countCells = (size) =>
    (width / size + EXTRA_CELLS_PER_AXIS) * (height / size + EXTRA_CELLS_PER_AXIS);

  let cellSize = MIN_MARKER_DISTANCE;
  while (Math.min(placeCount, countCells(cellSize)) > MAX_CLUSTER_COUNT) cellSize++;
  return cellSize;
}

/**
 * The grid is fixed to the world and changes only at every half zoom level, so panning keeps each
 * place in its cell. A whole number of columns lets it wrap at the antimeridian.
 */
function createGrid(region, viewport, placeCount) {
  const worldSize = computeWorldSize(region, viewport);
  const zoomLevel = Math.log2(worldSize / computeMinCellSize(placeCount, viewport));
  const cellsPerAxis = Math.max(1, Math.floor(2 ** (Math.floor(2 * zoomLevel) / 2)));

  const { top, bottom } = getVerticalBounds(region);
  const getCellRange = (center, length) => {
    const radius = length / worldSize / 2;
    return {
      first: Math.floor((center - radius) * cellsPerAxis) - 1,
      last: Math.floor((center + radius) * cellsPerAxis) + 1,
    };
  };
  return {
    worldSize,
    cellsPerAxis,
    columns: getCellRange(projectLongitude(wrapLongitude(region.longitude)), viewport.width),
    rows: getCellRange((top + bottom) / 2, viewport.height),
  };
}

function groupByCell(places, { cellsPerAxis, columns, rows }) {
  const cellByKey = new Map();
  for (const place of places) {
    if (!hasLocation(place)) continue;

    const x = projectLongitude(place.longitude);
    const column = Math.floor(x * cellsPerAxis);
    const columnOffset = (column - columns.first + cellsPerAxis) % cellsPerAxis;
    if (columnOffset > columns.last - columns.first) continue;

    const row = Math.floor(projectLatitude(place.latitude) * cellsPerAxis);
    if (row < rows.first || row > rows.last) continue;

    const key = row * cellsPerAxis + column;
    const cell = cellByKey.get(key);
    if (cell) {
      cell.places.push(place);
      cell.xSum += x;
      cell.latitudeSum += place.latitude;
    } else {
      cellByKey.set(key, { key, places: [place], xSum: x, latitudeSum: place.latitude });
    }
  }

  return [...cellByKey.values()].map(({ key, places: cellPlaces, xSum, latitudeSum }) => {
    const latitude = latitudeSum / cellPlaces.length;
    const x = xSum / cellPlaces.length;
    return { key, places: cellPlaces, latitude, x, y: projectLatitude(latitude) };
  });
}

/** Two cells can have their centres right at a shared edge. The one with more places absorbs the other. */
function mergeOverlappingCells(cells, worldSize) {
  const minDistance = MIN_MARKER_DISTANCE / worldSize;
  const isOverlapping = (first, second) => {
    const deltaX = first.x - second.x;
    return Math.hypot(deltaX - Math.round(deltaX), first.y - second.y) < minDistance;
  };

  const mergedCells = [];
  cells.sort(
    (first, second) => second.places.length - first.places.length || first.key - second.key,
  );
  for (const cell of cells) {
    const largerCell = mergedCells.find((candidate) => isOverlapping(candidate, cell));
    if (largerCell) largerCell.places = largerCell.places.concat(cell.places);
    else mergedCells.push(cell);
  }
  return mergedCells;
}

function countByThemeId(places) {
  const counts = new Map();
  for (const { themeId } of places) counts.set(themeId, (counts.get(themeId) ?? 0) + 1);
  return counts;
}

/**
 * Returns at most 150 clusters `{id, latitude, longitude, places}` for those of `places` that are
 * in or just around `region`. A cluster of one has the id and the position of its place, and a
 * larger one has `placeCountByThemeId`.
 */
export function clusterPlaces(places, region, viewport) {
  const grid = createGrid(region, viewport, places.length);

  return mergeOverlappingCells(groupByCell(places, grid), grid.worldSize).map((cell) => {
    if (cell.places.length === 1) {
      const [{ id, latitude, longitude }] = cell.places;
      return { id, latitude, longitude, places: cell.places };
    }
    return {
      id: `cluster-${grid.cellsPerAxis}-${cell.key}`,
      latitude: cell.latitude,
      longitude: (cell.x - 0.5) * 360,
      places: cell.places,
      placeCountByThemeId: countByThemeId(cell.places),
    };
  });
}

/** Returns the region that splits `cluster` up, or null if zooming in from `region` would not. */
export function getExpansionRegion(cluster, region, viewport) {
  const { latitudeDelta, longitudeDelta } = fitRegion(cluster.places, 0);
  if (Math.max(latitudeDelta, longitudeDelta) < SHARED_POSITION_SPAN) return null;

  const expansionRegion = fitRegion(cluster.places, MIN_ZOOM_SPAN);
  const zoomFactor =
    computeWorldSize(expansionRegion, viewport) / computeWorldSize(region, viewport);
  return zoomFactor < MIN_ZOOM_FACTOR ? null : expansionRegion;
}
