import { z } from 'zod';
import { RECORD_SCHEMAS } from '../../domain/schemas';

export const BACKUP_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'pinfolio-backup.json';

// A zip starts with the local header of its first entry, whose name is at this offset.
const FIRST_NAME_OFFSET = 30;
export const BACKUP_HEAD_LENGTH = FIRST_NAME_OFFSET + MANIFEST_ENTRY_NAME.length;

/** Whether `head`, the first `BACKUP_HEAD_LENGTH` bytes of a file, is the start of a backup. */
export function isBackupHead(head) {
  const text = String.fromCharCode(...head);
  return text.startsWith('PK') && text.startsWith(MANIFEST_ENTRY_NAME, FIRST_NAME_OFFSET);
}

/** `listName` is a key of `ITEM_SCHEMAS`. A list continues in the entry with the next `index`. */
export function getListEntryName(listName, index) {
  return `${listName}/${index + 1}.json`;
}

/** The keys are those of a photo record's files on the device. */
export function getPhotoEntryNames(photoId) {
  return { localUri: `photos/${photoId}.jpg`, thumbnailUri: `thumbnails/${photoId}.jpg` };
}

const countSchema = z.int().nonnegative();

export const manifestSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  createdAt: z.iso.datetime(),
  // The lengths of the lists, which reveal an entry that has gone missing.
  itemCounts: z.object({ themes: countSchema, places: countSchema }),
  missingPhotoCount: countSchema,
});

const themeItemSchema = z
  .object({ theme: RECORD_SCHEMAS.theme, fieldDefs: z.array(RECORD_SCHEMAS.fieldDef) })
  .refine(
    ({ theme, fieldDefs }) =>
      fieldDefs.every(({ themeId, deleted }) => themeId === theme.id && !deleted),
    'fieldDefs must be live and belong to theme',
  );

const placeItemSchema = z
  .object({
    place: RECORD_SCHEMAS.place,
    fieldValues: z.array(RECORD_SCHEMAS.fieldValue),
    photo: RECORD_SCHEMAS.photo.nullable(),
  })
  .refine(
    ({ place, fieldValues, photo }) =>
      !place.deleted &&
      [...fieldValues, ...(photo ? [photo] : [])].every(
        ({ placeId, deleted }) => placeId === place.id && !deleted,
      ),
    'place, fieldValues and photo must be live and belong together',
  );

export const ITEM_SCHEMAS = { themes: themeItemSchema, places: placeItemSchema };
