import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@components/ErrorBoundary';
import { AppContext, createAppContext } from '@context/AppContext';
import { AppearanceProvider } from '@context/AppearanceContext';
import { AppNavigator } from '@navigation/AppNavigator';
import { OtherWorkplaces } from '@navigation/OtherWorkplaces';
import type { DeviceServices } from '@services/deviceServices';

export function App({ services }: { services: DeviceServices }) {
  const [app] = useState(() => createAppContext(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppContext value={app}>
          <OtherWorkplaces />
          <AppearanceProvider>
            <ErrorBoundary errorLog={app.errorLog}>
              <AppNavigator />
            </ErrorBoundary>
          </AppearanceProvider>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
