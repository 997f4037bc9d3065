import { AppState } from 'react-native';
import { openLiveSocket } from '../api/liveSocket';
import { createEmitter, createStore } from '../helpers/store';
import { serverNow, setServerTime } from './serverClock';

// Long enough that an ordinary start shows no offline banner.
const FIRST_CONNECT_GRACE_MS = 3000;

const STARTING = { state: 'connecting', heardAt: null };

/** `state` is connecting, live or offline. `heardAt` is when an offline app last heard the server. */
export const connection = createStore(STARTING);

/** Every message of the live socket. */
export const liveMessages = createEmitter();

/** Gives what `fetchData` gives, and the live messages of one type that overtook it. */
export async function withMessagesMeanwhile(type, fetchData) {
  const meanwhile = [];
  const unsubscribe = liveMessages.subscribe((message) => {
    if (message.type === type) meanwhile.push(message);
  });
  return [await fetchData().finally(unsubscribe), meanwhile];
}

/** Fires when the app comes to the front while its socket is still live. */
export const resumes = createEmitter();

let socket = null;

export const reconnectNow = () => socket?.wake();

export function startConnection({ serverUrl, token }, onSessionEnded) {
  let heardAt = null;

  function markOffline() {
    if (connection.get().state !== 'offline') connection.set({ state: 'offline', heardAt });
  }

  function onMessage(message) {
    if (message.serverTime) setServerTime(message.serverTime);
    heardAt = serverNow();
    if (message.type === 'ready') {
      clearTimeout(grace);
      connection.set({ state: 'live', heardAt: null });
    }
    liveMessages.emit(message);
  }

  const grace = setTimeout(markOffline, FIRST_CONNECT_GRACE_MS);
  socket = openLiveSocket({ serverUrl, token, onMessage, onSessionEnded, onDown: markOffline });

  const appState = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    reconnectNow();
    if (connection.get().state === 'live') resumes.emit();
  });
  // Browsers announce network changes. On a phone the socket closes or falls silent.
  globalThis.addEventListener?.('offline', socket.drop);
  globalThis.addEventListener?.('online', socket.wake);

  return () => {
    clearTimeout(grace);
    appState.remove();
    globalThis.removeEventListener?.('offline', socket.drop);
    globalThis.removeEventListener?.('online', socket.wake);
    socket.close();
    socket = null;
    connection.set(STARTING);
  };
}
