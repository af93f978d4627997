// Exports the iOS and Android release bundles, and fails if they contain development code.
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { exportProject } from './support/repository.mjs';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\/|\/node_modules\/react-native-web\//;

function readSources(outputDirectory, platform) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName))).sources);
}

function checkBundle(outputDirectory, platform) {
  const sources = readSources(outputDirectory, platform);
  // Guards the check itself: it relies on paths that start at the repository root.
  if (!sources.includes('/src/App.js')) {
    throw new Error(`The ${platform} source map does not list /src/App.js`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains:\n${developmentSources.join('\n')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none for development`);
}

const outputDirectory = mkdtempSync(path.join(os.tmpdir(), 'pinfolio-export-'));
try {
  exportProject('.', [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    // React Native ships its Linux Hermes compiler for x64 only.
    ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
  PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
} finally {
  rmSync(outputDirectory, { recursive: true });
}
