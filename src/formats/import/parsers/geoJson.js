import { AppError } from '../../../domain/AppError';
import { createCandidate, readText } from '../candidate';
import { applyGeometry } from '../geometry';
import { createKeyedTable } from '../table/createKeyedTable';
import { readTable } from '../table/readTable';
import { isMapstrFeature, parseMapstrGeoJson } from './mapstr';
import { isLabeledPlacesFile, isTakeoutFeature, parseTakeoutStarred } from './takeoutStarred';

// How a map editor draws the feature, and its internal ids.
const STYLE_KEY = /^(?:marker-|icon-|stroke(?:-|$)|fill(?:-|$)|style(?:Url|Hash|MapHash)$|_umap|@)/;
const MAX_NESTING_DEPTH = 2;
const DETECTION_FEATURE_COUNT = 100;

function isObject(value) {
  return typeof value === 'object' && value !== null;
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new AppError('import/damaged', `Invalid JSON: ${cause.message}`, { cause });
  }
}

function listFeatures(root) {
  if (Array.isArray(root.features)) return root.features;
  const items = Array.isArray(root) ? root : [root];
  if (items.length > 0 && items.every((item) => item?.type === 'Feature')) return items;
  throw new AppError('import/unknown-format', 'The JSON has no GeoJSON features');
}

/** Flattens `{contact: {phone}}` to the label "contact phone", and lists to text. */
function appendEntries(entries, object, labelPrefix, depth) {
  for (const key of Object.keys(object)) {
    const label = labelPrefix + key;
    const value = object[key];
    if (STYLE_KEY.test(key)) continue;
    if (!isObject(value)) entries.push([label, value]);
    else if (Array.isArray(value) && !value.some(isObject)) entries.push([label, value.join(', ')]);
    else if (Array.isArray(value) || depth === 0) entries.push([label, JSON.stringify(value)]);
    else appendEntries(entries, value, `${label} `, depth - 1);
  }
  return entries;
}

/** Reads plain GeoJSON, and the GeoJSON of Takeout and Mapstr. */
export async function parseGeoJson(text, context) {
  const root = parseJson(text);
  const features = [];
  await context.scheduler.forEach(listFeatures(root), (feature) => {
    const properties = isObject(feature?.properties) ? feature.properties : {};
    features.push({ geometry: feature?.geometry, properties });
  });

  const firstFeatures = features.slice(0, DETECTION_FEATURE_COUNT);
  if (isLabeledPlacesFile(firstFeatures, context.path)) {
    throw new AppError('import/labeled-places', `${context.path} holds labelled places`);
  }
  if (firstFeatures.some(isTakeoutFeature)) return parseTakeoutStarred(features, context);
  if (firstFeatures.some(isMapstrFeature)) return parseMapstrGeoJson(features, context);

  const table = createKeyedTable();
  await context.scheduler.forEach(features, ({ geometry, properties }, index) => {
    const candidate = createCandidate();
    const itemName = `Feature ${index + 1}`;
    candidate.fallbackListName = readText(root.name);
    if (applyGeometry(candidate, geometry)) {
      table.addRow(candidate, appendEntries([], properties, '', MAX_NESTING_DEPTH), itemName);
    } else {
      context.skipItem('import/shape', readText(properties.name) || itemName);
    }
  });
  return readTable(table, context);
}
