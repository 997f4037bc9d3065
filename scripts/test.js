import { mkdtempSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { buildWebIfNeeded, exportApp, filesUnder, installIfNeeded } from './setup.js';
import { fromRoot, step } from './shell.js';

const { TEST_DATABASE_URL } = process.env;
const SQLITE = { TEST_DATABASE_URL: '' };

const tool = (file) => fromRoot('node_modules', file);

function nodeTests(heading, folders, env, concurrency = availableParallelism()) {
  const files = folders.flatMap((folder) => [...filesUnder(fromRoot(folder))]);
  const flags = ['--test', '--test-reporter=spec', `--test-concurrency=${concurrency}`];
  step(heading, [...flags, ...files.filter((file) => file.endsWith('.test.js'))], { env });
}

const PARTS = {
  lint() {
    step('ESLint', [tool('eslint/bin/eslint.js'), '--max-warnings=0', '.']);
    step('Prettier', [tool('prettier/bin/prettier.cjs'), '--check', '.']);
  },

  server() {
    nodeTests(
      'Rules, server and gateway, on SQLite',
      ['domain', 'server', 'gateway', 'cli', 'scripts'],
      SQLITE,
    );
  },

  postgres() {
    if (TEST_DATABASE_URL) nodeTests('Server, on PostgreSQL', ['server']);
    else console.log('\n▸ Skipping PostgreSQL: TEST_DATABASE_URL is not set');
  },

  app() {
    step('App, on the ios and android presets', [tool('jest/bin/jest.js')], {
      cwd: fromRoot('app'),
    });
  },

  bundles() {
    const outputDir = mkdtempSync(path.join(tmpdir(), 'solar-monitor-bundles-'));
    // React Native ships no Hermes compiler for Linux on Arm.
    const flags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    exportApp('iOS and Android bundles', ['ios', 'android'], outputDir, ...flags);
    rmSync(outputDir, { recursive: true });
  },

  browser() {
    buildWebIfNeeded();
    nodeTests('The whole product, in Chromium', ['e2e'], SQLITE, 2);
  },
};

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !Object.hasOwn(PARTS, name));
if (unknown) {
  console.error(`There is no part "${unknown}". The parts are: ${Object.keys(PARTS).join(', ')}`);
  process.exit(1);
}
installIfNeeded();
for (const name of asked.length > 0 ? asked : Object.keys(PARTS)) PARTS[name]();
