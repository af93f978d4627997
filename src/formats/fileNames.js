// Path separators, the characters that Windows reserves, and controls that can disguise a name.
const UNSAFE_CHARACTERS = /[\\/:*?"<>|\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/gu;
const WINDOWS_DEVICE_NAME = /^(?:con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

// File systems allow 255 bytes, and a code point takes at most 4 of them.
const MAX_CODE_POINT_COUNT = 60;

/**
 * Returns a file name that is valid on every platform and stays in its directory.
 * `extension` has no dot. `fallbackName` is used when nothing remains of `text`.
 */
export function createFileName(text, extension, fallbackName = 'Pinfolio') {
  const cleanText = text
    .normalize('NFC')
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const baseName = [...cleanText]
    .slice(0, MAX_CODE_POINT_COUNT)
    .join('')
    .replace(/[. ]+$/, '')
    .replace(WINDOWS_DEVICE_NAME, '$&_');
  return `${baseName || fallbackName}.${extension}`;
}
