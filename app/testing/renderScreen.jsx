import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, render } from '@testing-library/react-native';
import { Providers } from '../navigation/Providers';
import { siteGate } from '../navigation/SiteGate';
import { queryClient } from '../services/resources';
import { beginSession } from '../services/session';
import { FakeSocket } from './FakeSocket';
import { startMemoryServer } from './memoryServer';
import { pushChannel } from './recordingPushChannel';

export const CREDENTIALS = { serverUrl: 'http://server.test', token: 'session-token' };

// Enough for the services to publish what they gather.
const SETTLE_MS = 300;

// Destinations are blank, so that one screen's test loads no other screen.
const DESTINATIONS = `Sites AddSite Site Overview Charts Reports Alerts Alert Thresholds Device
  Schedule Generator SiteSettings Members Documents DocumentViewer Calculator Feedback UserCenter`;

const Stack = createStackNavigator();
const Blank = () => null;

/** Runs `change`, then lets `ms` pass, on fake timers if the test uses them. */
export const settle = (change, ms = SETTLE_MS) =>
  act(async () => {
    await change?.();
    if ('clock' in setTimeout) await jest.advanceTimersByTimeAsync(ms);
    else await new Promise((resolve) => setTimeout(resolve, ms));
  });

/** An answer can mount parts that fetch more, so this waits for quiet, however slow the machine. */
async function settleQueries() {
  let quietTurns = 0;
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated') quietTurns = 0;
  });
  while (quietTurns++ < 3) await settle(null, 0);
  unsubscribe();
}

/** What a test does to the app from outside. */
export const controlsFor = (server) => ({
  server,
  push: pushChannel,
  /** Sends messages on the live socket. */
  emit: (...messages) => settle(() => messages.forEach((each) => FakeSocket.newest.emit(each))),
  goOffline: () =>
    settle(() => {
      server.reachable = FakeSocket.reachable = false;
      FakeSocket.newest.closeFromServer();
    }, 0),
});

/**
 * Renders one screen, signed in, over the app's real services, the in-memory server (see
 * `startMemoryServer` for `routes`) and the fake socket. Query it with the library's `screen`.
 * Gives `{ server, push, emit, goOffline, navigation }`; `navigation.getCurrentRoute()` says where
 * a tap led.
 */
export async function renderScreen(Component, { params, routes } = {}) {
  const server = startMemoryServer(routes);
  const navigation = createNavigationContainerRef();
  await beginSession(CREDENTIALS);
  render(
    <Providers>
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: 'Sites' }, { name: 'UnderTest', params }] }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
          {DESTINATIONS.split(/\s+/).map((name) => (
            <Stack.Screen key={name} name={name} component={Blank} />
          ))}
          <Stack.Screen name="UnderTest" component={Component} layout={siteGate} />
        </Stack.Navigator>
      </NavigationContainer>
    </Providers>,
  );
  await settle(null, 10);
  await settle(null, 10);
  await settleQueries();
  return { ...controlsFor(server), navigation };
}
