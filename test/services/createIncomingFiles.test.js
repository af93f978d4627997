import { setImmediate } from 'node:timers/promises';

import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { createIncomingFiles } from '../../src/services/createIncomingFiles';
import { files } from '../../src/services/files';
import { describePlatform } from '../support/describePlatform';

jest.mock('expo-linking', () => ({ getInitialURL: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

const BYTES = new Uint8Array([80, 75]);
const FILE_URL = Platform.select({
  ios: 'file:///private/var/mobile/app/Documents/Inbox/Caf%C3%A9.spot',
  android: 'content://com.example.mail/attachments/Caf%C3%A9.spot',
});

async function launchApp(initialUrl = null) {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  const incomingFiles = createIncomingFiles();
  await setImmediate();
  return incomingFiles;
}

function collectFiles(incomingFiles) {
  const receivedFiles = [];
  incomingFiles.subscribe((file) => receivedFiles.push(file));
  return receivedFiles;
}

const openUrl = (url) => Linking.addEventListener.mock.lastCall[1]({ url });

beforeEach(() => files.writeBytes(FILE_URL, BYTES));

test('delivers the cold-start file to a listener that subscribes later', async () => {
  const [file] = collectFiles(await launchApp(FILE_URL));

  expect(file.name).toBe('Café.spot');
  expect(await files.readBytes(file.uri)).toEqual(BYTES);
});

test('delivers the cold-start file only once', async () => {
  const incomingFiles = await launchApp(FILE_URL);
  incomingFiles.subscribe(() => {})();

  const receivedFiles = collectFiles(incomingFiles);
  await setImmediate();

  expect(receivedFiles).toEqual([]);
});

test('delivers a copy in the cache of a file that is opened while the app runs', async () => {
  const receivedFiles = collectFiles(await launchApp());

  await openUrl(FILE_URL);

  expect(receivedFiles).toEqual([{ name: 'Café.spot', uri: expect.stringContaining('/cache/') }]);
});

test("ignores links with the app's scheme", async () => {
  expect(collectFiles(await launchApp('pinfolio://themes'))).toEqual([]);
});

test('delivers the original URL when the file cannot be copied', async () => {
  await files.remove(FILE_URL);

  expect(collectFiles(await launchApp(FILE_URL))).toEqual([{ name: 'Café.spot', uri: FILE_URL }]);
});

test('deletes the copy on release', async () => {
  const incomingFiles = await launchApp(FILE_URL);
  const [file] = collectFiles(incomingFiles);

  await incomingFiles.release(file.uri);

  expect(await files.exists(file.uri)).toBe(false);
});

test('keeps a file outside the cache on release', async () => {
  await (await launchApp()).release(FILE_URL);

  expect(await files.exists(FILE_URL)).toBe(true);
});

describePlatform('ios', () => {
  test('empties the inbox', async () => {
    await launchApp(FILE_URL);

    expect(await files.exists(FILE_URL)).toBe(false);
  });

  test('keeps an original that is outside the inbox', async () => {
    const originalUrl = 'file:///Users/ana/Desktop/Bar.spot';
    await files.writeBytes(originalUrl, BYTES);

    await launchApp(originalUrl);

    expect(await files.exists(originalUrl)).toBe(true);
  });
});

describePlatform('android', () => {
  test('delivers the file that starts a new activity in the running process', async () => {
    const incomingFiles = await launchApp();
    Linking.getInitialURL.mockResolvedValue(FILE_URL);

    const receivedFiles = collectFiles(incomingFiles);
    await setImmediate();

    expect(receivedFiles).toMatchObject([{ name: 'Café.spot' }]);
  });

  test("ignores file URLs, which could name the app's private files", async () => {
    expect(collectFiles(await launchApp(files.getDocumentUri('photos/a.jpg')))).toEqual([]);
  });
});
