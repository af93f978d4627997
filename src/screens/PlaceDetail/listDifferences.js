import { describeRating } from '../../components/places/ratings';
import { formatCoordinates, hasLocation } from '../../domain/geo';
import { selectPlaceTheme } from '../../store/selectors';

function describeLocation(place) {
  return [place.address, hasLocation(place) && formatCoordinates(place)].filter(Boolean).join('\n');
}

const PROPERTIES = [
  { label: 'Name', describe: (place) => place.name },
  { label: 'Theme', describe: (place, collection) => selectPlaceTheme(collection, place).name },
  { label: 'Rating', describe: (place) => describeRating(place.rating) },
  { label: 'Location', describe: (place) => describeLocation(place) || 'No location' },
  { label: 'Notes', describe: (place) => place.notesMarkdown || 'No notes' },
];

/** Lists `{label, keptText, currentText}` for each property in which the kept version differs. */
export function listDifferences(collection, place) {
  const { keptVersion } = place;
  const differences = PROPERTIES.map(({ label, describe }) => ({
    label,
    keptText: describe(keptVersion, collection),
    currentText: describe(place, collection),
  })).filter(({ keptText, currentText }) => keptText !== currentText);

  if (keptVersion.photoId !== place.photoId) {
    differences.push({
      label: 'Photo',
      keptText: keptVersion.photoId ? 'A different photo' : 'No photo',
      currentText: place.photoId ? 'The photo on this page' : 'No photo',
    });
  }
  return differences;
}
