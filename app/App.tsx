import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppFrame } from './src/components/AppFrame';
import { ToastHost } from './src/components/ToastHost';
import { useAppFonts } from './src/constants/fonts';
import { LockGate } from './src/navigation/LockGate';
import { RootNavigator } from './src/navigation/RootNavigator';
import { queryClient } from './src/sync/client';
import { restoreDeviceState, startServices } from './src/sync/startUp';

void SplashScreen.preventAutoHideAsync();

export function App(): ReactNode {
  const [restored, setRestored] = useState(false);
  const ready = useAppFonts() && restored;

  useEffect(() => {
    void restoreDeviceState().then(() => setRestored(true));
  }, []);

  useEffect(() => {
    if (!ready) return;
    void SplashScreen.hideAsync();
    return startServices();
  }, [ready]);

  if (!ready) return null;
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <ToastHost>
          <AppFrame>
            <LockGate>
              <RootNavigator />
            </LockGate>
          </AppFrame>
        </ToastHost>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
