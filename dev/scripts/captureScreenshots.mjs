import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { runScene } from '../screenshots/runScene.mjs';
import { withPreview } from './support/withPreview.mjs';

const USAGE =
  'Usage: npm run screenshots -- OUTPUT_DIRECTORY [--only PATTERN] [--size 390x844] ' +
  '[--scheme light|dark] [--font-scale 2] [--url URL]';
const SCENE_DIRECTORY = new URL('../screenshots/scenes/', import.meta.url);
const COLOR_SCHEMES = ['light', 'dark'];
const WORKER_COUNT = 2;

function exitWithError(message) {
  console.error(message);
  process.exit(2);
}

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      only: { type: 'string', default: '' },
      size: { type: 'string', default: '390x844' },
      scheme: { type: 'string' },
      'font-scale': { type: 'string', default: '1' },
      url: { type: 'string' },
    },
  });
  const size = /^(\d+)x(\d+)$/.exec(values.size);
  const colorSchemes = COLOR_SCHEMES.filter((name) => !values.scheme || name === values.scheme);
  const fontScale = Number(values['font-scale']);
  if (positionals.length !== 1 || !size || colorSchemes.length === 0 || !(fontScale > 0))
    exitWithError(USAGE);

  return {
    outputDirectory: path.resolve(process.env.INIT_CWD ?? '.', positionals[0]),
    namePattern: new RegExp(values.only),
    viewport: { width: Number(size[1]), height: Number(size[2]) },
    fontScale,
    colorSchemes,
    url: values.url,
  };
}

async function loadScenes(namePattern) {
  const fileNames = readdirSync(SCENE_DIRECTORY).filter((name) => name.endsWith('.mjs'));
  const modules = await Promise.all(
    fileNames.map((name) => import(new URL(name, SCENE_DIRECTORY))),
  );
  return modules.flatMap(({ scenes = [] }) => scenes).filter(({ name }) => namePattern.test(name));
}

const options = parseOptions();
const pendingScenes = await loadScenes(options.namePattern);
if (pendingScenes.length === 0) exitWithError(`No scene name matches ${options.namePattern}`);
mkdirSync(options.outputDirectory, { recursive: true });

async function runPendingScenes(preview) {
  while (pendingScenes.length > 0) {
    const scene = pendingScenes.shift();
    const errors = await runScene(preview, scene, options);
    console.log(`${errors.length === 0 ? 'ok    ' : 'FAILED'} ${scene.name}`);
    for (const error of errors) console.log(error.replace(/^/gm, '       '));
    if (errors.length > 0) process.exitCode = 1;
  }
}

await withPreview(options.url, (preview) =>
  Promise.all(Array.from({ length: WORKER_COUNT }, () => runPendingScenes(preview))),
);
