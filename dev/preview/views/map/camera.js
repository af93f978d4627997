// A camera is {x, y, worldSize}: the Web Mercator centre in a unit square, and that square's side
// in pixels. A viewport is {width, height, centerX, centerY}, where the centre respects the padding.
import { geoMercator } from 'd3-geo';

const MAX_LATITUDE = 85;
const MIN_WORLD_SIZE = 256;
const MAX_WORLD_SIZE = 2 ** 27;

export const unitProjection = geoMercator()
  .scale(1 / (2 * Math.PI))
  .translate([0.5, 0.5])
  .precision(0);

function clamp(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

function projectPosition({ latitude, longitude }) {
  return unitProjection([longitude, clamp(latitude, -MAX_LATITUDE, MAX_LATITUDE)]);
}

export function createViewport({ width, height }, padding = {}) {
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding;
  const innerWidth = Math.max(1, width - left - right);
  const innerHeight = Math.max(1, height - top - bottom);
  const center = { centerX: left + innerWidth / 2, centerY: top + innerHeight / 2 };
  return { width, height, innerWidth, innerHeight, ...center };
}

export function toPoint(camera, viewport, position) {
  const [x, y] = projectPosition(position);
  // The world repeats horizontally, so use the copy nearest to the camera.
  const offsetX = x - camera.x - Math.round(x - camera.x);
  return {
    x: viewport.centerX + offsetX * camera.worldSize,
    y: viewport.centerY + (y - camera.y) * camera.worldSize,
  };
}

export function toPosition(camera, viewport, point) {
  const x = camera.x + (point.x - viewport.centerX) / camera.worldSize;
  const y = camera.y + (point.y - viewport.centerY) / camera.worldSize;
  const [longitude, latitude] = unitProjection.invert([x - Math.floor(x), y]);
  return { latitude, longitude };
}

export function fitCamera(region, viewport) {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const [x, top] = projectPosition({ latitude: latitude + latitudeDelta / 2, longitude });
  const [, bottom] = projectPosition({ latitude: latitude - latitudeDelta / 2, longitude });
  const worldSize = Math.min(
    (viewport.innerWidth * 360) / longitudeDelta,
    viewport.innerHeight / (bottom - top),
  );
  return { x, y: (top + bottom) / 2, worldSize: clamp(worldSize, MIN_WORLD_SIZE, MAX_WORLD_SIZE) };
}

export function toRegion(camera, viewport) {
  const getPositionAt = (y) => toPosition(camera, viewport, { x: viewport.width / 2, y });
  const north = getPositionAt(0);
  const south = getPositionAt(viewport.height);
  return {
    latitude: (north.latitude + south.latitude) / 2,
    longitude: north.longitude,
    latitudeDelta: north.latitude - south.latitude,
    longitudeDelta: Math.min(360, (viewport.width / camera.worldSize) * 360),
  };
}

export function panCamera(camera, deltaX, deltaY) {
  const x = camera.x - deltaX / camera.worldSize;
  const y = clamp(camera.y - deltaY / camera.worldSize, 0, 1);
  return { ...camera, x: x - Math.floor(x), y };
}

/** Keeps the position under `point` fixed. */
export function zoomCamera(camera, viewport, point, factor) {
  const offsetX = point.x - viewport.centerX;
  const offsetY = point.y - viewport.centerY;
  const worldSize = clamp(camera.worldSize * factor, MIN_WORLD_SIZE, MAX_WORLD_SIZE);
  return panCamera({ ...panCamera(camera, -offsetX, -offsetY), worldSize }, offsetX, offsetY);
}
