import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_700Bold } from '@expo-google-fonts/geist/700Bold';
import { GeistMono_400Regular } from '@expo-google-fonts/geist-mono/400Regular';
import { Asset } from 'expo-asset';

const FONT_FACES = [
  { family: 'Geist', weight: 400, assetModule: Geist_400Regular },
  { family: 'Geist', weight: 700, assetModule: Geist_700Bold },
  { family: 'Geist Mono', weight: 400, assetModule: GeistMono_400Regular },
];

async function createFontFaceRule({ family, weight, assetModule }, files) {
  const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
  const source = `url(data:font/ttf;base64,${await files.readBase64(localUri)})`;
  return `@font-face{font-family:'${family}';font-weight:${weight};src:${source}}`;
}

/** Web views cannot see the app's fonts, so documents embed them. */
export function createFonts(files) {
  let webFontCss;

  return {
    async getWebFontCss() {
      webFontCss ??= (
        await Promise.all(FONT_FACES.map((face) => createFontFaceRule(face, files)))
      ).join('\n');
      return webFontCss;
    },
  };
}
