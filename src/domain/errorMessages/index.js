import { BACKUP_ERROR_MESSAGES } from './backup';
import { CLOUD_ERROR_MESSAGES } from './cloud';
import { COLLECTION_ERROR_MESSAGES } from './collection';
import { DEVICE_ERROR_MESSAGES } from './device';
import { IMPORT_ERROR_MESSAGES } from './import';
import { SHARE_ERROR_MESSAGES } from './share';

const ERROR_MESSAGES = {
  ...BACKUP_ERROR_MESSAGES,
  ...CLOUD_ERROR_MESSAGES,
  ...COLLECTION_ERROR_MESSAGES,
  ...DEVICE_ERROR_MESSAGES,
  ...IMPORT_ERROR_MESSAGES,
  ...SHARE_ERROR_MESSAGES,
};

/** Returns the text that the user sees for `error`. */
export function getErrorMessage(error) {
  const message = ERROR_MESSAGES[error?.code] ?? 'Something went wrong. Please try again.';
  return typeof message === 'function' ? message(error.details) : message;
}
