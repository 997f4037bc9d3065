import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { fromRoot } from '../scripts/shell.js';

const read = (file) => JSON.parse(readFileSync(file, 'utf8'));

test('docs/openapi.json matches the routes; `npm run openapi` renews it', (t) => {
  const folder = mkdtempSync(path.join(tmpdir(), 'solar-monitor-test-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const fresh = path.join(folder, 'openapi.json');

  execFileSync(process.execPath, [fromRoot('scripts/openapi.js'), fresh]);

  assert.deepEqual(read(fromRoot('docs/openapi.json')), read(fresh));
});
