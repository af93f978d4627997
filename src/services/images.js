import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { rethrowAs } from './rethrowAs';

function fitSize({ width, height }, maxEdge) {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  const scaleEdge = (edge) => Math.max(1, Math.round(edge * scale));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}

async function encodeJpeg(sourceUri, { maxEdge, quality }) {
  const context = ImageManipulator.manipulate(sourceUri);
  let original;
  let resized;
  try {
    // The size is known only after decoding, which also applies the EXIF orientation.
    original = await context.renderAsync();
    resized = await context.resize(fitSize(original, maxEdge)).renderAsync();
    const { uri, width, height } = await resized.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
    });
    return { uri, width, height };
  } finally {
    // A decoded photo holds tens of megabytes that the garbage collector does not see.
    resized?.release();
    original?.release();
    context.release();
  }
}

export const images = {
  /** Writes a temporary JPEG without EXIF data, whose long edge is at most `maxEdge`. */
  resizeImage: (uri, options) =>
    rethrowAs('device/image-unreadable', `Cannot resize ${uri}`, () => encodeJpeg(uri, options)),
};
