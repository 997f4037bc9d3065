import { createHash } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { storedValue } from './services/storage';
import { anAlert } from './testing/fixtures';
import { refusal, UNREACHABLE } from './testing/memoryServer';
import { renderApp } from './testing/renderApp';
import { settle } from './testing/renderScreen';

jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true] }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

const PAGE = 'http://192.168.1.20:8080/auth/sign-in/ticket';
const SIGN_IN = { 'POST /auth/start': { url: PAGE }, 'POST /auth/token': { token: 'new-token' } };

beforeEach(() => jest.useFakeTimers());

async function submit({ server = '192.168.1.20:8080', email = 'Owner@Example.com' } = {}) {
  fireEvent.changeText(await screen.findByLabelText('Server address'), server);
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  await settle(() => fireEvent.press(screen.getByRole('button', { name: 'Sign in' })));
}

test('signs in to a plain-HTTP server through the system browser, with PKCE', async () => {
  openAuthSessionAsync.mockResolvedValue({ url: 'solarmonitor://signed-in?grant=first' });
  const { server } = await renderApp({ signedIn: false, routes: SIGN_IN });
  await submit();
  await screen.findByText('Ridge Farm');

  const [start] = server.callsTo('POST /auth/start');
  const [{ body }] = server.callsTo('POST /auth/token');
  expect(openAuthSessionAsync).toHaveBeenCalledWith(PAGE, 'solarmonitor://signed-in');
  expect(body.grant).toBe('first');
  expect(start.body).toEqual({
    email: 'owner@example.com',
    returnTo: 'solarmonitor://signed-in',
    codeChallenge: createHash('sha256').update(body.codeVerifier).digest('base64url'),
  });
  expect(server.callsTo('GET /sites')[0]).toMatchObject({
    serverUrl: 'http://192.168.1.20:8080',
    authorization: 'Bearer new-token',
  });
});

test('finishes a sign-in even if the system ended the app meanwhile', async () => {
  await storedValue('sign-in').write({ serverUrl: 'http://nas', verifier: 'kept' });
  Linking.getInitialURL.mockResolvedValueOnce('solarmonitor://signed-in?grant=second');
  const { server } = await renderApp({ signedIn: false, routes: SIGN_IN });
  await screen.findByText('Ridge Farm');
  expect(server.callsTo('POST /auth/token')[0].body.codeVerifier).toBe('kept');
});

test('ignores a grant that it did not ask for', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('solarmonitor://signed-in?grant=unasked');
  const { server } = await renderApp({ signedIn: false, routes: SIGN_IN });
  await screen.findByLabelText('E-mail');
  expect(server.requests).toEqual([]);
});

test('shows errors inline, and keeps what was typed', async () => {
  const { server } = await renderApp({ signedIn: false });
  await submit({ server: 'not an address', email: 'nobody' });
  screen.getByText(/Enter an address such as/);
  screen.getByText(/Enter an e-mail address/);

  for (const [answer, message] of [
    [UNREACHABLE, 'The server cannot be reached.'],
    ['<html>A router</html>', 'That is not a Solar Monitor server.'],
    [refusal(429, 'Too many sign-in codes.'), 'Too many sign-in codes.'],
  ]) {
    server.routes['POST /auth/start'] = answer;
    await submit();
    screen.getByText(message);
  }
  screen.getByDisplayValue('Owner@Example.com');
});

test('a 401 returns to Sign-in and says why', async () => {
  await renderApp({ routes: { 'GET /sites': refusal(401, 'No session') } });
  await screen.findByText(/Your session has ended/);
});

test('a site shows its freshness and unread count, and the banner when offline', async () => {
  const { goOffline } = await renderApp({ routes: { 'GET /alerts': [anAlert()] } });
  await settle(() => fireEvent.press(screen.getByText('Ridge Farm')));
  screen.getByText(/^Live · \d+ s ago$/);
  screen.getByRole('tab', { name: 'Alerts, 1 unread' });
  await goOffline();
  screen.getByText(/^Not live · /);
  screen.getByText('No connection to the server. Alerts cannot reach you.');
});

test('tapping a notification opens its alert', async () => {
  const alert = anAlert();
  const { push } = await renderApp({
    routes: { 'GET /alerts': [alert], 'GET /alerts/alert-1': alert },
  });
  await settle(() => push.tap(push.shown[0]));
  await screen.findByRole('heading', { name: 'Low battery charge' });
});
