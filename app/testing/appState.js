import { AppState } from 'react-native';

const listeners = new Set();

export function installAppState() {
  AppState.currentState = 'active';
  AppState.addEventListener = (_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

/** Moves the app to the front ('active') or away from it ('background'). */
export function setAppState(state) {
  AppState.currentState = state;
  listeners.forEach((listener) => listener(state));
}
