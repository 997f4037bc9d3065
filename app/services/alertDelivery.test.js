import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { HOUR_MS } from '@solar-monitor/domain/timing.js';
import { setAppState } from '../testing/appState';
import { FakeSocket } from '../testing/FakeSocket';
import { anAlert, aUser } from '../testing/fixtures';
import { NEVER_ANSWERS, refusal } from '../testing/memoryServer';
import { pushChannel } from '../testing/recordingPushChannel';
import { settle } from '../testing/renderScreen';
import { restartApp, startServices } from '../testing/startServices';
import { setUpBackgroundCheck } from './backgroundCheck';
import { readPushPermission } from './pushPermission';
import { endSession } from './session';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: async () => 2,
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const event = (name, fields) => ({ type: 'alert', event: name, alert: anAlert(fields) });
const raised = (fields) => event('raised', fields);
const shownIds = () => pushChannel.shown.map(({ id }) => id);
const reconnect = () => settle(() => FakeSocket.newest.closeFromServer(), 1500);
const many = (count) =>
  Array.from({ length: count }, (_, n) => anAlert({ id: `alert-${n}`, siteId: `site-${n % 2}` }));

test('an alert notifies once, through repeats, reconnects, resumes and restarts', async () => {
  const { server, emit, push } = await startServices();
  server.routes['GET /alerts'] = [anAlert()];
  await emit(raised());
  expect(push.shown).toEqual([
    {
      id: 'alert-1',
      severity: 'critical',
      title: 'Critical: Low battery charge',
      body: 'Ridge Farm: Battery 1 charge is 19%, below 20%',
      target: { siteId: 'site-1', alertId: 'alert-1' },
    },
  ]);
  await emit(raised());
  await reconnect();
  await settle(() => setAppState('active'));
  await restartApp();
  expect(push.shown).toHaveLength(1);
});

test.each([
  ['reconnect', reconnect],
  ['resume', () => settle(() => setAppState('active'))],
  ['restart', restartApp],
])('a missed alert notifies on %s, and says when it was raised', async (_when, comeBack) => {
  const { server, push } = await startServices();
  const raisedAt = new Date(Date.now() - HOUR_MS).toISOString();
  server.routes['GET /alerts'] = [anAlert({ raisedAt })];
  await comeBack();
  expect(push.shown).toMatchObject([{ body: expect.stringMatching(/\(raised .*\d\d:\d\d\)$/) }]);
});

test('a catch-up that fails is tried again', async () => {
  const { server } = await startServices({ 'GET /alerts': refusal(503, 'Starting') });
  server.routes['GET /alerts'] = [anAlert()];
  await settle(null, 6000);
  expect(shownIds()).toEqual(['alert-1']);
});

test('held, acknowledged and merely updated alerts do not notify', async () => {
  const { emit } = await startServices();
  await emit(
    raised({ id: 'held', notifiedAt: null }),
    event('updated', { id: 'updated' }),
    raised({ id: 'handled' }),
    event('acknowledged', { id: 'handled', state: 'acknowledged' }),
  );
  expect(shownIds()).toEqual([]);
  await emit(raised({ id: 'held' }));
  expect(shownIds()).toEqual(['held']);
});

test('a backlog of 1,200 is fetched to its end and becomes one summary', async () => {
  const alerts = many(1200);
  const { push } = await startServices({
    'GET /alerts': ({ params }) => (params.before ? alerts.slice(1000) : alerts.slice(0, 1000)),
  });
  expect(push.shown).toMatchObject([{ title: '1,200 alerts at 2 sites, 1,200 critical' }]);
  await restartApp();
  expect(push.shown).toHaveLength(1);
});

test('a burst that trickles in grows one summary, and a later alert stands alone', async () => {
  const { emit, push } = await startServices();
  const alerts = many(12);
  await emit(...alerts.slice(0, 5).map(raised));
  for (const alert of alerts.slice(5)) await emit(raised(alert));
  await settle(null, 3000);
  expect(new Set(shownIds())).toEqual(new Set(['summary-alert-0']));
  expect(push.shown.at(-1).title).toMatch(/^12 alerts/);

  await emit({ type: 'heartbeat' });
  await settle(null, 10_000);
  await emit(raised({ id: 'later' }));
  expect(shownIds().at(-1)).toBe('later');
});

test.each([
  [{ notifyWarning: false }, 'critical'],
  [{ notifyCritical: false }, 'warning'],
])('with %j only the %s alert notifies', async (toggles, severity) => {
  const { emit } = await startServices({ 'GET /me': aUser(toggles) });
  await emit(...['critical', 'warning'].map((each) => raised({ id: each, severity: each })));
  expect(shownIds()).toEqual([severity]);
});

test('toggles that cannot be read hold no alert back', async () => {
  const { emit } = await startServices({ 'GET /me': NEVER_ANSWERS });
  await emit(raised());
  await settle(null, 1000);
  expect(shownIds()).toEqual(['alert-1']);
});

test('with permission denied nothing shows, and what is still open shows once allowed', async () => {
  pushChannel.permission = 'denied';
  await startServices({ 'GET /alerts': [anAlert()] });
  expect(shownIds()).toEqual([]);
  pushChannel.permission = 'granted';
  await settle(readPushPermission);
  expect(shownIds()).toEqual(['alert-1']);
});

test('a notification that fails to show is tried again at the next catch-up', async () => {
  jest.spyOn(pushChannel, 'show').mockRejectedValueOnce(new Error('Busy'));
  await startServices({ 'GET /alerts': [anAlert()] });
  await reconnect();
  expect(shownIds()).toEqual(['alert-1']);
});

describe('the background task', () => {
  beforeAll(setUpBackgroundCheck);
  const runTask = () => TaskManager.defineTask.mock.calls[0][1]();

  test('is scheduled only while signed in', async () => {
    await startServices();
    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith('check-for-alerts', {
      minimumInterval: 15,
    });
    BackgroundTask.unregisterTaskAsync.mockClear();
    await settle(endSession);
    expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalled();
  });

  test('notifies with no screen and no socket, and the app does not repeat it', async () => {
    const { server } = await startServices();
    server.routes['GET /alerts'] = [anAlert()];
    await restartApp(runTask);
    expect(shownIds()).toEqual(['alert-1']);
    expect(server.callsTo('GET /alerts').at(-1).authorization).toBe('Bearer session-token');
    await restartApp();
    expect(shownIds()).toEqual(['alert-1']);
  });

  test('says so if the session has ended', async () => {
    const { server } = await startServices();
    setAppState('background');
    server.routes['GET /me'] = refusal(401, 'No session');
    await restartApp(runTask);
    expect(shownIds()).toEqual(['signed-out']);
  });
});
