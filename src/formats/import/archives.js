import { AppError } from '../../domain/AppError';

// Icons, photos and the index page that accompany the data in a KMZ or a Takeout archive.
const ASSET_PATH = /\.(?:png|jpe?g|gif|webp|svg|heic|mp4|mov|html?|css|js|xsl|dae|ini|db)$/i;

/** Zip files that are no archive of lists, each recognized by one of its entries. */
const FOREIGN_ARCHIVES = [
  { entryPath: /^place\.json$/, errorCode: 'import/place-file' },
  { entryPath: /^pinfolio-backup\.json$/, errorCode: 'import/backup-file' },
  {
    entryPath: /^(?:xl\/workbook\.|content\.xml$|Index\/Document\.iwa$)/,
    errorCode: 'import/spreadsheet',
  },
  { entryPath: /^\[Content_Types\]\.xml$/, errorCode: 'import/unknown-format' },
];

/** Returns the entries that can hold places. Throws for a zip file of another kind. */
export function listDataPaths(paths) {
  for (const { entryPath, errorCode } of FOREIGN_ARCHIVES) {
    if (paths.some((path) => entryPath.test(path))) {
      throw new AppError(errorCode, `The archive has an entry that matches ${entryPath}`);
    }
  }
  return paths.filter((path) => !ASSET_PATH.test(path));
}
