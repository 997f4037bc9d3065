import { screen } from '@testing-library/react-native';

import { curveOf, layOutCharts } from '../testing/charts';
import { aDevice, anAlert, aReading, aRule, aSite } from '../testing/fixtures';
import { press } from '../testing/interact';
import { refusal } from '../testing/memoryServer';
import { renderScreen } from '../testing/renderScreen';
import { AlertScreen } from './AlertScreen';

const ACK = 'POST /alerts/alert-1/ack';
const NO_RULE = { source: 'device_alarm', ruleId: null, metric: null, comparator: null };

async function open(fields, routes) {
  const app = await renderScreen(AlertScreen, {
    params: { siteId: 'site-1', alertId: 'alert-1' },
    routes: {
      'GET /alerts/alert-1': anAlert({ value: 19.6, worstValue: 17, ...fields }),
      'GET /sites/site-1/devices': [aDevice({ latest: { socPct: 19 } })],
      'GET /sites/site-1/rules': [aRule()],
      'GET /sites/site-1/readings': curveOf([60, 40, 19]),
      ...routes,
    },
  });
  await screen.findByText('Timeline');
  return app;
}

const reading = (values) => aReading({ devices: [{ id: 'device-1', ...values }] });

beforeEach(() => jest.useFakeTimers());

test('shows the figures, the crossing and the clear band, and leads to the rule', async () => {
  const { navigation } = await open();
  for (const figure of ['Now 19%', 'Lowest 17%', 'Clears at 22%']) {
    expect(await screen.findByLabelText(figure)).toBeTruthy();
  }
  await screen.findByRole('img');
  layOutCharts();
  expect(screen.getByTestId('clear-band')).toBeTruthy();
  expect(screen.getAllByTestId('alert-mark')).toHaveLength(1);

  await press('Edit threshold');
  expect(navigation.getCurrentRoute().params).toEqual({ siteId: 'site-1', ruleId: 'rule-1' });
});

test('follows live readings, and shows an unknown one as a dash', async () => {
  const { emit } = await open();
  await screen.findByLabelText('Now 19%');
  await emit(reading({ socPct: 12 }));
  expect(screen.getByLabelText('Lowest 12%')).toBeTruthy();
  await emit(reading({}));
  expect(screen.getByLabelText('Now unknown')).toBeTruthy();
});

test('an old reading is never called "Now"', async () => {
  const lastSeen = '2020-03-04T05:06:00Z';
  const silent = aDevice({ online: false, lastSeen, latest: { socPct: 18 } });
  await open({}, { 'GET /sites/site-1/devices': [silent] });
  expect(await screen.findByLabelText('At 4 Mar 2020, 05:06 18%')).toBeTruthy();
  expect(screen.queryByText('Now')).toBeNull();
});

test('a failed acknowledgement is shown, and can be tried again', async () => {
  const { server } = await open({}, { [ACK]: refusal(500, 'The disk is full') });
  await press('Acknowledge');
  expect(await screen.findByText('The disk is full')).toBeTruthy();

  const ackAt = new Date().toISOString();
  server.routes[ACK] = anAlert({ state: 'acknowledged', ackAt, ackByName: 'Robin' });
  await press('Acknowledge');
  expect(await screen.findByText('Acknowledged by Robin')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Acknowledge' })).toBeNull();
});

test('a viewer cannot acknowledge', async () => {
  await open({}, { 'GET /sites': [aSite({ role: 'viewer' })] });
  expect(await screen.findByText('View threshold')).toBeTruthy();
  expect(screen.queryByText('Acknowledge')).toBeNull();
});

test('a device alarm gives its message and code, and leads to the device', async () => {
  await open({ ...NO_RULE, code: 'E042', summary: 'Battery 1: Cell imbalance' });
  expect(screen.getByText('Battery 1: Cell imbalance')).toBeTruthy();
  expect(screen.getByText('Code: E042')).toBeTruthy();
  expect(screen.getByText(/maker.s manual/)).toBeTruthy();
  expect(await screen.findByText('View device')).toBeTruthy();
});

test('a silent sensor’s chart shows where its readings stop', async () => {
  await open({ ...NO_RULE, code: 'SENSOR_SILENT', metric: 'socPct', threshold: null, value: null });
  expect(
    await screen.findByLabelText('Battery 1 around the alert. Charge 19% to 60%.'),
  ).toBeTruthy();
  expect(screen.getByText(/Check the sensor/)).toBeTruthy();
});
