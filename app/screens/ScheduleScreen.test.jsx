import { fireEvent, screen } from '@testing-library/react-native';

import { aPush, A_SLOT } from '../testing/controls';
import { aSite } from '../testing/fixtures';
import { refusal } from '../testing/memoryServer';
import { button, press } from '../testing/interact';
import { renderScreen, settle } from '../testing/renderScreen';
import { ScheduleScreen } from './ScheduleScreen';

const GET = 'GET /sites/site-1/schedule';
const PUT = 'PUT /sites/site-1/schedule';
const ROW = '01:00–05:00 · Mon';

const aSchedule = (fields) => ({
  slots: [{ id: 'a', ...A_SLOT }],
  maxPowerKw: 5,
  push: null,
  ...fields,
});

const open = (routes) =>
  renderScreen(ScheduleScreen, {
    params: { siteId: 'site-1' },
    routes: { [GET]: aSchedule(), [PUT]: aPush(), ...routes },
  });

async function editPower(power) {
  fireEvent.press(screen.getByText(ROW));
  await settle(() => fireEvent.changeText(screen.getByLabelText('Power'), power), 0);
}

beforeEach(() => jest.useFakeTimers());

test('the old slots stay while a save is pending, and change when it is applied', async () => {
  const { server, emit } = await open();
  await editPower('3,5');
  server.routes[GET] = aSchedule({ push: aPush() });
  await press('Save');
  expect(server.callsTo(PUT)[0].body.slots).toEqual([{ ...A_SLOT, powerKw: 3.5 }]);
  await screen.findByText('Pending');
  expect(screen.getByText('Charge at 2 kW to 90%')).toBeTruthy();
  expect(button('Add slot')).toBeDisabled();

  const push = aPush({ state: 'applied' });
  server.routes[GET] = aSchedule({ push, slots: [{ id: 'b', ...A_SLOT, powerKw: 3.5 }] });
  await emit({ type: 'push', push });
  await screen.findByText('Charge at 3.5 kW to 90%');
});

test('a slot that someone else saves during an edit is kept', async () => {
  const { server, emit } = await open();
  await editPower('3');
  const theirs = { id: 'c', ...A_SLOT, days: [2] };
  const push = aPush({ state: 'applied' });
  server.routes[GET] = aSchedule({ push, slots: [{ id: 'b', ...A_SLOT }, theirs] });
  await emit({ type: 'push', push });
  await press('Save');
  expect(server.callsTo(PUT)[0].body.slots).toEqual([theirs, { ...A_SLOT, powerKw: 3 }]);
});

test('a refused save keeps what was typed, and going back asks before losing it', async () => {
  const { navigation } = await open({ [PUT]: refusal(422, 'The plan was refused') });
  await editPower('3');
  await press('Save');
  await screen.findByText('The plan was refused');
  expect(screen.getByDisplayValue('3')).toBeTruthy();

  await settle(() => navigation.goBack());
  await press('Discard');
  await screen.findByText(ROW);
});

test('Retry sends the plan that timed out', async () => {
  const push = aPush({ state: 'timeout', payload: { slots: [] } });
  const { server } = await open({ [GET]: aSchedule({ push }) });
  await press('Retry');
  expect(server.callsTo(PUT)[0].body).toEqual({ slots: [] });
});

test('a full plan takes no more slots', async () => {
  const slots = Array.from({ length: 24 }, (_, index) => ({
    ...A_SLOT,
    id: index,
    start: `00:${10 + index}`,
    end: `00:${11 + index}`,
  }));
  await open({ [GET]: aSchedule({ slots }) });
  expect(button('Add slot')).toBeDisabled();
  expect(screen.getByText(/at most 24 slots/)).toBeTruthy();
});

test.each([
  [{ commands: [] }, /does not take a storage schedule/],
  [{ status: 'offline', latest: null }, 'Site not connected'],
])('saving is off, with the reason, for a site with %j', async (site, reason) => {
  await open({ 'GET /sites': [aSite(site)] });
  expect(button('Add slot')).toBeDisabled();
  expect(screen.getByText(reason)).toBeTruthy();
});

test.each([{ role: 'viewer' }, { viewOnly: true }])('%j sees no controls', async (membership) => {
  await open({
    'GET /sites': [aSite(membership)],
    [GET]: aSchedule({ push: aPush({ state: 'timeout' }) }),
  });
  expect(screen.getByText(ROW)).toBeTruthy();
  expect(screen.getAllByRole('button')).toEqual([button('Back')]);
});
