export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Lengths are in code points. Counts apply to what the user adds, never to a pull. */
export const LIMITS = {
  placeCount: 50000,
  themeCount: 500,
  fieldsPerTheme: 50,
  themeNameLength: 60,
  fieldLabelLength: 40,
  placeNameLength: 120,
  addressLength: 500,
  notesLength: 20000,
  valueLength: 2000,
  draftLength: 200000,
  maxRating: 5,
  versionVectorSize: 32,
  retentionDays: 30,
};
