import { createHash, randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

import { clock } from '../../src/services/clock';
import { createFakeFiles } from './fakes/createFakeFiles';
import { createFakeDocuments, createFakeIncomingFiles } from './fakes/createFakeFileSources';
import { createFakeImages } from './fakes/createFakeImages';
import { createFakeKeyValueStore } from './fakes/createFakeKeyValueStore';
import { createFakeLifecycle } from './fakes/createFakeLifecycle';
import { createFakeLocation } from './fakes/createFakeLocation';
import { createFakeNetwork } from './fakes/createFakeNetwork';
import { createFakePhotoPicker } from './fakes/createFakePhotoPicker';
import { createFakeViews } from './fakes/createFakeViews';

function createAsyncMocks(...names) {
  return Object.fromEntries(names.map((name) => [name, jest.fn(async () => {})]));
}

function createFakePrinter(files) {
  return {
    printToPdf: jest.fn(async () => {
      const uri = files.getCacheUri(`Print/${randomUUID()}.pdf`);
      await files.writeBytes(uri, Buffer.from('%PDF-1.7'));
      return uri;
    }),
  };
}

/**
 * The device half of the `services` object, in memory. Each key of `overrides` replaces one
 * service. To restart an app, pass the `keyValueStore` and `files` of its previous services.
 */
export function createFakeDeviceServices(overrides = {}) {
  const files = overrides.files ?? createFakeFiles();

  return {
    appInfo: { name: 'Pinfolio', version: '1.0.0' },
    clock,
    crypto: {
      createUuid: () => randomUUID(),
      computeSha256: async (text) => createHash('sha256').update(text).digest('hex'),
    },
    documents: createFakeDocuments(files),
    files,
    fonts: { getWebFontCss: async () => '' },
    haptics: createAsyncMocks('playSelection', 'playImpact', 'playSuccess', 'playError'),
    identity: {
      providerName: Platform.OS === 'ios' ? 'Apple' : 'Google',
      requestIdToken: jest.fn(async () => null),
    },
    images: createFakeImages(files),
    incomingFiles: createFakeIncomingFiles(files),
    keyValueStore: createFakeKeyValueStore(),
    lifecycle: createFakeLifecycle(),
    links: createAsyncMocks('openUrl', 'openInMapsApp', 'openSystemSettings'),
    locale: { languageTag: 'en-GB', usesMiles: false, decimalSeparator: '.', paperSize: 'A4' },
    location: createFakeLocation(),
    network: createFakeNetwork(),
    photoPicker: createFakePhotoPicker(files),
    printer: createFakePrinter(files),
    sharing: createAsyncMocks('shareFile'),
    splashScreen: createAsyncMocks('hide'),
    views: createFakeViews(),
    ...overrides,
  };
}
