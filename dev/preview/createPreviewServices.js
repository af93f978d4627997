import { version } from '../../package.json';
import { clock } from '../../src/services/clock';
import { createFonts } from '../../src/services/createFonts';
import { crypto } from '../../src/services/crypto';
import { haptics } from '../../src/services/haptics';
import { lifecycle } from '../../src/services/lifecycle';
import { links } from '../../src/services/links';
import { getLocale } from '../../src/services/locale';
import { PlainSignInButton } from '../../src/services/views/PlainSignInButton';
import { TilelessMapView } from '../../src/services/views/TilelessMapView';
import { createFiles } from './services/createFiles';
import { createImages } from './services/createImages';
import { createKeyValueStore } from './services/createKeyValueStore';
import { createPrinter, sharing } from './services/fileOutput';
import { createPhotoPicker, documents, incomingFiles } from './services/filePickers';
import { location } from './services/location';
import { network } from './services/network';
import { DatePicker } from './views/DatePicker';
import { HtmlView } from './views/HtmlView';
import { MapView } from './views/map/MapView';

const browserLinks = {
  openUrl: links.openUrl,
  openInMapsApp: ({ latitude, longitude }) =>
    links.openUrl(`https://www.openstreetmap.org/?mlat=${latitude}&mlon=${longitude}`),
  openSystemSettings: async () => window.alert("Permissions are in the browser's site settings."),
};

/**
 * The device half of `services` for a browser. `conditions` switches simulated faults on, and is
 * read on each call, except for `noMapTiles`.
 */
export async function createPreviewServices(conditions) {
  const files = await createFiles();
  const hasMapTiles = !conditions.noMapTiles;

  return {
    appInfo: { name: 'Pinfolio', version },
    clock,
    crypto,
    documents,
    files,
    fonts: createFonts(files),
    haptics,
    images: createImages(files),
    incomingFiles,
    keyValueStore: createKeyValueStore(conditions),
    lifecycle,
    links: browserLinks,
    locale: getLocale(),
    location,
    network,
    photoPicker: createPhotoPicker(conditions),
    printer: createPrinter(files),
    sharing,
    splashScreen: { hide: async () => {} },
    views: {
      hasMapTiles,
      MapView: hasMapTiles ? MapView : TilelessMapView,
      HtmlView,
      DatePicker,
      SignInButton: PlainSignInButton,
    },
  };
}
