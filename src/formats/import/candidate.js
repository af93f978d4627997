import { createPosition } from '../../domain/coordinateText';

/**
 * A place as a file describes it, before any limit is applied. Every parser produces this shape.
 *
 * @typedef {object} Candidate
 * @property {string} name Empty if the file gives none.
 * @property {{latitude: number, longitude: number} | null} position
 * @property {boolean} hasZeroPosition The file gives 0, 0, which is not in `position`.
 * @property {string} address
 * @property {string} notes Markdown.
 * @property {number} rating
 * @property {string | null} savedAt An ISO timestamp.
 * @property {string} listName The list, folder or group. Empty if the file gives none.
 * @property {string | null} listColor
 * @property {{label: string, value: string | number | boolean, column: object}[]} attributes Become
 *   custom fields. `column` is `{label, index, values, isOwnExport}`, with all of its values.
 * @property {{label: string, value: string | number | boolean}[]} noteValues Appended to the notes.
 * @property {string[]} noticeCodes What the preview says about this place.
 * @property {string | null} sourceLink The place's Google Maps link in a Takeout file.
 * @property {string | null} exportedId The place's id, if Pinfolio wrote the file.
 * @property {string | null} origin 'takeoutStarred', 'mapstrCsv' or 'mapstrGeoJson'.
 * @property {string} fallbackListName The theme's name when `listName` is empty.
 */

/** @returns {Candidate} */
export function createCandidate() {
  return {
    name: '',
    position: null,
    hasZeroPosition: false,
    address: '',
    notes: '',
    rating: 0,
    savedAt: null,
    listName: '',
    listColor: null,
    attributes: [],
    noteValues: [],
    noticeCodes: [],
    sourceLink: null,
    exportedId: null,
    origin: null,
    fallbackListName: '',
  };
}

/** Keeps a value that its own property cannot hold in the notes, and tells the user why. */
export function moveToNotes(candidate, label, value, noticeCode) {
  candidate.noteValues.push({ label, value });
  candidate.noticeCodes.push(noticeCode);
}

/** `sourceText` is kept in the notes if the numbers are no position. Files use 0, 0 for "unknown". */
export function setPosition(candidate, latitude, longitude, sourceText) {
  candidate.hasZeroPosition = latitude === 0 && longitude === 0;
  if (candidate.hasZeroPosition) return;
  candidate.position = createPosition(latitude, longitude);
  if (candidate.position) return;
  const text = sourceText ?? `${latitude}, ${longitude}`;
  moveToNotes(candidate, 'Coordinates', text, 'import/invalid-position');
}

/** Returns `value` as trimmed text, or '' if it is neither text nor a number. */
export function readText(value) {
  if (typeof value === 'string') return value.trim();
  return typeof value === 'number' ? String(value) : '';
}
