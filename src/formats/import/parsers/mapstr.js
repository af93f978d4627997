import { createCandidate, readText } from '../candidate';
import { addPhotoLinks } from '../descriptions';
import { applyGeometry } from '../geometry';
import { getLabelKey } from '../table/columns';
import { applyRating, applySavedAt } from '../table/readTable';

const REQUIRED_KEYS = ['name', 'address', 'icon', 'usercomment', 'tags'];
const KNOWN_KEYS = [...REQUIRED_KEYS, 'date', 'rating', 'photos'];

/** A file with further columns has been extended by hand, and is read as a spreadsheet. */
export function isMapstrHeader(labels) {
  const keys = labels.map(getLabelKey).filter(Boolean);
  return (
    REQUIRED_KEYS.every((key) => keys.includes(key)) &&
    keys.every((key) => KNOWN_KEYS.includes(key))
  );
}

export function isMapstrFeature({ properties }) {
  const hasMapstrKey = 'userComment' in properties || Array.isArray(properties.tags);
  const hasOnlyMapstrKeys = Object.keys(properties).every((key) =>
    REQUIRED_KEYS.includes(key.toLowerCase()),
  );
  return (hasMapstrKey && hasOnlyMapstrKeys) || typeof properties.tags?.[0]?.color === 'string';
}

function createMapstrCandidate(origin, { name, address, userComment }, tagNames) {
  const candidate = createCandidate();
  const [firstTag = '', ...otherTags] = tagNames.map(readText).filter(Boolean);
  candidate.origin = origin;
  candidate.name = readText(name);
  candidate.address = readText(address);
  candidate.notes = readText(userComment);
  candidate.listName = firstTag;
  if (otherTags.length > 0)
    candidate.noteValues.push({ label: 'Tags', value: otherTags.join(', ') });
  return candidate;
}

export function parseMapstrGeoJson(features, context) {
  return context.scheduler.forEach(features, ({ geometry, properties }, index) => {
    const tags = Array.isArray(properties.tags) ? properties.tags : [];
    const tagNames = tags.map((tag) => tag?.name ?? tag);
    const candidate = createMapstrCandidate('mapstrGeoJson', properties, tagNames);
    candidate.listColor = tags[0]?.color ?? null;
    for (const [label, value] of Object.entries(properties)) {
      const isUnknown = !REQUIRED_KEYS.includes(label.toLowerCase());
      if (isUnknown && readText(value)) candidate.noteValues.push({ label, value });
    }
    applyGeometry(candidate, geometry);
    context.addCandidate(candidate, `Place ${index + 1}`);
  });
}

export function parseMapstrCsv(labels, records, context) {
  const keys = labels.map(getLabelKey);
  return context.scheduler.forEach(records, ({ cells, itemName }) => {
    const [name, address, , userComment, tags, date, rating, photos] = KNOWN_KEYS.map((key) =>
      readText(cells[keys.indexOf(key)]),
    );
    const texts = { name, address, userComment };
    const candidate = createMapstrCandidate('mapstrCsv', texts, tags.split('#'));
    applySavedAt(candidate, date, 'monthFirst');
    applyRating(candidate, rating);
    addPhotoLinks(candidate, photos.split(/\s*,\s*/));
    context.addCandidate(candidate, itemName);
  });
}

/**
 * Only Mapstr's GeoJSON has positions, and only its CSV has dates, ratings and photos. Each CSV
 * row takes the position of the next feature with its name and address, and replaces that feature.
 */
export function joinMapstrFiles(candidates) {
  const getJoinKey = ({ name, address }) => `${name}\n${address}`;
  const featuresByKey = new Map();
  for (const feature of candidates.filter(({ origin }) => origin === 'mapstrGeoJson')) {
    const key = getJoinKey(feature);
    featuresByKey.set(key, [...(featuresByKey.get(key) ?? []), feature]);
  }

  const joinedFeatures = new Set();
  for (const row of candidates.filter(({ origin }) => origin === 'mapstrCsv')) {
    const feature = featuresByKey.get(getJoinKey(row))?.shift();
    if (feature) {
      row.position = feature.position;
      row.notes ||= feature.notes;
      if (row.listName === feature.listName) row.listColor = feature.listColor;
      joinedFeatures.add(feature);
    } else if (featuresByKey.size === 0) {
      row.noticeCodes.push('import/mapstr-csv-only');
    }
  }
  return candidates.filter((candidate) => !joinedFeatures.has(candidate));
}
