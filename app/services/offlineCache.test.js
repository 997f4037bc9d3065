import AsyncStorage from '@react-native-async-storage/async-storage';
import { setAppState } from '../testing/appState';
import { aReading } from '../testing/fixtures';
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

test('signing out wipes it, even with a save pending', async () => {
  await startServices();
  await fetchAndSave(sitesQuery);
  await settle(() => queryClient.fetchQuery(resourceQuery('/me')), 0);
  await settle(signOut, 60_000);
  expect(await stored()).toEqual([]);
});

test.each(['{broken', '{"not":"a list"}', '[null]'])('starts with %s in storage', async (text) => {
  await startServices();
  await AsyncStorage.setItem('solar-monitor.queries.v1', text);
  await restartApp();
  expect(session.get().state).toBe('signedIn');
});
