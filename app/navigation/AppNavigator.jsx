import { useEffect, useState } from 'react';
import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { createURL } from 'expo-linking';
import { StyleSheet } from 'react-native';
import { SignInScreen } from '../screens/SignInScreen';
import { pushChannel } from '../services/pushChannel';
import { colors } from '../theme';
import { InertWhenCovered } from './InertWhenCovered';
import { ROUTES } from './routes';
import { siteGate } from './SiteGate';

const Stack = createStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.canvas, primary: colors.accent },
};

const LINKING = {
  prefixes: [createURL('/')],
  config: {
    // A screen opened by its address has Sites behind it, so Back always leads somewhere.
    initialRouteName: 'Sites',
    screens: {
      SignIn: 'app/sign-in',
      ...Object.fromEntries(
        Object.entries(ROUTES).map(([name, { path, screens }]) => [name, { path, screens }]),
      ),
    },
  },
};

const DOCUMENT_TITLE = {
  formatter: (options, route) => `${options?.title ?? route?.name} · Solar Monitor`,
};

// Opening another site's screen, or another alert, adds a screen and never reuses the present one.
const subjectOf = ({ params = {} }) => params.alertId ?? params.deviceId ?? params.siteId;

const screenLayout = (screen) => <InertWhenCovered>{siteGate(screen)}</InertWhenCovered>;

function openNotification(navigation, { siteId, alertId }) {
  if (alertId) navigation.navigate('Alert', { siteId, alertId });
  else if (siteId) navigation.navigate('Site', { siteId, screen: 'Alerts' }, { pop: true });
  else navigation.navigate('Sites', undefined, { pop: true });
}

export function AppNavigator({ signedIn }) {
  const navigation = useNavigationContainerRef();
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (ready && signedIn)
      return pushChannel.onAlert((target) => openNotification(navigation, target));
  }, [navigation, ready, signedIn]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      linking={LINKING}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false, cardStyle: styles.card }}
      >
        {signedIn ? (
          Object.entries(ROUTES).map(([name, { getComponent, title }]) => (
            <Stack.Screen
              key={name}
              name={name}
              getComponent={getComponent}
              getId={subjectOf}
              options={{ title }}
            />
          ))
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: 'Sign in' }} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

// On the web a card would otherwise grow with its content, and no list inside it would scroll.
const styles = StyleSheet.create({ card: { flex: 1, maxHeight: '100%' } });
