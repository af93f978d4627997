import { hasLocation } from '../../domain/geo';

function createFeature(place, themeName) {
  const properties = new Map([
    ['name', place.name],
    ['address', place.address],
    ['notes', place.notesMarkdown],
    ['rating', place.rating || null],
    ['theme', themeName],
    ['created', place.createdAt],
    ['pinfolio_id', place.id],
  ]);
  for (const { label, value } of place.values) {
    properties.set(properties.has(label) ? `${label} (field)` : label, value);
  }
  const coordinates = [place.longitude, place.latitude];
  return {
    type: 'Feature',
    geometry: hasLocation(place) ? { type: 'Point', coordinates } : null,
    properties: Object.fromEntries(properties),
  };
}

export function* serializeGeoJson({ title, groups }) {
  yield `{"type":"FeatureCollection","name":${JSON.stringify(title)},"features":[`;
  let separator = '\n';
  for (const { name, places } of groups) {
    for (const place of places) {
      yield separator + JSON.stringify(createFeature(place, name));
      separator = ',\n';
    }
  }
  yield '\n]}\n';
}
