import JSZip from 'jszip';
import sharp from 'sharp';
import { exportPlacePdf, sendPlace } from '../../src/store/shareActions';
import { savePlace } from '../../src/store/placeActions';
import { deleteTheme, saveTheme } from '../../src/store/themeActions';
import { addPlace, addTheme, createTestApp } from '../support/factories';
import { createJpegBytes } from '../support/fakes/createFakeImages';
import { createChromiumPrinter, inspectPdf } from '../support/pdf';
import { attachPhoto } from '../support/photos';
import { readSharedFile } from '../support/sharing';

const LOCATION = { latitude: 38.7181, longitude: -9.1422, address: 'Rua Garrett 120, Lisbon' };

let app;
let theme;

beforeEach(async () => {
  app = await createTestApp();
  theme = await addTheme(app, {
    fields: { 'Terrace?': 'toggle', Price: 'number', Website: 'link' },
  });
});

describe('exportPlacePdf', () => {
  async function printPlace(place, mapDataUri = null) {
    app.services.printer = createChromiumPrinter(app.services.files);
    await exportPlacePdf(app, place.id, mapDataUri);
    return inspectPdf(await readSharedFile(app.services));
  }

  async function createMapDataUri() {
    const bytes = await createJpegBytes({ width: 560, height: 350 });
    return `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`;
  }

  test('shares a PDF named after the place', async () => {
    const place = await addPlace(app, theme, { name: 'Fish/Chips' });

    await exportPlacePdf(app, place.id, null);

    expect(app.services.sharing.shareFile).toHaveBeenCalledWith(
      'file:///cache/shared/Fish%20Chips.pdf',
      expect.objectContaining({ mimeType: 'application/pdf' }),
    );
  });

  test('a complete place fits on one page with its photo and map', async () => {
    const values = { 'Terrace?': false, Price: 0, Website: 'https://example.com/menu' };
    const place = await addPlace(app, theme, {
      ...LOCATION,
      rating: 4,
      notesMarkdown: 'Go **early**.',
      values,
    });
    await attachPhoto(app, place);

    const pdf = await printPlace(place, await createMapDataUri());

    expect(pdf).toMatchObject({ pageCount: 1, paperSize: 'A4' });
    expect(pdf.imageSizes.sort()).toEqual(['560x350', '640x480']);
    for (const expectedText of [
      'Cafés Fábrica 4 of 5 stars',
      'Rua Garrett 120, Lisbon',
      '38.71810° N, 9.14220° W',
      'Go early.',
      'Terrace? No Price 0 Website example.com/menu',
    ]) {
      expect(pdf.text).toContain(expectedText);
    }
  });

  test('a tall photo is cropped to leave room on the first page', async () => {
    const place = await addPlace(app, theme, { ...LOCATION, notesMarkdown: 'Go early.' });
    await attachPhoto(app, place, await createJpegBytes({ width: 900, height: 2000 }));

    expect((await printPlace(place)).pageCount).toBe(1);
  });

  test('a place without a photo still shows its map once', async () => {
    const place = await addPlace(app, theme, LOCATION);

    expect((await printPlace(place, await createMapDataUri())).imageSizes).toEqual(['560x350']);
  });

  test('a place with only a name prints no empty sections', async () => {
    const pdf = await printPlace(await addPlace(app, theme));

    expect(pdf.text.trim()).toBe('Cafés Fábrica Unrated');
  });

  test('20,000 characters of notes continue on further pages without loss', async () => {
    const words = Array.from({ length: 2500 }, (_, index) => `no${String(index).padStart(5, '0')}`);
    const place = await addPlace(app, theme, { notesMarkdown: `${words.join(' ')}.` });

    const pdf = await printPlace(place);

    expect(pdf.pageCount).toBeGreaterThan(1);
    expect(pdf.text).toContain(words.join(' '));
  });

  test('markup in any user text is printed as text', async () => {
    const markup = '</title><i>&amp;</i>';
    const markupTheme = await addTheme(app, { name: markup, fields: { [markup]: 'text' } });
    const place = await addPlace(app, markupTheme, {
      name: markup,
      address: markup,
      notesMarkdown: '<i>notes</i>',
      values: { [markup]: markup },
    });

    const text = (await printPlace(place)).text.replaceAll(' ', '');

    expect(text.split(markup)).toHaveLength(6);
    expect(text).toContain('<i>notes</i>');
  });

  test('the paper size follows the locale', async () => {
    app.services.locale.paperSize = 'Letter';

    expect((await printPlace(await addPlace(app, theme))).paperSize).toBe('letter');
  });

  test('goes on without a photo that is not on this device, and reports it', async () => {
    const place = await addPlace(app, theme);
    await savePlace(app, { id: place.id, changes: { photoId: app.services.crypto.createUuid() } });

    expect(await exportPlacePdf(app, place.id, null)).toEqual({ isPhotoMissing: true });
    expect(app.services.sharing.shareFile).toHaveBeenCalled();
  });
});

describe('sendPlace', () => {
  async function sendAndOpenArchive(place) {
    await sendPlace(app, place.id);
    return JSZip.loadAsync(await readSharedFile(app.services));
  }

  async function sendAndReadJson(place) {
    return (await sendAndOpenArchive(place)).file('place.json').async('string');
  }

  test('shares a .spot file with the type that the app registers', async () => {
    await sendPlace(app, (await addPlace(app, theme, { name: 'Lello' })).id);

    expect(app.services.sharing.shareFile).toHaveBeenCalledWith('file:///cache/shared/Lello.spot', {
      mimeType: 'application/vnd.pinfolio.spot+zip',
      uti: 'app.pinfolio.spot',
      dialogTitle: 'Lello',
    });
  });

  test('leaves out the value of a deleted field', async () => {
    const place = await addPlace(app, theme, { values: { Website: 'https://private.example' } });
    await saveTheme(app, { ...theme, fields: theme.fields.slice(0, 2) }, theme);

    expect(await sendAndReadJson(place)).not.toMatch(/Website|private/);
  });

  test('includes the values of a place whose theme was deleted elsewhere', async () => {
    await deleteTheme(app, theme.id);
    const place = await addPlace(app, theme, { values: { Price: 3 } });

    expect(JSON.parse(await sendAndReadJson(place))).toMatchObject({
      theme: { name: 'Unsorted' },
      place: { values: [{ label: 'Price', value: 3 }] },
    });
  });

  test('sends a photo without the EXIF data of its original', async () => {
    const place = await addPlace(app, theme);
    const original = sharp(await createJpegBytes()).withExif({ IFD3: { GPSLatitudeRef: 'N' } });
    await attachPhoto(app, place, await original.toBuffer());

    const photoBytes = await (
      await sendAndOpenArchive(place)
    )
      .file('photo.jpg')
      .async('nodebuffer');

    const metadata = await sharp(photoBytes).metadata();
    expect([metadata.format, metadata.exif]).toEqual(['jpeg', undefined]);
  });
});
