import assert from 'node:assert/strict';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { describeInstallation } from '../../testing/installation.js';
import { startTestServer } from '../../testing/server.js';
import { sqliteFile } from './sqlite.js';

const FOLDER = new URL('../../testing/releases/', import.meta.url);

const read = (name) => readFile(new URL(name, FOLDER));

const versions = (await readdir(FOLDER)).flatMap((name) => name.match(/^.+(?=\.db\.gz$)/) ?? []);

for (const version of versions) {
  test(`a database that release ${version} left after a crash opens whole`, async (t) => {
    const { madeAt, holds } = JSON.parse(await read(`${version}.json`));
    const server = await startTestServer(t, { sqlite: true });
    await server.stop();
    await writeFile(sqliteFile(server.env.DATA_DIR), gunzipSync(await read(`${version}.db.gz`)));
    await server.restart({ downMs: Date.parse(madeAt) - server.clock.now() });
    assert.deepEqual(await describeInstallation(server), holds);

    await server.restart();
    assert.deepEqual(await describeInstallation(server), holds);
  });
}
