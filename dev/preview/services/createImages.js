import { AppError } from '../../../src/domain/AppError';
import { readBlob } from './createFiles';

async function decodeImage(uri) {
  try {
    return await createImageBitmap(await readBlob(uri));
  } catch (cause) {
    throw new AppError('device/image-unreadable', `Cannot decode uri=${uri}`, { cause });
  }
}

export function createImages(files) {
  return {
    async resizeImage(sourceUri, { maxEdge, quality }) {
      const bitmap = await decodeImage(sourceUri);
      const scale = Math.min(1, maxEdge / Math.max(bitmap.width, bitmap.height));
      const width = Math.max(1, Math.round(bitmap.width * scale));
      const height = Math.max(1, Math.round(bitmap.height * scale));

      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d');
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, 0, 0, width, height);
      bitmap.close();

      const uri = files.getCacheUri(`${crypto.randomUUID()}.jpg`);
      await files.writeBytes(uri, await canvas.convertToBlob({ type: 'image/jpeg', quality }));
      return { uri, width, height };
    },
  };
}
