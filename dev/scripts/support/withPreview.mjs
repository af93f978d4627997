import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import os from 'node:os';
import path from 'node:path';

import sirv from 'sirv';

import { launchBrowser } from './browser.mjs';
import { ensureEmulators } from './emulators.mjs';
import { exportProject } from './repository.mjs';

async function withExportedPreview(callback) {
  const outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'pinfolio-preview-'));
  const server = createServer();
  try {
    exportProject('dev/preview', ['--platform', 'web', '--output-dir', outputDirectory]);
    server.on('request', sirv(outputDirectory, { dotfiles: true })).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return await callback(`http://127.0.0.1:${server.address().port}`);
  } finally {
    server.close();
    rmSync(outputDirectory, { recursive: true });
  }
}

/**
 * Calls `callback({browser, url})` with the emulators, a preview and Chromium running, then stops
 * what it started. Without `runningUrl` it exports the preview and serves that.
 */
export async function withPreview(runningUrl, callback) {
  await ensureEmulators();

  async function runWithBrowser(url) {
    const browser = await launchBrowser();
    try {
      return await callback({ browser, url });
    } finally {
      await browser.close();
    }
  }
  return runningUrl ? runWithBrowser(runningUrl) : withExportedPreview(runWithBrowser);
}
