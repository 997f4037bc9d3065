import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

// The scripts run before anything is installed, so this file and setup.js use only Node itself.

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

export const fromRoot = (...parts) => path.join(ROOT, ...parts);

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export const EXPO_CLI = fromRoot('node_modules/expo/bin/cli');

/** Runs Node with these arguments under a heading, and ends this process if that fails. */
export function step(heading, args, { cwd = ROOT, env } = {}) {
  console.error(`\n▸ ${heading}`);
  // Progress goes to standard error, so that `npm pack` still prints only the tarball's name.
  const stdio = ['ignore', process.env.npm_lifecycle_event === 'prepare' ? 2 : 1, 2];
  const { status } = spawnSync(process.execPath, args, {
    cwd,
    stdio,
    env: { ...process.env, ...env },
  });
  if (status === 0) return;
  console.error(`\n✗ Failed: ${heading}`);
  process.exit(status ?? 1);
}

export function exitWith({ message }) {
  console.error(message);
  process.exit(1);
}
