import { z } from 'zod';
import { compileSchema } from './compileSchema';
import { FIELD_TYPES, getFieldValueId } from './fieldValues';
import { LIMITS } from './limits';
import { getNameKey } from './names';
import { createTextSchema } from './textSchema';

function createNameSchema(maxLength, emptyMessage) {
  return createTextSchema(maxLength, z.string().trim().min(1, emptyMessage));
}

const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

// Exactly the form of Date#toISOString, so that timestamps order as strings.
const timestampSchema = z.iso.datetime({ precision: 3 });

const versionShape = {
  id: idSchema,
  updatedAt: timestampSchema,
  changeTag: z.string().min(1).max(64),
  deleted: z.boolean(),
};

export const themeSchema = z.object({
  ...versionShape,
  name: createNameSchema(LIMITS.themeNameLength, 'Enter a name'),
  icon: z.string().min(1).max(40),
  color: z.string().regex(/^#[0-9a-fA-F]{6}$/),
  sortIndex: z.int(),
  createdAt: timestampSchema,
});

export const fieldDefSchema = z.object({
  ...versionShape,
  themeId: idSchema,
  label: createNameSchema(LIMITS.fieldLabelLength, 'Enter a label'),
  type: z.enum(FIELD_TYPES),
  sortIndex: z.int(),
});

/** A theme's field list as the user edits it. */
export const themeFieldsSchema = z
  .array(fieldDefSchema.pick({ id: true, label: true, type: true }))
  .max(LIMITS.fieldsPerTheme, `A theme can have up to ${LIMITS.fieldsPerTheme} fields`)
  .refine(
    (fields) => new Set(fields.map(({ label }) => getNameKey(label))).size === fields.length,
    'Each field needs its own label',
  );

export const placeSchema = z
  .object({
    ...versionShape,
    themeId: idSchema,
    name: createNameSchema(LIMITS.placeNameLength, 'Enter a name'),
    rating: z.int().min(0).max(LIMITS.maxRating),
    latitude: z.number().min(-90).max(90).nullable(),
    longitude: z.number().min(-180).max(180).nullable(),
    address: createTextSchema(LIMITS.addressLength).nullable(),
    notesMarkdown: createTextSchema(LIMITS.notesLength),
    photoId: idSchema.nullable(),
    createdAt: timestampSchema,
    importedFrom: z.boolean(),
    deletionCause: z.enum(['user', 'theme', 'importUndo']).nullable(),
    versionVector: z.record(idSchema, z.number()),
  })
  .refine(
    (place) => (place.latitude === null) === (place.longitude === null),
    'A location needs both a latitude and a longitude',
  );

const fieldValueSchema = z
  .object({
    ...versionShape,
    id: z.string(),
    placeId: idSchema,
    fieldId: idSchema,
    value: z.union([createTextSchema(LIMITS.valueLength), z.number(), z.boolean(), z.null()]),
  })
  .refine(
    ({ id, placeId, fieldId }) => id === getFieldValueId(placeId, fieldId),
    'id must be placeId and fieldId joined by an underscore',
  );

const photoSchema = z.object({
  ...versionShape,
  placeId: idSchema,
  width: z.int().positive(),
  height: z.int().positive(),
  remoteAssetRef: z.string().min(1).max(200).nullable(),
});

const draftSchema = z.object({
  ...versionShape,
  isNewPlace: z.boolean(),
  photoId: idSchema.nullable(),
  formJson: createTextSchema(LIMITS.draftLength),
});

/** The synced fields of each entity. Parsing drops every other key. */
export const RECORD_SCHEMAS = {
  theme: themeSchema,
  fieldDef: fieldDefSchema,
  place: compileSchema(placeSchema),
  fieldValue: compileSchema(fieldValueSchema),
  photo: photoSchema,
  draft: draftSchema,
};

/** What the local database holds: a photo also describes its files on this device. */
export const STORED_RECORD_SCHEMAS = {
  ...RECORD_SCHEMAS,
  photo: photoSchema.extend({
    // Relative to the document directory, whose absolute path changes with iOS app updates.
    localUri: z.string().nullable(),
    thumbnailUri: z.string().nullable(),
    uploadState: z.enum(['pending', 'uploaded', 'failed']),
    unreferencedSince: timestampSchema.nullable(),
  }),
};

const stubSchema = z.object({ ...versionShape, deleted: z.literal(true), purged: z.literal(true) });

/** What remains of a record after the purge: its version and the id of its parent. */
export const STUB_SCHEMAS = {
  theme: stubSchema,
  fieldDef: stubSchema.extend({ themeId: idSchema }),
  place: stubSchema,
  fieldValue: stubSchema.extend({ id: z.string().max(73), placeId: idSchema }),
  photo: stubSchema.extend({ placeId: idSchema }),
  draft: stubSchema,
};
