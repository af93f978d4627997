import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const REPOSITORY_ROOT = path.resolve(fileURLToPath(import.meta.url), '../../../..');

export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a command with this process's terminal, and returns its exit code. */
export function runCommand(command, commandArguments, { cwd = REPOSITORY_ROOT, env } = {}) {
  const { status, error } = spawnSync(command, commandArguments, {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  if (error)
    throw new Error(`Cannot run "${command}". See the README's prerequisites.`, { cause: error });
  return status ?? 1;
}

/** Runs `expo export` for the project in `projectDirectory`, relative to the repository root. */
export function exportProject(projectDirectory, exportArguments) {
  const exitCode = runCommand('npx', ['expo', 'export', ...exportArguments], {
    cwd: path.join(REPOSITORY_ROOT, projectDirectory),
    env: EXPO_ENVIRONMENT,
  });
  if (exitCode !== 0) throw new Error(`expo export failed with exitCode=${exitCode}`);
}
