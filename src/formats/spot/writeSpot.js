import JSZip from 'jszip';
import { JSON_ENTRY_NAME, PHOTO_ENTRY_NAME, SPOT_VERSION } from './spotSchema';

/**
 * Returns the bytes of a `.spot` file. `fields` are `{label, type, value}`, with null for a blank
 * value, and `photoBytes` is a JPEG or null. Ids and timestamps never enter the file.
 */
export function writeSpot({ place, theme, fields, photoBytes }) {
  const content = {
    version: SPOT_VERSION,
    theme: {
      name: theme.name,
      icon: theme.icon,
      color: theme.color,
      fields: fields.map(({ label, type }) => ({ label, type })),
    },
    place: {
      name: place.name,
      rating: place.rating,
      latitude: place.latitude,
      longitude: place.longitude,
      address: place.address,
      notesMarkdown: place.notesMarkdown,
      values: fields
        .filter(({ value }) => value !== null)
        .map(({ label, value }) => ({ label, value })),
    },
  };

  const archive = new JSZip();
  archive.file(JSON_ENTRY_NAME, JSON.stringify(content, null, 2), { compression: 'DEFLATE' });
  // Deflating a JPEG is slow and saves nothing.
  if (photoBytes) archive.file(PHOTO_ENTRY_NAME, photoBytes, { compression: 'STORE' });
  return archive.generateAsync({ type: 'uint8array' });
}
