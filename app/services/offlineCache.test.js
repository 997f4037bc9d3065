import AsyncStorage from '@react-native-async-storage/async-storage';
import { setAppState } from '../testing/appState';
import { aDevice, anAlert, aReading, aSite } from '../testing/fixtures';
import { settle } from '../testing/renderScreen';
import { restartApp, startServices } from '../testing/startServices';
import { MAX_STORED_CHARS } from './offlineCache';
import { readingStore } from './readings';
import { queryClient, resourceQuery } from './resources';
import { session, signOut } from './session';
import { sitesQuery } from './sites';

const fetchAndSave = (query) => settle(() => queryClient.fetchQuery(query), 1100);
const stored = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

test('a cold start with no server has the sites and their last readings, not live', async () => {
  const { emit, goOffline } = await startServices();
  await fetchAndSave(sitesQuery);
  await emit(aReading({ socPct: 41 }));
  await settle(() => setAppState('background'));
  await goOffline();
  await restartApp();
  expect(queryClient.getQueryData(['/sites'])).toMatchObject([{ name: 'Ridge Farm' }]);
  expect(readingStore('site-1').get()).toMatchObject({ reading: { socPct: 41 }, live: false });
});

test('saves the newest readings every 30 s, in case the app is ended in front', async () => {
  const { emit, goOffline } = await startServices();
  await fetchAndSave(sitesQuery);
  await emit(aReading({ socPct: 41 }));
  await goOffline();
  await settle(null, 30_000);
  await restartApp();
  expect(readingStore('site-1').get().reading.socPct).toBe(41);
});

test('stays within its bound, keeping the sites and the newest of the rest', async () => {
  const { goOffline } = await startServices({ 'GET /report': 'x'.repeat(100_000) });
  await fetchAndSave(sitesQuery);
  for (let day = 1; day <= 12; day++) await fetchAndSave(resourceQuery('/report', { day }));
  for (const [, text] of await stored()) expect(text.length).toBeLessThanOrEqual(MAX_STORED_CHARS);

  await goOffline();
  await restartApp();
  expect(queryClient.getQueryData(['/sites'])).toHaveLength(1);
  expect(queryClient.getQueryData(['/report', { day: 12 }])).toBeDefined();
  expect(queryClient.getQueryData(['/report', { day: 1 }])).toBeUndefined();
});

test('keeps 2,000 sites with their readings, and 1,000 open alerts beside them', async () => {
  const ids = Array.from({ length: 2000 }, (_, n) => String(n).padStart(36, '0'));
  const devices = Array(8).fill({ id: ids[0], socPct: 54, tempC: 24.5, batteryKw: 1.2 });
  const { goOffline } = await startServices({
    'GET /sites': ids.map((id) => aSite({ id, latest: aReading({ siteId: id, devices }) })),
    'GET /alerts': ({ params }) =>
      params.before ? [] : ids.slice(1000).map((id) => anAlert({ id })),
  });
  await fetchAndSave(sitesQuery);
  await goOffline();
  await restartApp();
  expect(queryClient.getQueryData(['/sites'])).toHaveLength(2000);
  expect(queryClient.getQueryData(['/alerts'])).toHaveLength(1000);
  expect(readingStore(ids.at(-1)).get().reading.socPct).toBe(54);
});

test('a reading keeps its devices if the site was opened, and else regains them online', async () => {
  const devices = [{ id: 'device-1', socPct: 54 }];
  const ids = ['opened', 'unopened'];
  await startServices({
    'GET /sites': ids.map((id) => aSite({ id, latest: aReading({ siteId: id, devices }) })),
    'GET /sites/opened/devices': [aDevice()],
  });
  await fetchAndSave(sitesQuery);
  await fetchAndSave(resourceQuery('/sites/opened/devices'));
  await restartApp();
  const devicesKept = () => ids.map((id) => readingStore(id).get().reading.devices);
  expect(devicesKept()).toEqual([devices, []]);
  await fetchAndSave(sitesQuery);
  expect(devicesKept()).toEqual([devices, devices]);
});

test('signing out wipes it, even with a save pending', async () => {
  await startServices();
  await fetchAndSave(sitesQuery);
  await settle(() => queryClient.fetchQuery(resourceQuery('/me')), 0);
  await settle(signOut, 60_000);
  expect(await stored()).toEqual([]);
});

test.each(['{broken', '{"not":"a list"}', '[null]'])('starts with %s in storage', async (text) => {
  await startServices();
  for (const name of ['queries', 'sites'])
    await AsyncStorage.setItem(`solar-monitor.${name}.v1`, text);
  await restartApp();
  expect(session.get().state).toBe('signedIn');
});
