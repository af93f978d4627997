import { Asset } from 'expo-asset';

import { createFonts } from '../../src/services/createFonts';
import { files } from '../../src/services/files';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

const FONT_URI = files.getCacheUri('font.ttf');

beforeEach(async () => {
  await files.writeBytes(FONT_URI, new Uint8Array([0, 1, 0]));
  Asset.fromModule.mockReset();
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri: FONT_URI }) });
});

test('embeds each font face as a data URI', async () => {
  const rules = (await createFonts(files).getWebFontCss()).split('\n');

  expect(rules).toEqual([
    "@font-face{font-family:'Geist';font-weight:400;src:url(data:font/ttf;base64,AAEA)}",
    "@font-face{font-family:'Geist';font-weight:700;src:url(data:font/ttf;base64,AAEA)}",
    "@font-face{font-family:'Geist Mono';font-weight:400;src:url(data:font/ttf;base64,AAEA)}",
  ]);
});

test('reads the fonts only once', async () => {
  const fonts = createFonts(files);
  await fonts.getWebFontCss();
  Asset.fromModule.mockClear();

  await fonts.getWebFontCss();

  expect(Asset.fromModule).not.toHaveBeenCalled();
});
