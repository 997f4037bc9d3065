// Run once for each release, with `node testing/keepRelease.js`. It keeps a small simulated
// database in testing/releases, which server/db/releases.test.js has every later release open.
import { readFile, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { floorTo } from '../domain/localTime.js';
import { DAY_MS } from '../domain/timing.js';
import { sqliteFile } from '../server/db/sqlite.js';
import { archiveDay } from '../server/history/archiving.js';
import { describeInstallation, fillInstallation } from './installation.js';
import { startTestServer } from './server.js';

const { version } = JSON.parse(await readFile(new URL('../package.json', import.meta.url)));

const keep = (ending, data) =>
  writeFile(new URL(`releases/${version}.${ending}`, import.meta.url), data, { flag: 'wx' });

test(`keep a database of release ${version}`, async (t) => {
  const server = await startTestServer(t, { sqlite: true });
  const site = await fillInstallation(server);
  // The oldest day is archived and the others are not, so that the copy holds both forms.
  const { db, clock } = server.context;
  await archiveDay(db, site.no, floorTo(clock.now() - 2 * DAY_MS, DAY_MS));
  const holds = await describeInstallation(server);
  await db.deleteFrom('sessions').execute();
  await server.stop({ crash: true });
  const madeAt = new Date(clock.now());
  await keep('db.gz', gzipSync(await readFile(sqliteFile(server.env.DATA_DIR))));
  await keep('json', `${JSON.stringify({ madeAt, holds }, null, 2)}\n`);
});
