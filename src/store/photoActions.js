import {
  JPEG_QUALITY,
  PHOTO_EDGE_BY_QUALITY,
  THUMBNAIL_EDGE,
  getPhotoPaths,
} from '../domain/photos';

/**
 * Stores the image at `sourceUri` as a resized photo with a thumbnail, and resolves with its
 * record. The place shows it once its `photoId` is saved; until then only the purge looks at it.
 */
export async function addPhoto({ services, database }, placeId, sourceUri) {
  const { images, files } = services;
  const maxEdge = PHOTO_EDGE_BY_QUALITY[database.getSnapshot().metadata.photoQuality];
  const image = await images.resizeImage(sourceUri, { maxEdge, quality: JPEG_QUALITY });
  const thumbnail = await images.resizeImage(image.uri, {
    maxEdge: THUMBNAIL_EDGE,
    quality: JPEG_QUALITY,
  });

  const id = services.crypto.createUuid();
  const paths = getPhotoPaths(id);
  await files.move(image.uri, files.getDocumentUri(paths.localUri));
  await files.move(thumbnail.uri, files.getDocumentUri(paths.thumbnailUri));

  return database.transact((transaction) =>
    transaction.editRecord('photo', {
      id,
      placeId,
      width: image.width,
      height: image.height,
      remoteAssetRef: null,
      ...paths,
      uploadState: 'pending',
      unreferencedSince: null,
    }),
  );
}

/** `photoQuality` is a key of `PHOTO_EDGE_BY_QUALITY`. It applies to photos added from now on. */
export function setPhotoQuality({ database }, photoQuality) {
  return database.transact((transaction) => transaction.updateMetadata({ photoQuality }));
}
