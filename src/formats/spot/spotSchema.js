import { z } from 'zod';
import { LIMITS } from '../../domain/limits';
import { fieldDefSchema, placeSchema, themeSchema } from '../../domain/schemas';
import { DEFAULT_THEME_ICON, THEME_COLORS, resolveThemeIcon } from '../../domain/themeAppearance';

export const SPOT_VERSION = 1;
export const JSON_ENTRY_NAME = 'place.json';
export const PHOTO_ENTRY_NAME = 'photo.jpg';

// Sync can merge a theme past `fieldsPerTheme`, and the files of its places must still open.
const MAX_LIST_LENGTH = LIMITS.fieldsPerTheme * 4;

const placeShape = placeSchema.shape;

/** Treats an omitted key and null alike. */
function withDefault(schema, defaultValue) {
  return schema.nullish().transform((value) => value ?? defaultValue);
}

function createListSchema(itemSchema) {
  return withDefault(z.array(itemSchema).max(MAX_LIST_LENGTH), []);
}

const labelledValueSchema = z.object({
  label: fieldDefSchema.shape.label,
  value: withDefault(
    z.union([z.string().max(LIMITS.valueLength), z.number(), z.boolean()]),
    null,
  ).transform((value) => (value === '' ? null : value)),
});

/** The content of `place.json`. Parsing fills in omitted optional keys and drops unknown ones. */
export const spotSchema = z.object({
  version: z.literal(SPOT_VERSION),
  theme: z.object({
    name: themeSchema.shape.name,
    icon: z.string().transform(resolveThemeIcon).catch(DEFAULT_THEME_ICON),
    color: themeSchema.shape.color.catch(THEME_COLORS[0].value),
    fields: createListSchema(fieldDefSchema.pick({ label: true, type: true })),
  }),
  place: z
    .object({
      name: placeShape.name,
      rating: withDefault(placeShape.rating, 0),
      latitude: withDefault(placeShape.latitude, null),
      longitude: withDefault(placeShape.longitude, null),
      address: withDefault(placeShape.address, null),
      notesMarkdown: withDefault(placeShape.notesMarkdown, ''),
      values: createListSchema(labelledValueSchema),
    })
    .refine(
      (place) => (place.latitude === null) === (place.longitude === null),
      'latitude and longitude must both be numbers or both be null',
    ),
});
