import { formatInteger } from '../counts';
import { LIMITS } from '../limits';

export const COLLECTION_ERROR_MESSAGES = {
  'storage/read-failed': 'Your places couldn’t be read. Nothing has been changed.',
  'storage/newer-version':
    'Your places were saved by a newer version of Pinfolio. Update the app to open them.',
  'storage/write-failed': 'Couldn’t save. Check that your device has free space, then try again.',
  'storage/value-too-large':
    'Couldn’t save, because the collection has grown too large. Shorten some notes, then try again.',
  'collection/invalid-record': ({ reason }) => reason,
  'collection/place-limit': `Your collection can hold up to ${formatInteger(LIMITS.placeCount)} places.`,
  'collection/theme-limit': `Your collection can hold up to ${LIMITS.themeCount} themes.`,
  'collection/theme-missing': 'That theme has been deleted. Choose another one.',
  'collection/place-missing': 'This place is no longer in your collection.',
  'collection/notes-overflow': ({ placeName }) =>
    `The notes of “${placeName}” are too long to take the values that the new theme has no field for. Shorten them first.`,
};
