import { ImageManipulator } from 'expo-image-manipulator';

import { images } from '../../src/services/images';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const resizePhoto = () => images.resizeImage('file:///a.heic', { maxEdge: 2048, quality: 0.8 });

function mockImageContext(originalSize) {
  let size = originalSize;
  const renderedImages = [];
  const context = {
    release: jest.fn(),
    resize(nextSize) {
      size = nextSize;
      return context;
    },
    renderAsync: jest.fn(async () => {
      const result = { uri: 'file:///cache/b.jpg', ...size };
      renderedImages.push({ ...size, release: jest.fn(), saveAsync: jest.fn(async () => result) });
      return renderedImages.at(-1);
    }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, renderedImages };
}

test.each([
  ['limits the width of a landscape photo', [4032, 3024], [2048, 1536]],
  ['limits the height of a portrait photo', [3024, 4032], [1536, 2048]],
  ['does not enlarge a small photo', [640, 480], [640, 480]],
  ['keeps one pixel of a very narrow image', [10000, 1], [2048, 1]],
])('%s', async (_, [width, height], expectedSize) => {
  mockImageContext({ width, height });

  const result = await resizePhoto();

  expect([result.width, result.height]).toEqual(expectedSize);
});

test('re-encodes a small photo too, which drops its EXIF data', async () => {
  const { renderedImages } = mockImageContext({ width: 640, height: 480 });

  await resizePhoto();

  expect(renderedImages.at(-1).saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('releases every native object', async () => {
  const { context, renderedImages } = mockImageContext({ width: 4032, height: 3024 });

  await resizePhoto();

  for (const nativeObject of [context, ...renderedImages]) {
    expect(nativeObject.release).toHaveBeenCalledTimes(1);
  }
});

test('rejects a file that is no image', async () => {
  mockImageContext().context.renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(resizePhoto()).rejects.toMatchObject({ code: 'device/image-unreadable' });
});
