import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '../client/services/services';
import { createSession } from '../client/session/session';
import { ErrorBoundary } from './components/views/recovery/ErrorBoundary';
import { SessionRouter } from './navigation/SessionRouter';
import { AppSessionContext, ServicesContext } from './providers/contexts';
import { IncomingUrlProvider } from './providers/IncomingUrlProvider';

export function App({ services }: { services: Services }) {
  const [session] = useState(() => createSession(services));
  useEffect(() => session.start(), [session]);

  return (
    <ServicesContext value={services}>
      <AppSessionContext value={session}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <StatusBar style="light" />
              <IncomingUrlProvider>
                <ErrorBoundary>
                  <SessionRouter />
                </ErrorBoundary>
              </IncomingUrlProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </AppSessionContext>
    </ServicesContext>
  );
}
