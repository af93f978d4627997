import { z } from 'zod';
import { placeSchema } from './schemas';

const { themeId, rating, photoId, latitude, longitude, address } = placeSchema.shape;

// Typed text is kept even if it is not valid yet.
const formChangesSchema = z
  .object({
    name: z.string(),
    themeId,
    rating,
    photoId,
    notesMarkdown: z.string(),
    latitude,
    longitude,
    address,
    inputs: z.record(z.string(), z.union([z.string(), z.boolean()]).nullish()),
    carriedValues: z.array(
      z.object({ label: z.string(), value: z.union([z.string(), z.number(), z.boolean()]) }),
    ),
  })
  .partial();

/** `formChanges` comes from `getFormChanges`. The result is the argument of `saveDraft`. */
export function createDraft({ id, isNewPlace }, formChanges) {
  const formJson = JSON.stringify(formChanges);
  return { id, isNewPlace, photoId: formChanges.photoId ?? null, formJson };
}

/** Returns the form changes that a draft holds: none if this version cannot read it. */
export function parseDraftChanges({ formJson }) {
  try {
    return formChangesSchema.parse(JSON.parse(formJson));
  } catch {
    return {};
  }
}
