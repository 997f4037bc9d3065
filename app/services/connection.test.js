import { HOUR_MS } from '@solar-monitor/domain/timing.js';
import { api } from '../api/client';
import { setAppState } from '../testing/appState';
import { FakeSocket } from '../testing/FakeSocket';
import { aReading, aSite, anAlert } from '../testing/fixtures';
import { refusal, TIMED_OUT } from '../testing/memoryServer';
import { settle } from '../testing/renderScreen';
import { startServices } from '../testing/startServices';
import { connection } from './connection';
import { askUser, openQuestion } from './questions';
import { readingStore } from './readings';
import { queryClient } from './resources';
import { session, signOut } from './session';
import { sitesQuery } from './sites';

const shown = () => readingStore('site-1').get();
const wait = (ms) => settle(null, ms);
const heartbeat = (aheadMs = 0) => ({
  type: 'heartbeat',
  serverTime: new Date(Date.now() + aheadMs).toISOString(),
});

test('the token goes in the first message, never in the address', async () => {
  await startServices();
  expect(FakeSocket.newest.url).toBe('ws://server.test/live');
  expect(FakeSocket.newest.sent).toEqual([{ type: 'auth', token: 'session-token' }]);
});

test('reconnects after 1, 2, 4 and at most 30 s, and starts over once connected', async () => {
  const { goOffline } = await startServices();
  await goOffline();
  for (const seconds of [1, 2, 4, 8, 16, 30, 30]) {
    const attempts = FakeSocket.all.length;
    await wait(seconds * 1000 - 1);
    expect(FakeSocket.all).toHaveLength(attempts);
    await wait(1);
    expect(FakeSocket.all).toHaveLength(attempts + 1);
  }
  FakeSocket.reachable = true;
  await wait(30_000);
  await settle(() => FakeSocket.newest.closeFromServer(), 1000);
  expect(connection.get().state).toBe('live');
});

test('15 s with no message is offline', async () => {
  await startServices();
  FakeSocket.reachable = false;
  await wait(14_000);
  expect(connection.get().state).toBe('live');
  await wait(1000);
  expect(connection.get().state).toBe('offline');
  expect(shown().live).toBe(false);
});

test('a site goes stale after 15 s while heartbeats keep the app online', async () => {
  const { emit } = await startServices();
  await emit(aReading());
  await wait(10_000);
  await emit(heartbeat());
  expect(shown().live).toBe(true);
  await wait(6000);
  expect([shown().live, connection.get().state]).toEqual([false, 'live']);
});

test.each([HOUR_MS, -HOUR_MS])('a phone clock that is %d ms out changes nothing', async (ms) => {
  const { emit } = await startServices({ 'GET /sites': [aSite({ latest: null })] });
  await emit(heartbeat(ms), aReading({ receivedAt: new Date(Date.now() + ms).toISOString() }));
  expect(shown().live).toBe(true);
  await wait(10_000);
  await emit(heartbeat(ms));
  await wait(6000);
  expect(shown().live).toBe(false);
});

test('a fetched reading is live only if it is new, and never replaces a newer one', async () => {
  const old = aReading({ socPct: 80, receivedAt: new Date(Date.now() - 60_000).toISOString() });
  const { emit } = await startServices({ 'GET /sites': [aSite({ latest: old })] });
  const fetchSites = () => settle(() => queryClient.fetchQuery({ ...sitesQuery, staleTime: 0 }));
  await fetchSites();
  expect(shown()).toMatchObject({ reading: { socPct: 80 }, live: false });
  await emit(aReading({ socPct: 60 }));
  await fetchSites();
  expect(shown()).toMatchObject({ reading: { socPct: 60 }, live: true });
});

test('a slow list of sites does not undo a status that changed on its way', async () => {
  const { emit, server } = await startServices();
  let answer;
  server.routes['GET /sites'] = () => new Promise((resolve) => (answer = resolve));
  const fetching = queryClient.fetchQuery(sitesQuery);
  await emit({ type: 'status', siteId: 'site-1', status: 'offline' });
  await settle(() => answer([aSite({ status: 'online' })]));
  expect(await fetching).toMatchObject([{ status: 'offline' }]);
});

test('2,000 readings at once are published twice, and to their own site only', async () => {
  const { emit } = await startServices();
  const [own, other] = [jest.fn(), jest.fn()];
  readingStore('site-1').subscribe(own);
  readingStore('site-2').subscribe(other);
  await emit(...Array.from({ length: 2000 }, (_, loadKw) => aReading({ loadKw })));
  expect(own).toHaveBeenCalledTimes(2);
  expect(other).not.toHaveBeenCalled();
  expect(shown().reading.loadKw).toBe(1999);
});

describe('field case 23: 12 h in the background, and the socket still says open', () => {
  async function sleep() {
    const app = await startServices();
    await app.emit(aReading());
    setAppState('background');
    jest.setSystemTime(Date.now() + 12 * HOUR_MS);
    return app;
  }

  test('is offline at once, then reconnects and fetches the missed alert', async () => {
    const { server, push } = await sleep();
    server.routes['GET /alerts'] = [anAlert()];
    setAppState('active');
    expect([connection.get().state, shown().live]).toEqual(['offline', false]);
    await settle();
    expect([connection.get().state, shown().live]).toEqual(['live', false]);
    expect(push.shown).toHaveLength(1);
  });

  test('does not believe what was queued on the old socket', async () => {
    const { emit } = await sleep();
    const queued = new Date(Date.now() - 12 * HOUR_MS).toISOString();
    await emit({ type: 'heartbeat', serverTime: queued }, aReading({ receivedAt: queued }));
    expect(shown().live).toBe(false);
  });
});

test('a reading that comes at its usual pace is published at once', async () => {
  const { emit } = await startServices();
  await emit(aReading());
  await wait(5000);
  FakeSocket.newest.emit(aReading({ socPct: 33 }));
  expect(shown().reading.socPct).toBe(33);
});

test('malformed and unknown messages are ignored', async () => {
  const { emit } = await startServices();
  FakeSocket.newest.onmessage({ data: '{oops' });
  await emit({ type: 'from-a-newer-server' }, aReading({ socPct: 33 }));
  expect(shown().reading.socPct).toBe(33);
});

test('a slow call fails after 15 s with a plain reason', async () => {
  await startServices({ 'GET /slow': TIMED_OUT });
  expect(api.defaults.timeout).toBe(15_000);
  await expect(api.get('/slow')).rejects.toThrow('The server took too long to answer.');
});

test('a 401 ends the session', async () => {
  await startServices({ 'GET /alerts': refusal(401, 'No session') });
  expect(session.get()).toEqual({ state: 'signedOut', notice: expect.stringMatching(/ended/) });
  expect(FakeSocket.newest.closed).toBe(true);
});

test('a session that ends takes its open question with it', async () => {
  await startServices();
  const answer = askUser({ title: 'Delete Ridge Farm?' });
  await settle(() => FakeSocket.newest.closeFromServer(4401));
  expect(openQuestion.get()).toBeNull();
  expect(await answer).toBe(false);
});

test('a session that ends in the background says that alerts have stopped', async () => {
  const { push } = await startServices();
  setAppState('background');
  await settle(() => FakeSocket.newest.closeFromServer(4401));
  expect(push.shown).toMatchObject([{ title: 'Alerts have stopped' }]);
});

test('signing out revokes the session, and works offline too', async () => {
  const { server, goOffline } = await startServices();
  await goOffline();
  await signOut();
  expect(server.callsTo('POST /auth/signout')[0].authorization).toBe('Bearer session-token');
  expect(session.get().state).toBe('signedOut');
});
