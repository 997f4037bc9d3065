import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { curveOf, layOutCharts } from '../testing/charts';
import { aDevice, aReading, aRule, aSite } from '../testing/fixtures';
import { NEVER_ANSWERS, refusal } from '../testing/memoryServer';
import { button } from '../testing/interact';
import { renderScreen, settle } from '../testing/renderScreen';
import { ThresholdsScreen } from './ThresholdsScreen';

const RULES = 'GET /sites/site-1/rules';
const PREVIEW = 'POST /sites/site-1/rules/preview';
const SAVE_HOT = 'PUT /rules/hot';

const LOW = aRule();
const HOT = aRule({ id: 'hot', metric: 'tempC', comparator: 'above', value: 45 });

async function open(routes) {
  const app = await renderScreen(ThresholdsScreen, {
    params: { siteId: 'site-1', ruleId: 'hot' },
    routes: {
      [RULES]: [LOW, HOT],
      'GET /sites/site-1/devices': [aDevice()],
      'GET /sites/site-1/readings': curveOf([30, 50, 30]),
      [PREVIEW]: ({ body }) => ({ count: body.value < 40 ? 3 : 0, episodes: [] }),
      [SAVE_HOT]({ body }) {
        app.server.routes[RULES] = [LOW, { ...HOT, ...body }];
        return { ...HOT, ...body };
      },
      ...routes,
    },
  });
  await settle();
  return app;
}

const field = () => screen.getByLabelText('Threshold');
const type = (text) => settle(() => fireEvent.changeText(field(), text));
const press = (name) => settle(() => void fireEvent.press(button(name)));

// The slider counts from the lowest temperature, −20.
const slideTo = (value) =>
  settle(() => fireEvent(screen.getByLabelText('Threshold slider'), 'valueChange', value + 20));

beforeEach(() => jest.useFakeTimers());

test('Field case 24: a decimal comma is understood, and an empty field is required', async () => {
  const { server } = await open();
  await type('');
  await press('Save');
  expect(screen.getByText('Threshold is required')).toBeTruthy();
  await type('91');
  expect(screen.getByText('Threshold must be from -20 to 90 °C')).toBeTruthy();
  expect(server.callsTo(SAVE_HOT)).toEqual([]);

  await type('45,5');
  await press('Save');
  expect(server.callsTo(SAVE_HOT)[0].body.value).toBe(45.5);
  expect(await screen.findByText('Saved')).toBeTruthy();
});

test('the preview and the clear level follow the slider', async () => {
  await open();
  expect(await screen.findByText(/^Would not have alerted/)).toBeTruthy();
  await slideTo(35);
  expect(field().props.value).toBe('35');
  expect(screen.getByText('Watching 1 battery, now 24.5 °C · clears at 33 °C')).toBeTruthy();
  expect(await screen.findByText('Would have alerted 3 times in the last 7 days')).toBeTruthy();
});

test('touching the preview gives a reading, and the verdict stays', async () => {
  await open();
  layOutCharts();
  fireEvent(screen.getByRole('img'), 'responderGrant', { nativeEvent: { locationX: 185 } });
  expect(screen.getByText('50 °C')).toBeTruthy();
  expect(screen.getByText(/^Would not have alerted/)).toBeTruthy();
});

test('a slow server is asked for one preview at a time', async () => {
  const { server } = await open({ [PREVIEW]: NEVER_ANSWERS });
  for (const value of [30, 31, 32]) await slideTo(value);
  expect(server.callsTo(PREVIEW)).toHaveLength(1);
});

test('without readings, the preview does not promise a quiet week', async () => {
  await open({ 'GET /sites/site-1/readings': curveOf([null, null]) });
  expect(await screen.findByText(/^No temperature readings/)).toBeTruthy();
  expect(screen.queryByText(/have alerted/)).toBeNull();
});

test('a failed save is shown, and what was typed stays', async () => {
  await open({ [SAVE_HOT]: refusal(500, 'The disk is full') });
  await type('50');
  await press('Save');
  expect(screen.getByText('The disk is full')).toBeTruthy();
  expect(field().props.value).toBe('50');
});

test('another member’s change shows, but never over unsaved typing', async () => {
  const { server, emit } = await open();
  async function changeElsewhere(value) {
    server.routes[RULES] = [LOW, { ...HOT, value }];
    await emit({ type: 'changed', siteId: 'site-1', what: 'rules' });
  }
  await changeElsewhere(48);
  await waitFor(() => expect(field().props.value).toBe('48'));
  await type('50');
  await changeElsewhere(41);
  expect(field().props.value).toBe('50');
});

test('opening another rule asks before losing a change', async () => {
  await open();
  await type('50');
  await press(/Charge below 20%/);
  await press('Keep editing');
  expect(field().props.value).toBe('50');
  await press(/Charge below 20%/);
  await press('Discard');
  expect(field().props.value).toBe('20');
});

test('editing works while only the site is stale, and stops when the app is offline', async () => {
  const latest = aReading({ receivedAt: '2020-03-04T05:06:00Z' });
  const { goOffline } = await open({ 'GET /sites': [aSite({ status: 'offline', latest })] });
  expect(screen.getByText(/^Last updated/)).toBeTruthy();
  expect(button('Save')).toBeEnabled();

  await goOffline();
  const controls = [button('Save'), button('Add threshold'), ...screen.getAllByRole('switch')];
  controls.forEach((control) => expect(control).toBeDisabled());
});

test('a site without rules says that nothing is watched, and can add one', async () => {
  const ADD = 'POST /sites/site-1/rules';
  const { server } = await open({ [RULES]: [], [ADD]: LOW });
  expect(screen.getByText('No thresholds')).toBeTruthy();
  await settle(() => fireEvent.press(screen.getByText('Add threshold')));
  server.routes[RULES] = [LOW];
  await press('Save');
  expect(server.callsTo(ADD)[0].body).toMatchObject({ metric: 'socPct', value: 30 });
  expect(await screen.findByText('Charge below 20%')).toBeTruthy();
});
