import { screen } from '@testing-library/react-native';

import { session } from '../services/session';
import { aUser } from '../testing/fixtures';
import { press, type } from '../testing/interact';
import { refusal } from '../testing/memoryServer';
import { pushChannel } from '../testing/recordingPushChannel';
import { renderScreen } from '../testing/renderScreen';
import { UserCenterScreen } from './UserCenterScreen';

function open(fields, routes) {
  let me = aUser(fields);
  return renderScreen(UserCenterScreen, {
    routes: {
      'GET /me': () => me,
      'PATCH /me': ({ body }) => (me = { ...me, ...body }),
      ...routes,
    },
  });
}

beforeEach(() => jest.useFakeTimers());

test('a notification switch is saved, and e-mail follows the critical one', async () => {
  const { server } = await open({ emailAlerts: true });
  expect(screen.getByText(/goes to owner@example.com/)).toBeOnTheScreen();
  await press('Critical alerts', 'switch');
  expect(server.callsTo('PATCH /me')[0].body).toEqual({ notifyCritical: false });
  expect(screen.getByRole('switch', { name: 'Critical alerts' })).not.toBeChecked();
  expect(screen.getByText('Off while critical alerts are switched off.')).toBeOnTheScreen();
});

test('a switch that could not be saved moves back and says why', async () => {
  await open({}, { 'PATCH /me': refusal(503, 'Try again shortly.') });
  await press('Warnings', 'switch');
  expect(screen.getByRole('switch', { name: 'Warnings' })).toBeChecked();
  expect(screen.getByText('Try again shortly.')).toBeOnTheScreen();
});

test('a denied permission shows the hint, beside what reaches a closed app', async () => {
  pushChannel.permission = 'denied';
  await open();
  expect(screen.getByText(/Enable notifications in your phone’s settings/)).toBeOnTheScreen();
  expect(screen.getByText(/late or not at all/)).toBeOnTheScreen();
  expect(screen.getByText(/no mail set up/)).toBeOnTheScreen();
});

test('the display name is required, is not dropped unasked, and shows once saved', async () => {
  await open();
  await press(/Display name/);
  await type('Display name', ' ');
  await press('Save');
  expect(screen.getByText('Display name is required')).toBeOnTheScreen();
  await type('Display name', 'Ada');
  await press('Cancel');
  await press('Keep editing');
  await press('Save');
  expect(screen.getByText('Ada')).toBeOnTheScreen();
});

test('deleting the account asks first, then signs out', async () => {
  const { server } = await open({}, { 'DELETE /me': '' });
  await press('Delete account');
  expect(server.callsTo('DELETE /me')).toHaveLength(0);
  await press('Delete');
  expect(server.callsTo('DELETE /me')).toHaveLength(1);
  expect(session.get().state).toBe('signedOut');
});

test('offline, only signing out still works', async () => {
  const { goOffline } = await open();
  await goOffline();
  expect(screen.getByRole('switch', { name: 'Warnings' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
  await press('Sign out');
  expect(session.get().state).toBe('signedOut');
});
