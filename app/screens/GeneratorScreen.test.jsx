import { screen } from '@testing-library/react-native';

import { aPush } from '../testing/controls';
import { aSite } from '../testing/fixtures';
import { UNREACHABLE } from '../testing/memoryServer';
import { button, press, type } from '../testing/interact';
import { renderScreen } from '../testing/renderScreen';
import { GeneratorScreen } from './GeneratorScreen';

const GET = 'GET /sites/site-1/generator';
const PUT = 'PUT /sites/site-1/generator';
const STRATEGY = { enabled: true, startSocPct: 30, stopSocPct: 80, ratedKw: 8, maxOutputPct: 75 };

const applied = (fields) => ({
  ...STRATEGY,
  appliedAt: '2027-01-06T10:00:00Z',
  push: null,
  ...fields,
});

const open = (routes) =>
  renderScreen(GeneratorScreen, {
    params: { siteId: 'site-1' },
    routes: { [GET]: applied(), ...routes },
  });

beforeEach(() => jest.useFakeTimers());

test('Acceptance check 6: start 30 and stop 35 is refused before anything is sent', async () => {
  const { server } = await open();
  await type('Stop SOC', '35');
  await press('Save');
  await screen.findByText('Stop SOC must be at least 40%');
  expect(server.callsTo(PUT)).toEqual([]);
});

test('Field case 25: the old value shows from the save until the gateway confirms', async () => {
  const push = aPush({ kind: 'generator' });
  const { server, emit } = await open({ [PUT]: push });
  await type('Stop SOC', '60');
  server.routes[GET] = applied({ push });
  await press('Save');
  expect(server.callsTo(PUT)[0].body).toEqual({ ...STRATEGY, stopSocPct: 60 });
  await screen.findByDisplayValue('80');

  const failed = { ...push, state: 'failed', error: 'Manual mode' };
  server.routes[GET] = applied({ push: failed });
  await emit({ type: 'push', push: failed });
  await screen.findByText(/^Manual mode\./);
  expect(screen.getByDisplayValue('80')).toBeTruthy();
  expect(button('Retry')).toBeEnabled();
});

test("someone else's save updates the fields that were not touched", async () => {
  const { server, emit } = await open();
  await type('Stop SOC', '60');
  const push = aPush({ kind: 'generator', state: 'applied' });
  server.routes[GET] = applied({ push, ratedKw: 12 });
  await emit({ type: 'push', push });
  await screen.findByDisplayValue('12');
  expect(screen.getByDisplayValue('60')).toBeTruthy();
});

test('a save that cannot reach the server keeps what was typed', async () => {
  await open({ [PUT]: UNREACHABLE });
  await type('Stop SOC', '60');
  await press('Save');
  expect(screen.getByDisplayValue('60')).toBeTruthy();
  expect(screen.getByText(/reach/)).toBeTruthy();
});

test('Save is off while offline', async () => {
  const { goOffline } = await open();
  expect(button('Save')).toBeEnabled();
  await goOffline();
  expect(button('Save')).toBeDisabled();
});

test('a viewer reads the strategy and has no form', async () => {
  await open({ 'GET /sites': [aSite({ role: 'viewer' })] });
  expect(screen.getByText('80%')).toBeTruthy();
  expect(screen.queryByText('Save')).toBeNull();
});
