import { randomUUID } from 'node:crypto';

import { createJpegBytes } from './createFakeImages';

/**
 * The user cancels unless a photo is queued. For a denied permission, use
 * `photoPicker.takePhoto.mockRejectedValueOnce(new AppError('device/camera-denied', '...'))`.
 */
export function createFakePhotoPicker(files) {
  const queuedUris = [];
  const pendingUris = [];

  async function writePhoto(imageOptions) {
    const uri = files.getCacheUri(`ImagePicker/${randomUUID()}.jpg`);
    await files.writeBytes(uri, await createJpegBytes(imageOptions));
    return uri;
  }

  return {
    /** Makes the next `takePhoto` or `choosePhoto` return a JPEG of `{ width, height, color }`. */
    async queuePhoto(imageOptions) {
      queuedUris.push(await writePhoto(imageOptions));
      return queuedUris.at(-1);
    },
    /** Simulates a photo that was taken while Android had destroyed the activity. */
    async queuePendingPhoto(imageOptions) {
      pendingUris.push(await writePhoto(imageOptions));
      return pendingUris.at(-1);
    },

    canTakePhoto: jest.fn(() => true),
    takePhoto: jest.fn(async () => queuedUris.shift() ?? null),
    choosePhoto: jest.fn(async () => queuedUris.shift() ?? null),
    getPendingPhoto: jest.fn(async () => pendingUris.shift() ?? null),
  };
}
