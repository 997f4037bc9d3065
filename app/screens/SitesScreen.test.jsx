import { fireEvent, screen } from '@testing-library/react-native';
import * as formatNumber from '../helpers/formatNumber';
import { anAlert, aReading, aSite } from '../testing/fixtures';
import { press } from '../testing/interact';
import { TIMED_OUT } from '../testing/memoryServer';
import { pushChannel } from '../testing/recordingPushChannel';
import { renderScreen } from '../testing/renderScreen';
import { SitesScreen } from './SitesScreen';

const showSites = (sites, routes) =>
  renderScreen(SitesScreen, { routes: { 'GET /sites': sites, ...routes } });
const named = (...names) => names.map((name) => aSite({ id: name, name }));
const namesShown = () => screen.getAllByText(/^Farm /).map(({ props }) => props.children);

beforeEach(() => jest.useFakeTimers());

test('with no sites, it says so and offers Add site', async () => {
  const { navigation } = await showSites([]);
  screen.getByText('No sites yet');
  await press('Add site');
  expect(navigation.getCurrentRoute().name).toBe('AddSite');
});

test('a card follows its readings, and an unknown value is never 0', async () => {
  const { emit, navigation } = await showSites([aSite()]);
  screen.getByText('Online');
  await emit(aReading({ pvKw: -0.12, loadKw: null, socPct: 19.6, partial: true }));
  screen.getByLabelText('PV 0.0 kW');
  screen.getByLabelText('Load unknown');
  screen.getByLabelText('Battery 19.6%');
  screen.getByText(/Partial totals/);
  fireEvent.press(screen.getByText('Ridge Farm'));
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Site',
    params: { siteId: 'site-1' },
  });
});

test('a reading re-renders only its own card', async () => {
  const { emit } = await showSites(named('Farm A', 'Farm B', 'Farm C'));
  const charge = jest.spyOn(formatNumber, 'readingParts');
  await emit(aReading({ siteId: 'Farm B', socPct: 77 }));
  expect(charge.mock.calls).toEqual([['socPct', 77]]);
  charge.mockRestore();
});

test('sites in alarm come first, the critical before the rest, then those offline', async () => {
  const { emit } = await showSites(named('Farm A', 'Farm C', 'Farm D', 'Farm E'));
  const alert = (siteId, fields) => ({
    type: 'alert',
    event: 'raised',
    alert: anAlert({ id: siteId, siteId, ...fields }),
  });
  await emit(alert('Farm D', { severity: 'warning' }), alert('Farm E'), {
    type: 'status',
    siteId: 'Farm C',
    status: 'offline',
  });
  expect(namesShown()).toEqual(['Farm E', 'Farm D', 'Farm C', 'Farm A']);
  screen.getByText('4 sites · 2 need attention · 1 offline');
  expect(screen.getAllByLabelText('1 unread')).toHaveLength(2);

  await emit({ ...alert('Farm E', { state: 'cleared' }), event: 'cleared' });
  screen.getByText('4 sites · 1 needs attention · 1 offline');
});

test('offline, readings are dated, the status is unknown and Add site is disabled', async () => {
  const { goOffline } = await showSites([aSite({ status: 'offline' })]);
  await goOffline();
  screen.getByText('1 site');
  expect(screen.getAllByText(/^Last updated/)).toHaveLength(2);
  screen.getByText('Unknown');
  expect(screen.getByRole('button', { name: 'Add site' })).toBeDisabled();
});

test('many sites can be searched, whatever the case or accents', async () => {
  await showSites(named(...[1, 2, 3, 4, 5, 6, 7].map((n) => `Farm ${n}`), 'Farm Côte'));
  fireEvent.changeText(screen.getByLabelText('Search sites'), 'COTE');
  expect(namesShown()).toEqual(['Farm Côte']);
  fireEvent.changeText(screen.getByLabelText('Search sites'), 'nowhere');
  screen.getByText('No site matches');
});

test('a call that times out offers Retry', async () => {
  const { server } = await showSites(TIMED_OUT);
  screen.getByText('The server took too long to answer.');
  server.routes['GET /sites'] = [aSite()];
  await press('Retry');
  screen.getByText('Ridge Farm');
});

test('offers notifications until the question is answered', async () => {
  pushChannel.permission = 'undetermined';
  await showSites([aSite()]);
  pushChannel.permission = 'denied';
  await press('Turn on');
  expect(screen.queryByText(/Get told/)).toBeNull();
});
