import { createCandidate, readText } from '../candidate';
import { applyGeometry } from '../geometry';
import { findRole } from '../table/columns';
import { applyAngleCells } from '../table/positionCells';
import { applyRating, applySavedAt } from '../table/readTable';
import { applyTakeoutLink } from './takeoutLink';

export function isTakeoutFeature({ properties }) {
  if ('Google Maps URL' in properties) {
    return 'Published' in properties || typeof properties.Location === 'object';
  }
  // Takeout nests the name in `location`. Other files with such a link have it beside the link.
  const isNameKey = (key) => findRole(key) === 'name';
  return 'google_maps_url' in properties && !Object.keys(properties).some(isNameKey);
}

/** "Labeled places.json" holds Home and Work. Takeout translates its name. */
export function isLabeledPlacesFile(features, path) {
  const hasOnlyLabels = features.every(({ properties }) =>
    Object.keys(properties).every((key) => key === 'name' || key === 'address'),
  );
  return features.length > 0 && hasOnlyLabels && /label+ed places|^Takeout\/.*\.json$/i.test(path);
}

function readFeature({ geometry, properties }) {
  const candidate = createCandidate();
  const location = properties.location ?? properties.Location ?? {};
  candidate.origin = 'takeoutStarred';
  candidate.name = readText(location.name ?? properties.Title ?? location['Business Name']);
  candidate.address = readText(location.address ?? location.Address);
  applySavedAt(candidate, readText(properties.date ?? properties.Published));

  // "Reviews.json" has the same shape. "Comment" is Google's own text, never the user's.
  candidate.notes = readText(properties.review_text_published ?? properties['Review Comment']);
  applyRating(
    candidate,
    readText(properties.five_star_rating_published ?? properties['Star Rating']),
  );

  applyGeometry(candidate, geometry);
  const { Latitude, Longitude } = location['Geo Coordinates'] ?? location;
  if (!candidate.position) applyAngleCells(candidate, Latitude, Longitude);
  applyTakeoutLink(candidate, properties.google_maps_url ?? properties['Google Maps URL']);
  return candidate;
}

/** Reads `Saved Places.json`, in the shape used until 2023 and in the one used since. */
export function parseTakeoutStarred(features, context) {
  return context.scheduler.forEach(features, (feature, index) =>
    context.addCandidate(readFeature(feature), `Place ${index + 1}`),
  );
}
