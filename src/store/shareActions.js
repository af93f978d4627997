import { LIGHT_COLORS } from '../design/colors';
import { AppError } from '../domain/AppError';
import { readFieldValues } from '../domain/fieldValues';
import { createFileName } from '../formats/fileNames';
import { selectFields, selectPlaceTheme } from './selectors';

const PDF_TYPE = { extension: 'pdf', mimeType: 'application/pdf', uti: 'com.adobe.pdf' };

// plugins/withSpotFileType.js registers these identifiers with the system.
const SPOT_TYPE = {
  extension: 'spot',
  mimeType: 'application/vnd.pinfolio.spot+zip',
  uti: 'app.pinfolio.spot',
};

/** Returns what Place detail shows of a place. Hidden values are not part of it. */
async function getVisibleContent({ collectionStore, services: { files } }, placeId) {
  const collection = collectionStore.getState();
  const place = collection.placeById.get(placeId);
  if (!place) throw new AppError('collection/place-missing', `placeId ${placeId} is not live`);

  const photoUri = place.photo?.localUri && files.getDocumentUri(place.photo.localUri);
  const hasPhotoFile = Boolean(photoUri) && (await files.exists(photoUri));
  return {
    place,
    theme: selectPlaceTheme(collection, place),
    fields: readFieldValues(place.fieldValues, selectFields(collection, place.themeId)),
    photoUri: hasPhotoFile ? photoUri : null,
    isPhotoMissing: place.photoId !== null && !hasPhotoFile,
  };
}

/** Names the file after the place, lets `writeFile(uri)` create it, and opens the share sheet. */
async function shareFile({ files, sharing }, place, { extension, mimeType, uti }, writeFile) {
  const uri = files.getCacheUri(`shared/${createFileName(place.name, extension, 'Place')}`);
  await writeFile(uri);
  await sharing.shareFile(uri, { mimeType, uti, dialogTitle: place.name });
}

/**
 * Shares a place as a PDF. `mapDataUri` is a map snapshot or null. Resolves with
 * `{isPhotoMissing}`, which is true when the place's photo is not on this device.
 */
export async function exportPlacePdf(app, placeId, mapDataUri) {
  const { files, fonts, locale, printer } = app.services;
  const { photoUri, isPhotoMissing, ...content } = await getVisibleContent(app, placeId);
  const { createPlaceHtml, PAGE_MARGINS } = await import('../formats/pdf/createPlaceHtml');

  const photoDataUri = photoUri && `data:image/jpeg;base64,${await files.readBase64(photoUri)}`;
  const html = createPlaceHtml(
    { ...content, photoDataUri, mapDataUri },
    { colors: LIGHT_COLORS, fontCss: await fonts.getWebFontCss(), languageTag: locale.languageTag },
  );
  const printedUri = await printer.printToPdf(html, {
    paperSize: locale.paperSize,
    margins: PAGE_MARGINS,
  });
  await shareFile(app.services, content.place, PDF_TYPE, (uri) => files.move(printedUri, uri));
  return { isPhotoMissing };
}

/** Shares a place as a `.spot` file. Resolves with `{isPhotoMissing}`, like `exportPlacePdf`. */
export async function sendPlace(app, placeId) {
  const { files } = app.services;
  const { photoUri, isPhotoMissing, ...content } = await getVisibleContent(app, placeId);
  const { writeSpot } = await import('../formats/spot/writeSpot');

  // A stored photo was re-encoded when it was added, so it has no EXIF data.
  const photoBytes = photoUri && (await files.readBytes(photoUri));
  const bytes = await writeSpot({ ...content, photoBytes });
  await shareFile(app.services, content.place, SPOT_TYPE, (uri) => files.writeBytes(uri, bytes));
  return { isPhotoMissing };
}
