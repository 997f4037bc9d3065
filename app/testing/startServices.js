import AsyncStorage from '@react-native-async-storage/async-storage';
import { beginSession, endSession, resumeSession } from '../services/session';
import { startMemoryServer } from './memoryServer';
import { controlsFor, CREDENTIALS, settle } from './renderScreen';

/** A signed-in session with no screen, on fake timers. */
export async function startServices(routes) {
  jest.useFakeTimers();
  const server = startMemoryServer(routes);
  await settle(() => beginSession(CREDENTIALS));
  return controlsFor(server);
}

/** Ends the app's process, keeping only what is in storage, and runs `next` in a new one. */
export async function restartApp(next = resumeSession) {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await endSession();
  await AsyncStorage.multiSet(stored);
  await settle(next);
}
