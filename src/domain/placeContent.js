/** The properties of a place record that the user edits, with their blank values. */
export const BLANK_PLACE_CONTENT = {
  name: '',
  themeId: null,
  rating: 0,
  photoId: null,
  notesMarkdown: '',
  latitude: null,
  longitude: null,
  address: null,
};

export const PLACE_CONTENT_KEYS = Object.keys(BLANK_PLACE_CONTENT);
