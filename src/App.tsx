import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Toasts from './components/Toasts';
import { useColors, useScheme } from './libs/hooks/useColors';
import { useDirection } from './libs/hooks/useLanguage';
import { PortsContext } from './libs/hooks/usePorts';
import { useSessionStore } from './libs/stores/session.store';
import RootNavigator from './RootNavigator';
import { restoreLanguage } from './services/language.service';
import { queryClient } from './services/query.service';
import { restoreSession } from './services/session.service';
import SignedInApp from './SignedInApp';
import type { Ports } from './types/ports.types';

const App: React.FC<Ports> = ports => {
  const [restored, setRestored] = useState(false);
  const token = useSessionStore(state => state.token);

  useEffect(() => {
    Promise.allSettled([restoreLanguage(), restoreSession()]).then(() => {
      setRestored(true);
      BootSplash.hide({ fade: true });
    });
  }, []);

  return (
    <GestureHandlerRootView
      style={[
        styles.root,
        { direction: useDirection(), backgroundColor: useColors().page },
      ]}
    >
      <StatusBar
        barStyle={useScheme() === 'dark' ? 'light-content' : 'dark-content'}
      />
      <SafeAreaProvider>
        <PortsContext value={ports}>
          <QueryClientProvider client={queryClient}>
            {restored &&
              (token ? (
                <SignedInApp token={token} />
              ) : (
                <RootNavigator standing="signedOut" />
              ))}
            <Toasts />
          </QueryClientProvider>
        </PortsContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({ root: { flex: 1 } });

export default App;
