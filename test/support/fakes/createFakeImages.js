import { randomUUID } from 'node:crypto';

import { AppError } from '../../../src/domain/AppError';

// Loaded on first use, because most tests handle no photo.
const loadSharp = () => require('sharp');

/** Encodes a real, single-colour JPEG. */
export async function createJpegBytes({ width = 640, height = 480, color = '#e8743a' } = {}) {
  const image = loadSharp()({ create: { width, height, channels: 3, background: color } });
  return new Uint8Array(await image.jpeg().toBuffer());
}

/** Decodes and encodes real images in `files`, so bytes that are no image are refused. */
export function createFakeImages(files) {
  async function resizeImage(uri, { maxEdge, quality }) {
    try {
      const { data, info } = await loadSharp()(Buffer.from(await files.readBytes(uri)))
        .autoOrient()
        .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
        .jpeg({ quality: Math.round(quality * 100) })
        .toBuffer({ resolveWithObject: true });
      const resizedUri = files.getCacheUri(`ImageManipulator/${randomUUID()}.jpg`);
      await files.writeBytes(resizedUri, data);
      return { uri: resizedUri, width: info.width, height: info.height };
    } catch (cause) {
      throw new AppError('device/image-unreadable', `Cannot resize ${uri}`, { cause });
    }
  }

  return { resizeImage: jest.fn(resizeImage) };
}
