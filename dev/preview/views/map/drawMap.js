import { geoPath } from 'd3-geo';
import { feature, mesh } from 'topojson-client';
import atlas from 'world-atlas/countries-50m.json';

import { toPoint, toPosition, unitProjection } from './camera';

const PALETTES = {
  light: { water: '#BFD8DE', land: '#EFE9DA', border: '#B9AE98', ink: '#5E5D5E' },
  dark: { water: '#111A26', land: '#2B3140', border: '#646C82', ink: '#9A9895' },
};

// Beyond this scale the atlas's coastline is kilometres off, so only the graticule is drawn.
const MAX_OUTLINE_WORLD_SIZE = 2 ** 18;
const GRATICULE_STEPS = [
  0.0005, 0.001, 0.002, 0.005, 0.01, 0.02, 0.05, 0.1, 0.2, 0.5, 1, 2, 5, 10, 30,
];
const MIN_GRATICULE_SPACING = 70;
const MIN_LABELLED_AREA = 3000;

const unitPath = geoPath(unitProjection);

function createPath(geometry) {
  const path = new Path2D();
  geoPath(unitProjection, path)(geometry);
  return path;
}

function createLabel({ geometry, properties }) {
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  const [mainland] = polygons
    .map((coordinates) => ({ type: 'Polygon', coordinates }))
    .map((polygon) => ({ polygon, area: unitPath.area(polygon) }))
    .sort((first, second) => second.area - first.area);
  const [longitude, latitude] = unitProjection.invert(unitPath.centroid(mainland.polygon));
  return { text: properties.name.toUpperCase(), area: mainland.area, latitude, longitude };
}

let outlines;

function getOutlines() {
  const { land, countries } = atlas.objects;
  outlines ??= {
    land: createPath(feature(atlas, land)),
    borders: createPath(mesh(atlas, countries, (first, second) => first !== second)),
    labels: feature(atlas, countries).features.map(createLabel),
  };
  return outlines;
}

function drawCountries(context, camera, viewport, palette) {
  const { land, borders, labels } = getOutlines();
  const { worldSize } = camera;
  const left = viewport.centerX - camera.x * worldSize;
  const firstCopyLeft = left - Math.ceil(left / worldSize) * worldSize;

  for (let copyLeft = firstCopyLeft; copyLeft < viewport.width; copyLeft += worldSize) {
    context.save();
    context.translate(copyLeft, viewport.centerY - camera.y * worldSize);
    context.scale(worldSize, worldSize);
    context.fillStyle = palette.land;
    context.fill(land);
    context.strokeStyle = palette.border;
    context.lineWidth = 0.7 / worldSize;
    context.stroke(borders);
    context.restore();
  }

  context.textAlign = 'center';
  for (const label of labels.filter(({ area }) => area * worldSize ** 2 > MIN_LABELLED_AREA)) {
    const { x, y } = toPoint(camera, viewport, label);
    context.fillText(label.text, x, y);
  }
}

function drawGraticule(context, camera, viewport, { subdivisionCount, opacity }) {
  const pixelsPerDegree = camera.worldSize / 360;
  const majorStep = GRATICULE_STEPS.find((step) => step * pixelsPerDegree >= MIN_GRATICULE_SPACING);
  const step = (majorStep ?? GRATICULE_STEPS.at(-1)) / subdivisionCount;
  const northWest = toPosition(camera, viewport, { x: 0, y: 0 });
  const south = toPosition(camera, viewport, { x: 0, y: viewport.height }).latitude;

  context.save();
  context.globalAlpha = opacity;
  const firstX =
    (Math.ceil(northWest.longitude / step) * step - northWest.longitude) * pixelsPerDegree;
  for (let x = firstX; x < viewport.width; x += step * pixelsPerDegree) {
    context.fillRect(x, 0, 0.5, viewport.height);
  }
  for (let index = Math.ceil(south / step); index * step < northWest.latitude; index += 1) {
    const { y } = toPoint(camera, viewport, { latitude: index * step, longitude: 0 });
    context.fillRect(0, y, viewport.width, 0.5);
  }
  context.restore();
}

export function drawMap(canvas, camera, viewport, colorScheme) {
  const palette = PALETTES[colorScheme];
  const hasOutlines = camera.worldSize <= MAX_OUTLINE_WORLD_SIZE;
  canvas.width = viewport.width * window.devicePixelRatio;
  canvas.height = viewport.height * window.devicePixelRatio;

  const context = canvas.getContext('2d');
  context.scale(window.devicePixelRatio, window.devicePixelRatio);
  context.fillStyle = hasOutlines ? palette.water : palette.land;
  context.fillRect(0, 0, viewport.width, viewport.height);

  context.fillStyle = palette.ink;
  context.font = '9px system-ui';
  context.letterSpacing = '1px';
  if (hasOutlines) drawCountries(context, camera, viewport, palette);
  else drawGraticule(context, camera, viewport, { subdivisionCount: 4, opacity: 0.12 });
  drawGraticule(context, camera, viewport, { subdivisionCount: 1, opacity: 0.22 });
}
