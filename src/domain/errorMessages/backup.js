export const BACKUP_ERROR_MESSAGES = {
  'backup/unrecognized':
    'This isn’t a Pinfolio backup. Choose the zip file that “Back up” made, without unzipping it.',
  'backup/damaged':
    'This backup is damaged or incomplete. Download it again, or choose another copy.',
  'backup/newer-version':
    'This backup comes from a newer version of Pinfolio. Update the app, then try again.',
};
