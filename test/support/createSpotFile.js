import { createZip } from './createZip';

/** Returns the content of a valid `place.json`, with `overrides` merged into each level. */
export function createSpotContent({ theme, place, ...overrides } = {}) {
  return {
    version: 1,
    theme: {
      name: 'Cafés',
      icon: 'cafe',
      color: '#6FB5A0',
      fields: [
        { label: 'Terrace?', type: 'toggle' },
        { label: 'Website', type: 'link' },
      ],
      ...theme,
    },
    place: {
      name: 'Fábrica',
      rating: 4,
      latitude: 38.7181,
      longitude: -9.1422,
      address: 'Rua das Portas de Santo Antão 136, Lisbon',
      notesMarkdown: 'The flat white is **great**.',
      values: [
        { label: 'Terrace?', value: true },
        { label: 'Website', value: 'https://example.com' },
      ],
      ...place,
    },
    ...overrides,
  };
}

/** Builds the bytes of a `.spot` file without the app's own writer. */
export function createSpotFile(overrides, photoBytes) {
  return createZip({
    'place.json': JSON.stringify(createSpotContent(overrides)),
    ...(photoBytes && { 'photo.jpg': photoBytes }),
  });
}
