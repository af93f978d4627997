import JSZip from 'jszip';
import { readSpot } from '../../../src/formats/spot/readSpot';
import { writeSpot } from '../../../src/formats/spot/writeSpot';
import { createSpotContent, createSpotFile } from '../../support/createSpotFile';
import { createZip } from '../../support/createZip';

const JSON_TEXT = JSON.stringify(createSpotContent());
const PHOTO_BYTES = new Uint8Array([0xff, 0xd8, 1, 2, 3]);
const MEGABYTE = 1024 * 1024;

describe('writing', () => {
  const { theme, place } = createSpotContent();
  const input = {
    theme: { ...theme, id: 'theme-id', sortIndex: 3 },
    place: { ...place, id: 'place-id', createdAt: '2026-01-01T00:00:00.000Z' },
    fields: [
      { id: 'first', label: 'Terrace?', type: 'toggle', value: true },
      { id: 'second', label: 'Website', type: 'link', value: 'https://example.com' },
    ],
    photoBytes: PHOTO_BYTES,
  };

  test('the archive holds place.json and photo.jpg', async () => {
    const archive = await JSZip.loadAsync(await writeSpot(input));

    expect(Object.keys(archive.files)).toEqual(['place.json', 'photo.jpg']);
  });

  test('a place without a photo has only place.json', async () => {
    const archive = await JSZip.loadAsync(await writeSpot({ ...input, photoBytes: null }));

    expect(Object.keys(archive.files)).toEqual(['place.json']);
  });

  test('place.json has the specified keys and no ids or timestamps', async () => {
    const archive = await JSZip.loadAsync(await writeSpot(input));

    expect(JSON.parse(await archive.file('place.json').async('string'))).toEqual(
      createSpotContent(),
    );
  });
});

describe('ordinary variations', () => {
  test.each([
    ['a byte order mark', { 'place.json': `\uFEFF${JSON_TEXT}`, 'photo.jpg': PHOTO_BYTES }],
    [
      'an archive made by Finder',
      {
        'Fábrica/place.json': JSON_TEXT,
        'Fábrica/photo.jpg': PHOTO_BYTES,
        'Fábrica/.DS_Store': 'metadata',
        '__MACOSX/Fábrica/._place.json': 'metadata',
      },
    ],
    ['backslash paths', { 'Fábrica\\place.json': JSON_TEXT, 'Fábrica\\photo.jpg': PHOTO_BYTES }],
  ])('%s can be read', async (_, entries) => {
    const spot = await readSpot(await createZip(entries));

    expect(spot).toMatchObject({ place: { name: 'Fábrica' }, photoBytes: PHOTO_BYTES });
  });

  test('unknown keys are dropped', async () => {
    const spot = await readSpot(await createSpotFile({ extra: 1, place: { id: 'foreign-id' } }));

    expect(spot.place).toEqual(createSpotContent().place);
  });

  test('omitted optional keys get defaults', async () => {
    const content = { version: 1, theme: { name: 'Cafés' }, place: { name: 'Fábrica' } };

    const spot = await readSpot(await createZip({ 'place.json': JSON.stringify(content) }));

    expect(spot).toEqual({
      theme: { name: 'Cafés', icon: 'location', color: '#E8743A', fields: [] },
      place: {
        name: 'Fábrica',
        rating: 0,
        latitude: null,
        longitude: null,
        address: null,
        notesMarkdown: '',
        values: [],
      },
      photoBytes: null,
      isPhotoDamaged: false,
    });
  });

  test('an unknown icon becomes the pin', async () => {
    const spot = await readSpot(await createSpotFile({ theme: { icon: 'spaceship' } }));

    expect(spot.theme.icon).toBe('location');
  });

  test('a colour that is no hex value becomes the default', async () => {
    const spot = await readSpot(await createSpotFile({ theme: { color: 'red;}</style>' } }));

    expect(spot.theme.color).toBe('#E8743A');
  });

  test('a photo that cannot be inflated is reported as damaged', async () => {
    const bytes = Buffer.from(await createSpotFile({}, new Uint8Array(5000).fill(7)));
    bytes[bytes.indexOf('photo.jpg') + 'photo.jpg'.length] = 0xff;

    expect(await readSpot(bytes)).toMatchObject({ photoBytes: null, isPhotoDamaged: true });
  });
});

describe('bad files', () => {
  test.each([
    ['an empty file', async () => new Uint8Array()],
    ['a file that is no zip', async () => Buffer.from(JSON_TEXT)],
    ['a truncated file', async () => (await createSpotFile()).slice(0, -30)],
    ['an archive without place.json', () => createZip({ 'photo.jpg': PHOTO_BYTES })],
    [
      'an archive with two places',
      () => createZip({ 'a/place.json': JSON_TEXT, 'b/place.json': JSON_TEXT }),
    ],
    ['malformed JSON', () => createZip({ 'place.json': '{"version": 1,' })],
    ['JSON that is no object', () => createZip({ 'place.json': 'null' })],
    ['text that is not UTF-8', () => createZip({ 'place.json': Buffer.from(JSON_TEXT, 'latin1') })],
    ['a newer version', () => createSpotFile({ version: 2 })],
    ['a blank name', () => createSpotFile({ place: { name: ' ' } })],
    ['a rating of 6', () => createSpotFile({ place: { rating: 6 } })],
    ['a latitude of 91', () => createSpotFile({ place: { latitude: 91 } })],
    ['a latitude without a longitude', () => createSpotFile({ place: { longitude: null } })],
    ['notes past the limit', () => createSpotFile({ place: { notesMarkdown: 'x'.repeat(20001) } })],
    [
      'an unknown field type',
      () => createSpotFile({ theme: { fields: [{ label: 'A', type: 'video' }] } }),
    ],
    [
      'an object as a value',
      () => createSpotFile({ place: { values: [{ label: 'A', value: {} }] } }),
    ],
  ])('%s is unreadable', async (_, createBytes) => {
    await expect(readSpot(await createBytes())).rejects.toMatchObject({ code: 'spot/unreadable' });
  });

  test('a small archive that inflates past 50 MB is too large', async () => {
    const bytes = await createSpotFile({}, new Uint8Array(51 * MEGABYTE));

    await expect(readSpot(bytes)).rejects.toMatchObject({ code: 'spot/too-large' });
  });
});
