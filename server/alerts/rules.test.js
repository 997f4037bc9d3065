import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_RULES_PER_SITE } from '../../domain/limits.js';
import { HOUR_MS, MINUTE_MS } from '../../domain/timing.js';
import { startTestServer } from '../../testing/server.js';
import { HOT, iso, LOW, watchedSite } from '../../testing/watchedSite.js';

const outcomes = (alerts) => alerts.map(({ state, clearReason }) => clearReason ?? state);

test('a new site has the five default rules', async (t) => {
  const server = await startTestServer(t);
  const owner = await server.signIn();
  const rules = await owner.get(`/sites/${(await server.addSite(owner)).id}/rules`);
  assert.deepEqual(
    rules.map(
      (one) => `${one.deviceKind} ${one.metric} ${one.comparator} ${one.value} ${one.severity}`,
    ),
    [
      'null socPct below 20 critical',
      'battery tempC above 45 warning',
      'battery tempC above 55 critical',
      'battery tempC below 0 warning',
      'inverter tempC above 80 warning',
    ],
  );
});

test('saving a rule judges the newest live reading at once', async (t) => {
  const { owner, rules, feed, alerts } = await watchedSite(t, [LOW]);
  const [ts] = await feed('socPct', [30]);
  const edit = (changes) => owner.put(`/rules/${rules[0].id}`, changes);

  assert.equal((await edit({ value: '35,5' })).value, 35.5);
  assert.deepEqual(
    (await alerts()).map(({ raisedAt, value }) => [raisedAt, value]),
    [[ts, 30]],
  );
  await edit({ value: 40, severity: 'warning' });
  assert.deepEqual(
    (await alerts()).map(({ severity }) => severity),
    ['warning'],
  );
  await edit({ value: 25 });
  assert.deepEqual(outcomes(await alerts()), ['rule_changed']);
});

test('saving a rule does not judge an old reading', async (t) => {
  const { server, owner, rules, feed, alerts } = await watchedSite(t, [LOW]);
  await feed('socPct', [30]);
  await server.skip(3 * MINUTE_MS);
  await owner.put(`/rules/${rules[0].id}`, { value: 35 });
  assert.deepEqual(await alerts(), []);
});

test('disabling, turning round or deleting a rule clears its alerts', async (t) => {
  const { owner, rules, feed, alerts, view } = await watchedSite(t, [LOW]);
  const route = `/rules/${rules[0].id}`;
  await feed('socPct', [10]);
  await owner.put(route, { enabled: false });
  await feed('socPct', [9]);
  await owner.put(route, { enabled: true });
  await owner.put(route, { comparator: 'above', value: 5 });
  assert.equal((await view()).status, 'alarm');
  await owner.delete(route);
  assert.deepEqual(outcomes(await alerts()), Array(3).fill('rule_changed'));
  assert.equal((await view()).status, 'online');
});

test('a delay keeps counting across a crash and an edit of another rule', async (t) => {
  const { server, owner, rules, feed, alerts } = await watchedSite(t, [
    { ...LOW, forSeconds: 15 },
    HOT,
  ]);
  await feed('socPct', [18, 18]);
  await server.restart({ crash: true });
  await owner.put(`/rules/${rules[1].id}`, { value: 60 });
  const [, last] = await feed('socPct', [18, 17]);
  assert.deepEqual(
    (await alerts()).map(({ raisedAt }) => raisedAt),
    [last],
  );
});

test('a rule for one kind of device leaves the others alone', async (t) => {
  const { report, alerts } = await watchedSite(t, [
    { ...HOT, deviceKind: 'battery' },
    { ...HOT, value: 65 },
  ]);
  await report({ serial: 'B1', tempC: 30 }, { serial: 'I1', tempC: 70 });
  assert.deepEqual(
    (await alerts()).map((one) => [one.deviceName, one.threshold]),
    [['Inverter 1', 65]],
  );
});

test("an inverter's SOC counts only until a battery reports its own", async (t) => {
  const { report, alerts, view } = await watchedSite(t, [LOW]);
  await report({ serial: 'I1', socPct: 15 });
  assert.equal((await view()).latest.socPct, 15);
  await report({ serial: 'I1', socPct: 15 }, { serial: 'B1', socPct: 50 });
  await report({ serial: 'I1', socPct: 14 });
  assert.equal((await view()).latest.socPct, null);
  assert.deepEqual(outcomes(await alerts()), ['rule_changed']);
});

test('retiring an offline device clears its alerts, and it is watched again if it returns', async (t) => {
  const { server, owner, site, report, alerts } = await watchedSite(t, [LOW]);
  const devices = () => owner.get(`/sites/${site.id}/devices`);
  await report({ serial: 'B1', socPct: 10, alarms: [{ code: 'BMS' }] });
  const [battery] = await devices();
  assert.equal((await owner.request('DELETE', `/devices/${battery.id}`)).status, 422);

  await server.skip(MINUTE_MS);
  await owner.delete(`/devices/${battery.id}`);
  await server.restart({ crash: true });
  await report({ serial: 'I1', pvKw: 1 });
  assert.deepEqual(
    (await devices()).map(({ serial }) => serial),
    ['I1'],
  );
  assert.deepEqual(outcomes(await alerts()), ['device_retired', 'device_retired']);

  await report({ serial: 'B1', socPct: 10 });
  assert.equal((await alerts()).at(-1).state, 'active');
});

test('an alert keeps its worst value, and who acknowledged it first', async (t) => {
  const { server, owner, site, feed, alerts, view } = await watchedSite(t, [LOW]);
  const times = await feed('socPct', [19, 12, 15]);
  const [{ id }] = await alerts();
  assert.equal((await view()).unreadAlerts, 1);
  const operator = await server.addMember(site, 'operator');
  const first = await operator.post(`/alerts/${id}/ack`);
  assert.deepEqual(await owner.post(`/alerts/${id}/ack`), first);
  assert.deepEqual([first.worstValue, first.worstAt, first.ackByName], [12, times[1], 'operator']);

  const { unreadAlerts, status } = await view();
  assert.deepEqual([unreadAlerts, status], [0, 'alarm']);
  await feed('socPct', [30]);
  assert.equal((await owner.get(`/alerts/${id}`)).ackAt, first.ackAt);
  assert.deepEqual(await owner.get('/alerts'), []);
});

test('alerts page by id without a gap or a repeat, also when they share a time', async (t) => {
  const { server, owner, site, post, alerts } = await watchedSite(t, [LOW, { ...LOW, value: 15 }]);
  const start = server.clock.now() - HOUR_MS;
  const swing = (_, n) => ({
    ts: iso(start + n * 5000),
    points: [{ serial: 'B1', socPct: n % 2 ? 30 : 10 }],
  });
  await post(...Array.from({ length: 20 }, swing));

  const paged = [];
  for (let page = [], before = ''; before !== undefined; before = page.at(-1)?.id) {
    page = await owner.get(`/sites/${site.id}/alerts?limit=3&before=${before}`);
    paged.push(...page);
  }
  assert.equal(paged.length, 20);
  assert.deepEqual(paged.reverse(), await alerts());

  for (const query of ['limit=1001', 'limit=x', 'state=open', 'before=yesterday', 'since=1']) {
    const { status, body } = await owner.request('GET', `/sites/${site.id}/alerts?${query}`);
    assert.deepEqual([status, Object.keys(body.error.fields)], [422, [query.split('=')[0]]]);
  }
});

test('a bad rule is refused with its field, and so is one rule too many', async (t) => {
  const { owner, site, rules } = await watchedSite(t, Array(MAX_RULES_PER_SITE).fill(LOW));
  const edit = await owner.request('PUT', `/rules/${rules[0].id}`, { value: 101 });
  assert.deepEqual(edit.body.error.fields, { value: 'Threshold must be from 0 to 100%' });
  const extra = await owner.request('POST', `/sites/${site.id}/rules`, LOW);
  assert.match(extra.body.error.message, /at most 50 rules/);
});
