import { Paths } from 'expo-file-system';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { crypto } from './crypto';
import { files } from './files';

const FILE_URL_PREFIX = Platform.OS === 'ios' ? 'file://' : 'content://';
const IOS_INBOX_FILE_PATTERN = /^file:.*\/Documents\/Inbox\/[^/]+$/;

// Android's content URIs expire and allow no random access, and iOS never empties its inbox.
async function stageFile(url) {
  const uri = files.getCacheUri(`incoming/${crypto.createUuid()}`);
  const transferFile = IOS_INBOX_FILE_PATTERN.test(url) ? files.move : files.copy;
  try {
    await transferFile(url, uri);
    return uri;
  } catch {
    // The listener reads the original instead, and shows the error if that fails too.
    return url;
  }
}

/** Files that the system opens with the app. They are queued while nobody subscribes. */
export function createIncomingFiles() {
  const listeners = new Set();
  const queuedFiles = [];
  const receivedUrls = new Set();

  function deliverQueuedFiles() {
    if (listeners.size === 0) return;
    for (const file of queuedFiles.splice(0)) listeners.forEach((listener) => listener(file));
  }

  async function receiveUrl(url) {
    if (!url?.startsWith(FILE_URL_PREFIX)) return;
    receivedUrls.add(url);
    const uri = await stageFile(url);
    queuedFiles.push({ uri, name: Paths.basename(url) });
    deliverQueuedFiles();
  }

  async function receiveInitialUrl() {
    const url = await Linking.getInitialURL();
    if (!receivedUrls.has(url)) await receiveUrl(url);
  }

  receiveInitialUrl();
  Linking.addEventListener('url', ({ url }) => receiveUrl(url));

  return {
    subscribe(listener) {
      listeners.add(listener);
      deliverQueuedFiles();
      // Android can start a new activity in the running process. Its URL comes with no event.
      receiveInitialUrl();
      return () => listeners.delete(listener);
    },
    /** Deletes the app's own copy. A file anywhere else belongs to the user and stays. */
    async release(uri) {
      if (uri.startsWith(files.getCacheUri(''))) await files.remove(uri);
    },
  };
}
