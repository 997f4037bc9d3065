import { useEffect } from 'react';
import { AppState } from 'react-native';
import {
  pushPermission,
  readPushPermission,
  requestPushPermission,
} from '../services/pushPermission';
import { useStore } from './useStore';

/** `state` is granted, denied, undetermined, unsupported, or null at first. `request` asks. */
export function usePushPermission() {
  useEffect(() => {
    readPushPermission();
    // The user may be back from the system's settings.
    const appState = AppState.addEventListener('change', readPushPermission);
    return () => appState.remove();
  }, []);
  return { state: useStore(pushPermission), request: requestPushPermission };
}
