import { fireEvent, screen } from '@testing-library/react-native';

import { aDevice, anAlert, aRule, aSite } from '../testing/fixtures';
import { renderScreen, settle } from '../testing/renderScreen';
import { ChartsScreen } from './ChartsScreen';

const TELEMETRY = 'GET /sites/site-1/telemetry';
const HEAT = { metric: 'tempC', comparator: 'above' };

const answering =
  (values) =>
  ({ params }) => ({ points: [{ ts: params.from, ...values }] });

function open(routes) {
  jest.useFakeTimers({ now: new Date('2026-07-14T03:00:00Z') });
  return renderScreen(ChartsScreen, {
    params: { siteId: 'site-1' },
    routes: {
      'GET /sites': [aSite({ timezone: 'Australia/Adelaide' })],
      [TELEMETRY]: answering({ socPct: 50, tempC: 30, pvKw: 2, genKw: null }),
      ...routes,
    },
  });
}

const choose = (name) => settle(() => fireEvent.press(screen.getByRole('radio', { name })));

test('each preset asks for the site’s own days, at its granularity', async () => {
  const { server } = await open();
  await choose('7 days');
  await choose('30 days');
  const to = '2026-07-14T14:30:00.000Z';
  expect(server.callsTo(TELEMETRY).map(({ params }) => params)).toEqual([
    { from: '2026-07-13T14:30:00.000Z', to, granularity: '5min' },
    { from: '2026-07-07T14:30:00.000Z', to, granularity: 'hour' },
    { from: '2026-06-14T14:30:00.000Z', to, granularity: 'hour' },
  ]);
});

test('the temperature chart has only the batteries’ enabled thresholds and their alerts', async () => {
  await open({
    'GET /sites/site-1/devices': [aDevice(), aDevice({ id: 'inverter', kind: 'inverter' })],
    'GET /sites/site-1/rules': [
      aRule({ ...HEAT, value: 45, deviceKind: 'battery' }),
      aRule({ ...HEAT, value: 55, enabled: false }),
      aRule({ ...HEAT, value: 80, deviceKind: 'inverter' }),
    ],
    'GET /sites/site-1/alerts': [anAlert(HEAT), anAlert({ ...HEAT, deviceId: 'inverter' })],
  });
  const summary = 'Battery temperature. Temperature 30 °C. Threshold at 45 °C. 1 alert.';
  expect(await screen.findByLabelText(summary)).toBeTruthy();
});

test('a range without readings says so', async () => {
  await open({ [TELEMETRY]: answering({ socPct: null }) });
  expect(await screen.findByText('No readings in this range')).toBeTruthy();
});

test('offline, a chart that was opened stays readable, and is dated', async () => {
  const { goOffline } = await open();
  await screen.findByText('Battery charge');
  await goOffline();
  await settle(null, 150_000);
  expect(screen.getByLabelText(/^Battery charge. Charge 50%/)).toBeTruthy();
  expect(screen.getByText(/as of 12:30$/)).toBeTruthy();
});
