import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { EXPO_CLI, EXPO_ENV, fromRoot, step } from './shell.js';

const WEB_DIR = fromRoot('dist/web');
const WEB_STAMP = fromRoot('dist/web.stamp');
const NOT_WEB_SOURCES = /^(\..*|node_modules|android|ios|generated|testing|.*\.test\.jsx?)$/;
const COMPRESSIBLE = /\.(js|css|html|json|ttf|svg)$/;

export function installIfNeeded() {
  const installed = fromRoot('node_modules/.package-lock.json');
  // An install for a gateway leaves the app's tools out.
  const isFirst = !existsSync(installed) || !existsSync(EXPO_CLI);
  const lockedAt = statSync(fromRoot('package-lock.json')).mtimeMs;
  if (!isFirst && statSync(installed).mtimeMs >= lockedAt - 5000) return;
  step('Installing packages. SQLite may have to be compiled, which takes a few minutes.', [
    process.env.npm_execpath,
    ...(isFirst ? ['ci'] : ['install', '--no-save']),
    '--include=dev',
    '--foreground-scripts',
  ]);
}

export function* filesUnder(folder, skipped = /^node_modules$/) {
  for (const entry of readdirSync(folder, { withFileTypes: true })) {
    if (skipped.test(entry.name)) continue;
    const file = path.join(folder, entry.name);
    if (entry.isDirectory()) yield* filesUnder(file, skipped);
    else yield file;
  }
}

function hashWebSources() {
  const hash = createHash('sha256').update(readFileSync(fromRoot('package-lock.json')));
  for (const folder of ['app', 'domain']) {
    for (const file of filesUnder(fromRoot(folder), NOT_WEB_SOURCES)) {
      hash.update(file).update(readFileSync(file));
    }
  }
  return hash.digest('hex');
}

export function exportApp(heading, platforms, outputDir, ...flags) {
  const platformFlags = platforms.flatMap((platform) => ['--platform', platform]);
  step(heading, [EXPO_CLI, 'export', ...platformFlags, '--output-dir', outputDir, ...flags], {
    cwd: fromRoot('app'),
    env: EXPO_ENV,
  });
}

export function buildWebIfNeeded() {
  const sources = hashWebSources();
  const isBuilt = existsSync(WEB_STAMP) && existsSync(WEB_DIR);
  if (isBuilt && readFileSync(WEB_STAMP, 'utf8') === sources) return;

  rmSync(WEB_STAMP, { force: true });
  exportApp('Building the web app', ['web'], WEB_DIR);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 10 };
  for (const file of [...filesUnder(WEB_DIR, /^$/)].filter((name) => COMPRESSIBLE.test(name))) {
    const content = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
    writeFileSync(`${file}.br`, brotliCompressSync(content, { params }));
  }
  writeFileSync(WEB_STAMP, sources);
}

export function setUp() {
  installIfNeeded();
  buildWebIfNeeded();
}
