import { fireEvent, screen } from '@testing-library/react-native';

import { PAGE_SIZE } from '../hooks/useAlertList';
import { anAlert, aSite } from '../testing/fixtures';
import { NEVER_ANSWERS, refusal, TIMED_OUT } from '../testing/memoryServer';
import { press } from '../testing/interact';
import { renderScreen, settle } from '../testing/renderScreen';
import { AlertsScreen } from './AlertsScreen';

const HISTORY = 'GET /sites/site-1/alerts';

const show = (routes) => renderScreen(AlertsScreen, { params: { siteId: 'site-1' }, routes });
async function showAll() {
  await press('All', 'radio');
  await settle();
}
const acknowledgeButton = () => screen.queryByRole('button', { name: /^Acknowledge:/ });
const listed = () => screen.getByTestId('alert-list').props.data;
const reachEnd = () => settle(() => fireEvent(screen.getByTestId('alert-list'), 'endReached'));

const past = Array.from({ length: 2.5 * PAGE_SIZE }, (_, index) => {
  const raisedAt = new Date(Date.UTC(2026, 5, 1) - index * 60_000).toISOString();
  return anAlert({ id: `old-${index}`, state: 'cleared', raisedAt, clearedAt: raisedAt });
});

function pageOfPast({ params: { before, limit } }) {
  const start = past.findIndex(({ id }) => id === before) + 1;
  return past.slice(start, start + limit);
}

beforeEach(() => jest.useFakeTimers());

test('this site’s alerts come and go as they are raised and cleared', async () => {
  const { emit } = await show({ 'GET /alerts': [anAlert({ id: 'other', siteId: 'site-2' })] });
  expect(screen.getByText('No active alerts')).toBeOnTheScreen();
  await emit({ type: 'alert', event: 'raised', alert: anAlert() });
  expect(screen.getByText('Low battery charge')).toBeOnTheScreen();
  await emit({ type: 'alert', event: 'cleared', alert: anAlert({ state: 'cleared' }) });
  expect(screen.getByText('No active alerts')).toBeOnTheScreen();
});

test('an empty list is not called good news without live readings', async () => {
  await show({ 'GET /sites': [aSite({ latest: null })] });
  expect(screen.getByText(/No live readings are arriving/)).toBeOnTheScreen();
});

test('a failure to load is never shown as no alerts', async () => {
  const { server } = await show({ 'GET /alerts': TIMED_OUT });
  expect(screen.getByText('The server took too long to answer.')).toBeOnTheScreen();
  server.routes['GET /alerts'] = NEVER_ANSWERS;
  await press('Retry');
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('No active alerts')).toBeNull();
});

test('a failed Acknowledge says why, and a successful one keeps the alert listed', async () => {
  const { server } = await show({
    'GET /alerts': [anAlert()],
    'POST /alerts/alert-1/ack': refusal(500, 'Something broke'),
  });
  await press(/^Acknowledge:/);
  expect(screen.getByText('Something broke')).toBeOnTheScreen();
  server.routes['POST /alerts/alert-1/ack'] = anAlert({ state: 'acknowledged' });
  await press(/^Acknowledge:/);
  expect(screen.getByText(/^Acknowledged, open/)).toBeOnTheScreen();
  expect(acknowledgeButton()).toBeNull();
});

test('Acknowledge is disabled offline', async () => {
  const { goOffline } = await show({ 'GET /alerts': [anAlert()] });
  await goOffline();
  expect(acknowledgeButton()).toBeDisabled();
});

test('a viewer has no Acknowledge, but can open an alert and the thresholds', async () => {
  const { navigation } = await show({
    'GET /sites': [aSite({ role: 'viewer' })],
    'GET /alerts': [anAlert()],
  });
  expect(acknowledgeButton()).toBeNull();
  await press(/^Low battery charge/);
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Alert',
    params: { siteId: 'site-1', alertId: 'alert-1' },
  });
  await settle(() => navigation.goBack());
  await press('Thresholds');
  expect(navigation.getCurrentRoute().name).toBe('Thresholds');
});

test('All pages to the end, and takes a live alert without fetching again', async () => {
  const { server, emit } = await show({ [HISTORY]: pageOfPast });
  await showAll();
  for (let page = 0; page < 3; page++) await reachEnd();
  await emit({ type: 'alert', event: 'raised', alert: anAlert() });
  expect(listed().map(({ id }) => id)).toEqual(['alert-1', ...past.map(({ id }) => id)]);
  expect(server.callsTo(HISTORY)).toHaveLength(3);
});

test('a page that fails keeps the earlier ones, and can be retried', async () => {
  const { server } = await show({ [HISTORY]: pageOfPast });
  await showAll();
  server.routes[HISTORY] = TIMED_OUT;
  await reachEnd();
  expect(listed()).toHaveLength(PAGE_SIZE);
  server.routes[HISTORY] = pageOfPast;
  await press('Retry');
  expect(listed()).toHaveLength(2 * PAGE_SIZE);
});

test('coming back to All fetches one page, and shows what was missed', async () => {
  const { server } = await show({ [HISTORY]: pageOfPast });
  await showAll();
  await reachEnd();
  await press('Active', 'radio');
  server.routes[HISTORY] = () => [anAlert(), ...past.slice(0, PAGE_SIZE - 1)];
  await showAll();
  expect(listed()[0].id).toBe('alert-1');
  expect(server.callsTo(HISTORY)).toHaveLength(3);
});

test('a reconnect deep in All keeps its place, and fetches only what can have changed', async () => {
  const { server, emit } = await show({ [HISTORY]: pageOfPast });
  await showAll();
  await reachEnd();
  server.routes[HISTORY] = () => [anAlert(), ...past.slice(0, PAGE_SIZE - 1)];
  await emit({ type: 'ready', serverTime: new Date().toISOString() });
  expect(listed()).toEqual([
    expect.objectContaining({ id: 'alert-1' }),
    ...past.slice(0, 2 * PAGE_SIZE - 1),
  ]);
  expect(server.callsTo(HISTORY)).toHaveLength(3);
});

test('a backlog that changes the past has every page fetched again', async () => {
  const { server, emit } = await show({ [HISTORY]: pageOfPast });
  await showAll();
  await reachEnd();
  await emit({ type: 'changed', siteId: 'site-1', what: 'alerts' });
  expect(server.callsTo(HISTORY)).toHaveLength(4);
});

test('a cleared alert says how far the reading went, and not what it "is"', async () => {
  await show({ [HISTORY]: [{ ...past[0], worstValue: 9.5 }] });
  await showAll();
  expect(screen.getByText('Battery 1 charge below 20% · lowest 9.5%')).toBeOnTheScreen();
});
