import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@components/ErrorBoundary';
import { AppContext, type AppContextValue } from '@context/AppContext';
import { AppearanceProvider } from '@context/AppearanceContext';
import { AppNavigator } from '@navigation/AppNavigator';
import { OtherWorkplaces } from '@navigation/OtherWorkplaces';

export function App({ app }: { app: AppContextValue }) {
  // Android can end the screens and keep the stores, whose sheets belong to those screens.
  useEffect(() => () => app.overlays.getState().closeAllSheets(), [app]);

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
