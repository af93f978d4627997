import { formatCoordinates, hasLocation } from '../../domain/geo';
import { describeRating } from '../../domain/ratings';
import { selectPlaceTheme } from '../../store/selectors';

function describeLocation(place) {
  return [place.address, hasLocation(place) && formatCoordinates(place)].filter(Boolean).join('\n');
}

const PROPERTIES = [
  { label: 'Name', keys: ['name'], describe: (place) => place.name },
  {
    label: 'Theme',
    keys: ['themeId'],
    describe: (place, collection) => selectPlaceTheme(collection, place).name,
  },
  { label: 'Rating', keys: ['rating'], describe: (place) => describeRating(place.rating) },
  {
    label: 'Location',
    keys: ['latitude', 'longitude', 'address'],
    describe: (place) => describeLocation(place) || 'No location',
  },
  {
    label: 'Notes',
    keys: ['notesMarkdown'],
    describe: (place) => place.notesMarkdown || 'No notes',
  },
];

/** Lists `{label, keys, keptText, currentText}` for each way in which the kept version differs. */
export function listDifferences(collection, place) {
  const { keptVersion } = place;
  const differences = PROPERTIES.map(({ label, keys, describe }) => ({
    label,
    keys,
    keptText: describe(keptVersion, collection),
    currentText: describe(place, collection),
  })).filter(({ keptText, currentText }) => keptText !== currentText);

  if (keptVersion.photoId !== place.photoId) {
    differences.push({
      label: 'Photo',
      keys: ['photoId'],
      keptText: keptVersion.photoId ? 'A different photo' : 'No photo',
      currentText: place.photoId ? 'The photo on this page' : 'No photo',
    });
  }
  return differences;
}
