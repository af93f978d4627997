// What a user does to a phone beyond pressing and typing, expressed for the preview's stand-ins.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT } from './repository.mjs';

const LONG_PRESS_DURATION_MS = 700;

/** A file is a path from the repository root, or `{name, content}` with a string or bytes. */
function readFile(file) {
  const { name, content } =
    typeof file === 'string'
      ? { name: path.basename(file), content: readFileSync(path.resolve(REPOSITORY_ROOT, file)) }
      : file;
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

export function createDeviceActions(page) {
  return {
    /** Presses `locator`, which opens a photo or document picker, and picks `files` in it. */
    async pickFiles(locator, ...files) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), locator.click()]);
      await chooser.setFiles(files.map(readFile));
    },

    /** Opens `file` as if another app had sent it. */
    async receiveFile(file) {
      const { name, buffer } = readFile(file);
      await page.evaluate(
        ([fileName, bytes]) => {
          const dataTransfer = new DataTransfer();
          dataTransfer.items.add(new File([bytes], fileName));
          window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
        },
        [name, new Uint8Array(buffer)],
      );
    },

    /** Presses `locator`, which opens the share sheet, and returns the shared file. */
    async shareFile(locator) {
      const [download] = await Promise.all([page.waitForEvent('download'), locator.click()]);
      return { name: download.suggestedFilename(), content: readFileSync(await download.path()) };
    },

    /** `position` is `{x, y}` within the element, and defaults to its centre. */
    longPress: (locator, position) => locator.click({ delay: LONG_PRESS_DURATION_MS, position }),
  };
}
