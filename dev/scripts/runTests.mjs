import { ensureEmulators } from './support/emulators.mjs';
import { runCommand } from './support/repository.mjs';

await ensureEmulators();
process.exitCode = runCommand('npx', ['jest', ...process.argv.slice(2)]);
