import { render } from '@testing-library/react-native';
import { App } from '../App';
import { session, storedSession } from '../services/session';
import { startMemoryServer } from './memoryServer';
import { controlsFor, CREDENTIALS, settle } from './renderScreen';

/** Starts the whole app as from cold, with a stored session unless `signedIn` is false. */
export async function renderApp({ routes, signedIn = true } = {}) {
  const server = startMemoryServer(routes);
  if (signedIn) await storedSession.write(CREDENTIALS);
  session.set({ state: 'loading' });
  render(<App />);
  await settle(null, 10);
  await settle();
  return controlsFor(server);
}
