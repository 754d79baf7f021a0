// The app's root: loads what is stored, then shows the tabs.
import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { usePush } from './hooks/usePush';
import { Navigator } from './navigation/Navigator';
import { greetBackend } from './services/api/health';
import { useIsOffline, watchConnection } from './stores/connection';
import { loadStored, useStored } from './stores/stored';
import { useTheme } from './theme/useTheme';

function Install(): ReactElement {
  const offline = useIsOffline();
  useEffect(() => {
    if (!offline) void greetBackend();
  }, [offline]);
  usePush();
  return <Navigator />;
}

export function App(): ReactElement {
  const { dark, colours } = useTheme();
  const [loaded, setLoaded] = useState(false);
  const installId = useStored('installId');
  useEffect(watchConnection, []);
  useEffect(() => void loadStored().then(() => setLoaded(true)), []);
  return (
    <GestureHandlerRootView
      style={{ flex: 1, backgroundColor: colours.ground }}
    >
      <SafeAreaProvider>
        <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
        {/* A new install id starts every screen afresh. */}
        {loaded && <Install key={installId} />}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
