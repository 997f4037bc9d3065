import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { aReading, aSite } from '../testing/fixtures';
import { press } from '../testing/interact';
import { refusal, UNREACHABLE } from '../testing/memoryServer';
import { renderScreen } from '../testing/renderScreen';
import { AddSiteScreen } from './AddSiteScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function fillIn(answer = { ...aSite({ id: 'new' }), gatewayKey: 'KEY' }) {
  const app = await renderScreen(AddSiteScreen, { routes: { 'POST /sites': answer } });
  fireEvent.changeText(screen.getByLabelText('Site name'), ' Ridge Farm ');
  fireEvent.changeText(screen.getByLabelText('Gateway serial'), 'GW-7');
  return app;
}

beforeEach(() => jest.useFakeTimers());

test('saves with the time zone, shows the key, and says when the gateway connects', async () => {
  const { server, emit, navigation } = await fillIn();
  await press('Save');
  expect(server.callsTo('POST /sites').map(({ body }) => body)).toEqual([
    {
      name: 'Ridge Farm',
      gatewaySerial: 'GW-7',
      type: 'residential',
      timezone: expect.any(String),
    },
  ]);
  fireEvent.press(screen.getByRole('radio', { name: 'Simulator' }));
  await press('Copy command');
  expect(setStringAsync).toHaveBeenCalledWith(
    'GATEWAY_KEY=KEY solar-monitor gateway simulate --server http://server.test',
  );
  await emit(aReading({ siteId: 'new' }));
  screen.getByText(/^Connected/);
  await press('Done');
  expect(navigation.getCurrentRoute().name).toBe('Sites');
});

test('a device on UTC gives the site UTC', async () => {
  const { server } = await fillIn();
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockReturnValueOnce({ resolvedOptions: () => ({ timeZone: 'UTC' }) });
  await press('Save');
  expect(server.callsTo('POST /sites')[0].body.timezone).toBe('UTC');
});

test('asks before Back loses a key that was never copied', async () => {
  await fillIn();
  await press('Save');
  await press('Back');
  await press('Stay');
  screen.getByText('KEY');
});

test('says which fields are missing, and sends nothing', async () => {
  const { server } = await renderScreen(AddSiteScreen);
  await press('Save');
  screen.getByText('Site name is required');
  screen.getByText('Gateway serial is required');
  expect(server.callsTo('POST /sites')).toEqual([]);
});

test.each([
  [refusal(422, 'Invalid', { name: 'That name is refused' }), 'That name is refused'],
  [refusal(422, 'Unknown time zone', { timezone: 'Unknown time zone' }), 'Unknown time zone'],
  [UNREACHABLE, 'The server cannot be reached.'],
])('a failed save is shown and loses nothing (%#)', async (answer, message) => {
  await fillIn(answer);
  await press('Save');
  screen.getByText(message);
  screen.getByDisplayValue('GW-7');
});

test('cannot be saved offline', async () => {
  const { goOffline } = await fillIn();
  await goOffline();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
