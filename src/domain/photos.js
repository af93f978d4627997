export const PHOTO_DIRECTORY = 'photos';
export const JPEG_QUALITY = 0.8;
export const THUMBNAIL_EDGE = 300;

/** The longest edge of a stored photo, in pixels, for each photo quality setting. */
export const PHOTO_EDGE_BY_QUALITY = { high: 2048, small: 1280 };

/** Returns the paths of a photo's files, relative to the document directory. */
export function getPhotoPaths(photoId) {
  return {
    localUri: `${PHOTO_DIRECTORY}/${photoId}.jpg`,
    thumbnailUri: `${PHOTO_DIRECTORY}/${photoId}.thumbnail.jpg`,
  };
}

export function hasPhotoFiles(photo) {
  return Boolean(photo?.localUri && photo.thumbnailUri);
}
