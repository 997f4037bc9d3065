import { AppState } from 'react-native';
import { api, configureApi } from '../api/client';
import { SIGNED_OUT_NOTIFICATION } from '../helpers/notificationText';
import { createStore } from '../helpers/store';
import { startAlertDelivery } from './alertDelivery';
import { startConnection } from './connection';
import { startLiveUpdates } from './liveUpdates';
import { forgetNotifications } from './notifier';
import { restoreOfflineCache, startOfflineCache, wipeOfflineCache } from './offlineCache';
import { pushChannel } from './pushChannel';
import { openQuestion } from './questions';
import { startReadings } from './readings';
import { queryClient } from './resources';
import { storedValue } from './storage';

/** `{ serverUrl, token }` of the signed-in user. */
export const storedSession = storedValue('session');

/** `state` is loading, signedIn or signedOut. `notice` says why a session ended by itself. */
export const session = createStore({ state: 'loading' });

let stops = [];

function run(credentials) {
  configureApi({ ...credentials, onUnauthorized: expireSession });
  stops = [
    startReadings(),
    startLiveUpdates(),
    startOfflineCache(),
    startAlertDelivery(),
    startConnection(credentials, expireSession),
  ];
  session.set({ state: 'signedIn', serverUrl: credentials.serverUrl });
}

/** Picks up the stored session, if there is one, with what it had cached. */
export async function resumeSession() {
  const credentials = await storedSession.read();
  if (!credentials) return session.set({ state: 'signedOut' });
  await restoreOfflineCache();
  run(credentials);
}

export async function beginSession(credentials) {
  await forgetSession();
  await storedSession.write(credentials);
  run(credentials);
}

async function forgetSession() {
  stops.splice(0).forEach((stop) => stop());
  configureApi({});
  openQuestion.get()?.answer(false);
  queryClient.clear();
  await Promise.all([storedSession.remove(), wipeOfflineCache(), forgetNotifications()]);
}

/** Returns to Sign-in and leaves nothing of the account on this device. Tells the server nothing. */
export function endSession(notice) {
  session.set({ state: 'signedOut', notice });
  return forgetSession();
}

/** The server ended the session. Someone who is not looking must hear that alerts have stopped. */
export async function expireSession() {
  await endSession(SIGNED_OUT_NOTIFICATION.body);
  if (AppState.currentState === 'active') return;
  await pushChannel.show(SIGNED_OUT_NOTIFICATION).catch(() => {});
}

/** Works offline too. With `everywhere` it needs the server, and rejects if that fails. */
export async function signOut({ everywhere = false } = {}) {
  const revoking = api.post('/auth/signout', { everywhere });
  if (everywhere) await revoking;
  else revoking.catch(() => {});
  await endSession();
}
