// Runs the app's own importer on files and prints what it would add to an empty collection.
// Usage: npm run -s inspect:import -- [--verbose] FILE...
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { compileFunction } from 'node:vm';

import { build } from 'esbuild';

/** src/ uses extensionless imports, which Node resolves only after bundling. */
async function loadInspector() {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL('../import/inspectFiles.js', import.meta.url))],
    bundle: true,
    format: 'cjs',
    packages: 'external',
    platform: 'node',
    write: false,
  });
  const module = {};
  compileFunction(outputFiles[0].text, ['module', 'require'])(
    module,
    createRequire(import.meta.url),
  );
  return module.exports;
}

const { values: options, positionals: paths } = parseArgs({
  options: { verbose: { type: 'boolean' } },
  allowPositionals: true,
});

if (paths.length === 0) {
  console.error('Usage: npm run -s inspect:import -- [--verbose] FILE...');
  process.exit(2);
}

const { inspectFiles, describeFailure } = await loadInspector();
try {
  console.log(JSON.stringify(await inspectFiles(paths, options), null, 2));
} catch (error) {
  console.error(describeFailure(error));
  process.exitCode = 1;
}
