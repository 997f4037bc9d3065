import assert from 'node:assert/strict';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { runGateway, scratchFolder } from '../testing/gatewayProcess.js';
import { startTestServer } from '../testing/server.js';

const RECORDINGS = fileURLToPath(new URL('../../shared/recordings/', import.meta.url));
const skip = !existsSync(RECORDINGS) && 'the recordings are not in ../shared/recordings';

async function setUp(t, siteFields) {
  const server = await startTestServer(t);
  const owner = await server.signIn();
  const site = await server.addSite(owner, siteFields);
  const alerts = () => owner.get(`/sites/${site.id}/alerts?state=all&limit=1000`);
  function replay(rows, ...options) {
    const file = path.join(scratchFolder(t), 'site.csv');
    writeFileSync(file, ['ts,socPct', ...rows].join('\n'));
    return runGateway(t, server, site, ['replay', file, ...options]);
  }
  return { server, owner, site, alerts, replay };
}

for (const name of ['givenergy-uk-home.csv', 'spanagel-us-microgrid.csv']) {
  test(`${name} gives exactly the expected alerts, also when sent twice`, { skip }, async (t) => {
    const { timezone, rules } = JSON.parse(readFileSync(`${RECORDINGS}expected.json`))[name];
    const { server, owner, site, alerts } = await setUp(t, { timezone });
    const expected = [];
    for (const { episodes, ...rule } of rules) {
      const fields = { ...rule, severity: 'warning', enabled: true };
      const { id } = await owner.post(`/sites/${site.id}/rules`, fields);
      expected.push(...episodes.map(({ raisedAt, clearedAt }) => [raisedAt, clearedAt, id]));
    }
    for (let round = 0; round < 2; round++) {
      const gateway = runGateway(t, server, site, ['replay', RECORDINGS + name]);
      assert.equal(await gateway.exited, 0, gateway.output);
      const raised = (await alerts()).map((alert) => [
        alert.raisedAt,
        alert.clearedAt,
        alert.ruleId,
      ]);
      assert.deepEqual(raised.sort(), expected.sort());
    }
  });
}

test('rows that cannot be stored are named, and the rest still raise their alerts', async (t) => {
  const { owner, site, alerts, replay } = await setUp(t);
  const gateway = replay([
    '2025-06-01T10:00Z,25',
    '2025-06-01T10:01Z,oops',
    '1970-01-01T00:00Z,5',
    '2999-01-01T00:00Z,5',
    '2025-06-01T10:02Z,18',
  ]);
  assert.equal(await gateway.exited, 1);
  assert.match(gateway.output, /line 3: socPct is "oops"/);
  assert.match(gateway.output, /line 4: its time is before 2015/);
  assert.match(gateway.output, /line 5: its time is in the future/);
  assert.match(gateway.output, /acknowledged 2 of 5 rows/);
  assert.deepEqual(
    (await alerts()).map(({ raisedAt }) => raisedAt),
    ['2025-06-01T10:02:00.000Z'],
  );
  assert.equal((await owner.get(`/sites/${site.id}`)).latest, null);
});

test('a long file says which rows repeat a time, and which line was refused', async (t) => {
  const { replay } = await setUp(t);
  const start = Date.UTC(2025, 5, 1);
  const rows = Array.from({ length: 6000 }, (_, number) => `${start + number * 5000},50`);
  const gateway = replay([...rows, rows.at(-1), '2999-01-01T00:00Z,5']);
  assert.equal(await gateway.exited, 1);
  assert.match(gateway.output, /^1 row\(s\) repeat the time/m);
  assert.match(gateway.output, /line 6003: its time is in the future/);
  assert.match(gateway.output, /acknowledged 6001 of 6002 rows/);
});

test('--live plays an old recording as the present', async (t) => {
  const { owner, site, alerts, replay } = await setUp(t);
  const rows = ['2025-06-01T10:00Z,25', '2025-06-01T10:01Z,19', '2025-06-01T10:02Z,18'];
  const gateway = replay(rows, '--live', '--speed', '600');
  assert.equal(await gateway.exited, 0, gateway.output);
  const { latest, commands } = await owner.get(`/sites/${site.id}`);
  assert.deepEqual([latest.socPct, commands], [18, []]);
  assert.deepEqual(
    (await alerts()).map(({ value }) => value),
    [19],
  );
});

test('a server that is not there ends the replay with the cause', async (t) => {
  const { server, replay } = await setUp(t);
  await server.stop();
  const gateway = replay(['2025-06-01T10:00Z,25']);
  assert.equal(await gateway.exited, 1);
  assert.match(gateway.output, /Cannot reach .*ECONNREFUSED/);
});
