import { screen } from '@testing-library/react-native';

import { layOutCharts } from '../testing/charts';
import { aDevice, anAlert, aRule, aSite } from '../testing/fixtures';
import { press } from '../testing/interact';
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

test('each preset asks for the site’s own days, at its granularity', async () => {
  const { server } = await open();
  await press('7 days', 'radio');
  await press('30 days', 'radio');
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

test('every alert of the range is counted, and those on one spot share a mark', async () => {
  const alerts = Array.from({ length: 2500 }, (_, index) =>
    anAlert({ id: `alert-${index}`, raisedAt: '2026-07-14T02:00:00Z' }),
  );
  function page({ params: { before, limit } }) {
    const start = alerts.findIndex(({ id }) => id === before) + 1;
    return alerts.slice(start, start + limit);
  }
  await open({ 'GET /sites/site-1/alerts': page });
  expect(await screen.findByText('2,500 alerts')).toBeTruthy();
  layOutCharts();
  expect(screen.getAllByTestId('alert-mark')).toHaveLength(1);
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
  expect(screen.getByText(/as of 12:30 site time$/)).toBeTruthy();
});
