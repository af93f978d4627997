export const SHARE_ERROR_MESSAGES = {
  'spot/unreadable': 'It may be damaged or come from a newer version of Pinfolio.',
  'spot/too-large': 'It is much larger than a place file can be.',
  'spot/notes-overflow':
    'The notes are too long to take the values that this theme has no field for. Choose another theme.',
};
