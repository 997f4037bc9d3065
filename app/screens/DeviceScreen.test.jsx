import { fireEvent, screen } from '@testing-library/react-native';

import { aPush } from '../testing/controls';
import { aDevice, aReading, aSite } from '../testing/fixtures';
import { button, press } from '../testing/interact';
import { renderScreen } from '../testing/renderScreen';
import { colors } from '../theme';
import { DeviceScreen } from './DeviceScreen';

const DEVICES = 'GET /sites/site-1/devices';
const NEWEST_STOP = 'GET /devices/device-1/estop';
const STOP = 'POST /devices/device-1/estop';
const OFFLINE = { online: false, lastSeen: '2026-03-01T09:30:00Z' };

const open = (device, routes) =>
  renderScreen(DeviceScreen, {
    params: { siteId: 'site-1', deviceId: 'device-1' },
    routes: { [DEVICES]: [aDevice(device)], [NEWEST_STOP]: { push: null }, ...routes },
  });

beforeEach(() => jest.useFakeTimers());

test('a device shows what it is, and follows its readings', async () => {
  const { emit } = await open();
  for (const fact of ['Battery', 'Pack 10', 'B1', '1.2', 'Online', '54%', '24.5 °C', '1.2 kW']) {
    expect(screen.getByText(fact)).toBeTruthy();
  }
  await emit(
    aReading({ devices: [{ id: 'device-1', socPct: 53, batteryKw: -2, voltageV: 51.2 }] }),
  );
  for (const fact of ['53%', 'Discharging', '51.2 V', '–']) await screen.findByText(fact);
});

test('Acceptance check 8: an offline device is dimmed, dated and cannot be stopped', async () => {
  await open(OFFLINE);
  expect(button('Emergency stop')).toBeDisabled();
  expect(screen.getByText('Device not connected')).toBeTruthy();
  expect(screen.getByText('Telemetry as of 1 Mar 2026, 09:30')).toBeTruthy();
  expect(screen.getByText('54%')).toHaveStyle({ color: colors.dim });
});

test('cut off from the server, the app does not claim that the device is offline', async () => {
  const { goOffline } = await open();
  await goOffline();
  expect(screen.getByText('Unknown')).toBeTruthy();
  expect(screen.queryByText('Retire device')).toBeNull();
});

test('a stop needs the word STOP, and then shows how it stands', async () => {
  const push = aPush({ kind: 'estop', deviceId: 'device-1' });
  const { server, emit } = await open({}, { [STOP]: push });
  await press('Emergency stop');
  fireEvent.changeText(screen.getByLabelText('Type STOP to confirm'), 'STOPP');
  expect(button('Stop device')).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('Type STOP to confirm'), 'STOP');
  server.routes[NEWEST_STOP] = { push };
  await press('Stop device');
  expect(server.callsTo(STOP)).toHaveLength(1);
  await screen.findByText('Pending');

  const timedOut = { ...push, state: 'timeout' };
  server.routes[NEWEST_STOP] = { push: timedOut };
  server.routes[DEVICES] = [aDevice({ stopState: 'failed' })];
  await emit({ type: 'push', push: timedOut });
  await screen.findByText(/may still be running/);
  await press('Retry');
  expect(button('Stop device')).toBeDisabled();
});

test('retiring an offline device asks first, and then leaves the screen', async () => {
  const { server, navigation } = await open(OFFLINE, { 'DELETE /devices/device-1': null });
  await press('Retire device');
  server.routes[DEVICES] = [];
  await press('Retire');
  expect(navigation.getCurrentRoute().name).toBe('Sites');
});

test('a viewer can share, but neither stop nor retire', async () => {
  await open(OFFLINE, { 'GET /sites': [aSite({ role: 'viewer' })] });
  expect(screen.getAllByRole('button')).toEqual([button('Back'), button('Share')]);
});
