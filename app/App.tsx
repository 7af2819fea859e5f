import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from '@components/CrashBoundary';
import { LookProvider } from '@context/LookContext';
import { createPhone, PhoneContext } from '@context/PhoneContext';
import { AppNavigator } from '@navigation/AppNavigator';
import type { DeviceServices } from '@services/deviceServices';

export function App({ services }: { services: DeviceServices }) {
  const [phone] = useState(() => createPhone(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PhoneContext value={phone}>
          <LookProvider>
            <CrashBoundary>
              <AppNavigator />
            </CrashBoundary>
          </LookProvider>
        </PhoneContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
