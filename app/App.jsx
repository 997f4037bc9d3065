import { useEffect } from 'react';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useStore } from './hooks/useStore';
import { AppNavigator } from './navigation/AppNavigator';
import { Providers } from './navigation/Providers';
import { session } from './services/session';
import { startUp } from './services/signIn';
import { fontFiles } from './theme';

export function App() {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const sessionState = useStore(session, ({ state }) => state);
  useEffect(startUp, []);

  const ready = (fontsLoaded || fontError) && sessionState !== 'loading';
  return (
    <Providers>
      <StatusBar style="light" />
      {ready ? <AppNavigator signedIn={sessionState === 'signedIn'} /> : null}
    </Providers>
  );
}
