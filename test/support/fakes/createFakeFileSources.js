import { writePickedFile } from '../writePickedFile';

/** The user cancels unless files are queued. A file's `content` is a string or bytes. */
export function createFakeDocuments(files) {
  const selections = [];

  return {
    /** Makes the next `pickFiles` return `selection`, an array of `{ name, content }`. */
    async queueFiles(selection) {
      selections.push(await Promise.all(selection.map((file) => writePickedFile(files, file))));
    },

    pickFiles: jest.fn(async () => selections.shift() ?? []),
  };
}

export function createFakeIncomingFiles(files) {
  const listeners = new Set();
  const launchFiles = [];

  return {
    /** Opens `{ name, content }` with the app. Before the app subscribes, this is a cold start. */
    async receiveFile(file) {
      const incomingFile = await writePickedFile(files, file);
      if (listeners.size === 0) launchFiles.push(incomingFile);
      for (const listener of listeners) listener(incomingFile);
      return incomingFile;
    },

    subscribe(listener) {
      listeners.add(listener);
      for (const file of launchFiles.splice(0)) Promise.resolve(file).then(listener);
      return () => listeners.delete(listener);
    },
    release: jest.fn((uri) => files.remove(uri)),
  };
}
