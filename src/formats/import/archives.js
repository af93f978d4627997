import { AppError } from '../../domain/AppError';
import { MANIFEST_ENTRY_NAME } from '../backup/backupFormat';
import { JSON_ENTRY_NAME } from '../spot/spotSchema';

// Icons, photos and the index page that accompany the data in a KMZ or a Takeout archive.
const ASSET_PATH = /\.(?:png|jpe?g|gif|webp|svg|heic|mp4|mov|html?|css|js|xsl|dae|ini|db)$/i;

/** Zip files that are no archive of lists, each recognized by one of its entries. */
const ERROR_CODE_BY_ENTRY_PATH = {
  [JSON_ENTRY_NAME]: 'import/place-file',
  [MANIFEST_ENTRY_NAME]: 'import/backup-file',
  // Excel, OpenDocument and Numbers, then any other Office document.
  'xl/workbook.xml': 'import/spreadsheet',
  'content.xml': 'import/spreadsheet',
  'Index/Document.iwa': 'import/spreadsheet',
  '[Content_Types].xml': 'import/unknown-format',
};

/** Returns the entries that can hold places. Throws for a zip file of another kind. */
export function listDataPaths(paths) {
  for (const [path, errorCode] of Object.entries(ERROR_CODE_BY_ENTRY_PATH)) {
    if (paths.includes(path)) throw new AppError(errorCode, `The archive has the entry ${path}`);
  }
  return paths.filter((path) => !ASSET_PATH.test(path));
}
