import { APP_SCHEME } from '@couple-verdict/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager, QueryClientProvider, timeoutManager } from '@tanstack/react-query';
import { act, cleanupAsync, render, screen } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { Linking } from 'react-native';
import { Backstage, storedSession, type TestUser } from '../../e2e/support/backstage';
import { App } from '../App';
import { ToastHost } from '../src/components/ToastHost';
import { i18n } from '../src/locales';
import { queryClient } from '../src/sync/client';
import SignInScreen from '../src/screens/auth/SignInScreen';
import { wipeDrafts } from '../src/sync/drafts';
import { SERVER_URL } from '../src/services/serverAddress';
import { toast } from '../src/services/toast';
import { closeLock, removeLock } from '../src/stores/lock';
import { usePreferences } from '../src/stores/preferences';
import { forgetSession } from '../src/stores/session';
import { network } from './network';

export { network };
export { newAddress, SAMPLE_CASE, type TestUser } from '../../e2e/support/backstage';

/** One stand-in serves every test file at once, so use `network` for faults, not `steerModel`. */
export const backstage = new Backstage(SERVER_URL);

/** Starts the whole app. Called again in a test, it is a restart: only the device's storage stays. */
export async function launchApp({
  user,
  path,
}: { user?: TestUser; path?: string } = {}): Promise<void> {
  await cleanupAsync();
  queryClient.clear();
  closeLock();
  if (user) await AsyncStorage.setItem('session', storedSession(user));
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `${APP_SCHEME}:/${path}` : null);
  render(<App />);
  await screen.findByTestId('app-frame');
}

const Stack = createNativeStackNavigator();

function OneScreen({ children }: { children: ReactNode }): ReactNode {
  return (
    <QueryClientProvider client={queryClient}>
      <ToastHost>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Part">{() => children}</Stack.Screen>
            <Stack.Screen name="SignIn" component={SignInScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </ToastHost>
    </QueryClientProvider>
  );
}

/** Draws one component as the only screen. */
export async function renderPart(part: ReactElement): Promise<void> {
  render(part, { wrapper: OneScreen });
  await act(async () => undefined);
}

export function deviceReports(state: 'online' | 'offline'): void {
  const listener = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  act(() => listener?.({ isConnected: state === 'online' } as NetInfoState));
}

// The cache's timers run for days, and would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref?.(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref?.(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  // A real server answers when it likes, so its updates cannot be wrapped in `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  network.reset();
  onlineManager.setOnline(true);
  forgetSession();
  removeLock();
  usePreferences.setState(usePreferences.getInitialState());
  await Promise.all([i18n.changeLanguage('en'), wipeDrafts(), AsyncStorage.clear()]);
});

afterEach(async () => {
  await cleanupAsync();
  toast.dismiss();
  queryClient.clear();
});
