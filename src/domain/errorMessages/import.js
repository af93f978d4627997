import { formatInteger } from '../counts';
import { IMPORT_LIMITS } from '../importRules';
import { BYTES_PER_MEGABYTE, LIMITS } from '../limits';

const formatMegabytes = (byteCount) => `${byteCount / BYTES_PER_MEGABYTE} MB`;
const SAVE_AS_UTF_8 = 'Save it again as UTF-8 (in Excel, choose “CSV UTF-8”).';

const SKIPPED_ITEM_MESSAGES = {
  'import/shape': 'Lines, tracks and areas aren’t places.',
  'import/web-page': 'Saved web pages and images aren’t places.',
  'import/no-name': 'A place needs a name, an address or coordinates.',
  'import/extra-cells':
    'These rows have more cells than the header. Put quotes around cells that contain the separator, such as "48,85".',
  'import/total-row': 'A row of totals isn’t a place.',
  'import/network-link': 'Links to data that is stored elsewhere aren’t followed.',
};

const FILE_MESSAGES = {
  'import/file-too-large': `This file is larger than ${formatMegabytes(IMPORT_LIMITS.fileBytes)}. Export only your saved places, or split the file.`,
  'import/archive-too-large': `This zip file unpacks to more than ${formatMegabytes(IMPORT_LIMITS.inflatedBytes)}. Unzip it, then choose the files that hold your places.`,
  'import/unreadable-archive':
    'This zip file is damaged or protected by a password. Unzip it or download it again.',
  'import/empty-file': 'This file is empty.',
  'import/damaged': 'This file is damaged or incomplete. Export or download it again.',
  'import/unknown-format':
    'This isn’t a list of places. Choose a CSV, KML, KMZ, GPX or GeoJSON file, or a zip file from Google Takeout or Mapstr.',
  'import/utf-16': `This file is saved as UTF-16 (“Unicode Text”). ${SAVE_AS_UTF_8}`,
  'import/not-utf-8': `This file uses an older text encoding, such as Windows-1252, so accents would come out wrong. ${SAVE_AS_UTF_8}`,
  'import/spreadsheet':
    'This is a spreadsheet workbook. Save the sheet as CSV (in Excel, choose “CSV UTF-8”), then import that file.',
  'import/kmb':
    'KMB is a format that only its own app can read. Export the list as KMZ or GPX instead.',
  'import/place-file': 'This is a single place that someone sent. Open it on its own to import it.',
  'import/backup-file': 'This is a Pinfolio backup. Restore it from Settings instead.',
  'import/labeled-places':
    'Google’s labelled places hold your home and work addresses, so they aren’t imported. Add the ones you want by hand.',
  'import/only-network-links':
    'This file only links to places that are stored elsewhere. Export it again with the data included: in Google My Maps, leave “Keep data up to date” unticked.',
  'import/no-header':
    'No column names were found. Add a first row that names the columns, such as Name, Latitude, Longitude, Address and Notes.',
  'import/csv-quotes': ({ rowNumber }) =>
    `A quotation mark in row ${rowNumber} is misplaced or never closed. Remove it, or save the file again from a spreadsheet app.`,
  'import/no-places': ({ skippedCode }) =>
    skippedCode
      ? `This file has nothing to import. ${SKIPPED_ITEM_MESSAGES[skippedCode]}`
      : 'This file has no places in it. Check that the list wasn’t empty when you exported it.',
};

const DUPLICATE_MESSAGES = {
  'import/already-present': 'Already in your collection.',
  'import/gains-location':
    'Already in your collection without a location. They get the one from this import.',
  'import/deleted-before': 'Imported before and then deleted. Find them in Recently deleted.',
  'import/repeated': 'Listed more than once. Each becomes one place, with the details of all.',
};

const NOTICE_MESSAGES = {
  'import/invalid-position':
    'Coordinates that can’t be read or are out of range go to the notes. These places will need a location.',
  'import/invalid-rating': 'Ratings that aren’t 1 to 5 stars go to the notes.',
  'import/rounded-rating': 'Ratings are rounded to whole stars. The exact one goes to the notes.',
  'import/rating-scale': 'Scores that go above 5 become a field instead of stars.',
  'import/ambiguous-dates':
    'Dates such as 01/02/2024 could have the day or the month first, so they are kept as text. Write them as 2024-02-01 to get dates.',
  'import/name-column': 'There is no Name column, so names come from this one.',
  'import/swapped-coordinates':
    'Latitude and longitude are in each other’s columns, so they are read the other way round.',
  'import/title-row': 'Text above the column names is left out.',
  'import/long-text':
    'Very long names and addresses are shortened. The full text goes to the notes.',
  'import/long-notes': `Notes are cut off after ${formatInteger(LIMITS.notesLength)} characters.`,
  'import/unfit-value': 'Values that don’t fit their field go to the notes.',
  'import/long-label': 'Columns with very long names go to the notes.',
  'import/field-limit': `A theme can have ${LIMITS.fieldsPerTheme} fields. Further columns go to the notes.`,
  'import/mapstr-csv-only':
    'Mapstr’s CSV has no locations. Import Mapstr’s whole zip file instead to get them.',
};

/** Besides errors, this explains what the import preview lists as skipped, repeated or changed. */
export const IMPORT_ERROR_MESSAGES = {
  ...FILE_MESSAGES,
  ...SKIPPED_ITEM_MESSAGES,
  ...DUPLICATE_MESSAGES,
  ...NOTICE_MESSAGES,
  'export/no-places': 'There are no places to export.',
};
