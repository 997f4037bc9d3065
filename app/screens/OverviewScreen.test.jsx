import { fireEvent, screen, within } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { aDevice, anAlert, aReading, aRule, aSite, aUser } from '../testing/fixtures';
import { press } from '../testing/interact';
import { refusal } from '../testing/memoryServer';
import { renderScreen, settle } from '../testing/renderScreen';
import { colors } from '../theme';
import { OverviewScreen } from './OverviewScreen';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

beforeEach(() => useReducedMotion.mockReturnValue(false));

const show = (routes) =>
  renderScreen(OverviewScreen, {
    params: { siteId: 'site-1' },
    routes: {
      'GET /sites/site-1/devices': [aDevice()],
      'GET /sites/site-1/rules': [aRule(), aRule({ id: 'off', value: 35, enabled: false })],
      'GET /sites/site-1/reports': [],
      'GET /sites/site-1/time-to-go': { timeToGo: null },
      ...routes,
    },
  });

const showReading = (fields, routes) =>
  show({ 'GET /sites': [aSite({ latest: aReading(fields) })], ...routes });
const node = (source) => screen.getByTestId(`node-${source}`);
const chargeCard = () => within(screen.getByTestId('charge-card'));
const dots = () => screen.queryAllByTestId(/^dot-/, { includeHiddenElements: true });
const estimate = (timeToGo) => ({ 'GET /sites/site-1/time-to-go': { timeToGo } });

beforeEach(() => jest.useFakeTimers());

test('the diagram follows live readings, and says the same in words', async () => {
  const { emit } = await show();
  expect(node('grid')).toHaveTextContent('Grid0.5 kWExporting');
  await emit(aReading({ pvKw: 0, gridKw: 1, batteryKw: -0.4 }));
  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Power now. PV: idle. Grid: importing 1.0 kW. Load: using 1.4 kW. Generator: not reported. Battery: discharging 0.4 kW.',
  );
  expect(dots()).toHaveLength(3);
});

test('power is shown in the user’s units', async () => {
  await show({ 'GET /me': aUser({ units: 'W' }) });
  expect(node('pv')).toHaveTextContent('PV3,100 WProducing');
});

test('Field case 4: a failed read shows a dash, not 0 and not the value before', async () => {
  const point = { id: 'device-1', tempC: 24 };
  const { emit } = await showReading({ socPct: 84 });
  await emit(
    aReading({ socPct: null, partial: true, partialFields: ['socPct'], devices: [point] }),
  );
  expect(chargeCard().getByText('–')).toBeOnTheScreen();
  expect(screen.getByText('– · 24 °C')).toBeOnTheScreen();
  expect(screen.queryByText(/\b(84|0)%/)).toBeNull();
  await emit(aReading({ socPct: 84, devices: [{ ...point, socPct: 84 }] }));
  expect(chargeCard().getByText('84%')).toBeOnTheScreen();
});

test('Field case 15: a low pack shows beside the mean, and its silence marks the totals', async () => {
  const full = { id: 'device-1', socPct: 100 };
  const { emit } = await showReading(
    { socPct: 36, devices: [full, { id: 'device-2', socPct: 4 }] },
    { 'GET /sites/site-1/devices': [aDevice(), aDevice({ id: 'device-2', name: 'Battery 2' })] },
  );
  expect(chargeCard().getByText('36%')).toBeOnTheScreen();
  expect(chargeCard().getByText('Lowest pack: Battery 2 at 4%')).toBeOnTheScreen();
  await emit(
    aReading({
      socPct: 100,
      partial: true,
      partialFields: ['socPct'],
      devices: [full, { id: 'device-2' }],
    }),
  );
  expect(screen.getByText('Totals are partial')).toBeOnTheScreen();
  expect(screen.getByText('Battery 2 sent no charge.')).toBeOnTheScreen();
  expect(chargeCard().getByText('Only 1 of 2 packs')).toBeOnTheScreen();
});

test('Field case 21: standby draw is no PV flow', async () => {
  const { emit } = await show();
  expect(screen.getByTestId('arrow-pv')).toBeOnTheScreen();
  await emit(aReading({ pvKw: -0.12 }));
  expect(node('pv')).toHaveTextContent('PV0.0 kWIdle');
  expect(screen.queryByTestId(/^(arrow|dot)-pv/)).toBeNull();
});

test('an old reading is grey, dated and still, with no time to go', async () => {
  const { goOffline } = await show({
    'GET /alerts': [anAlert()],
    ...estimate({ target: 'full', socPct: 100, minutes: 375 }),
  });
  expect(await screen.findByText('Full in about 6 h 15 min')).toBeOnTheScreen();
  await goOffline();
  expect(dots()).toEqual([]);
  expect(node('pv')).toHaveTextContent('PV3.1 kWNot live');
  expect(chargeCard().getByText('54%')).toHaveStyle({ color: colors.dim });
  expect(chargeCard().getByText(/^As of .*\d\d:\d\d$/)).toBeOnTheScreen();
  expect(screen.queryByText(/in about|· now/)).toBeNull();
  expect(screen.getByText(/^Last seen/)).toBeOnTheScreen();
});

test('the ways to the controls are off while offline', async () => {
  const { goOffline } = await show();
  const row = (name) => screen.getByRole('button', { name });
  expect(row('Storage schedule')).toBeEnabled();
  await goOffline();
  expect(row('Storage schedule')).toBeDisabled();
  expect(row('Generator strategy')).toBeDisabled();
  expect(row('Documents')).toBeEnabled();
});

test('time to go is withdrawn when the battery turns round', async () => {
  const { emit } = await showReading(
    { batteryKw: -2 },
    estimate({ target: 'threshold', socPct: 20, minutes: 100 }),
  );
  expect(await screen.findByText('20% in about 1 h 40 min')).toBeOnTheScreen();
  await emit(aReading({ batteryKw: 2 }));
  expect(screen.queryByText(/in about/)).toBeNull();
});

test('only thresholds that are switched on are marked', async () => {
  await show();
  expect(await screen.findByLabelText('Charge 54%. Threshold at 20%.')).toBeOnTheScreen();
});

test('dots stop under another screen, and when motion is reduced', async () => {
  const { navigation } = await show();
  expect(dots()).toHaveLength(4);
  await press(/Battery 1/);
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Device',
    params: { siteId: 'site-1', deviceId: 'device-1' },
  });
  expect(dots()).toEqual([]);
  useReducedMotion.mockReturnValue(true);
  await settle(() => navigation.goBack());
  expect(dots()).toEqual([]);
});

test('the strip leads with the most urgent alert, and counts the rest', async () => {
  const warning = (id) => anAlert({ id, severity: 'warning', threshold: 30 });
  const { navigation } = await show({ 'GET /alerts': [warning('a'), warning('b'), anAlert()] });
  expect(screen.getByText('2 more open alerts')).toBeOnTheScreen();
  expect(screen.getByText(/^Critical since .* · now 54%$/)).toBeOnTheScreen();
  await settle(() => fireEvent.press(screen.getByText('Battery 1 charge below 20%')));
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Alert',
    params: { alertId: 'alert-1' },
  });
});

test('a viewer can go and read the schedule, offline too', async () => {
  const { goOffline, navigation } = await show({ 'GET /sites': [aSite({ role: 'viewer' })] });
  await goOffline();
  await press('Storage schedule');
  expect(navigation.getCurrentRoute().name).toBe('Schedule');
});

test('a new site waits for its gateway, then comes alive', async () => {
  const { emit } = await show({
    'GET /sites': [aSite({ latest: null, lastSeen: null, status: 'offline' })],
    'GET /sites/site-1/devices': [],
  });
  expect(screen.getByText(/Gateway GW-1 has sent no live reading yet/)).toBeOnTheScreen();
  await emit(aReading());
  expect(node('pv')).toHaveTextContent('PV3.1 kWProducing');
});

test('a failed device list leaves the diagram, and can be retried', async () => {
  const { server } = await show({ 'GET /sites/site-1/devices': refusal(500, 'Something broke') });
  expect(node('pv')).toBeOnTheScreen();
  server.routes['GET /sites/site-1/devices'] = [aDevice()];
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('Battery 1')).toBeOnTheScreen();
});
