import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { toast } from '../services/toast';
import { BehindLock, useIsLocked, useLock } from '../stores/lock';
import { useSessionStatus } from '../stores/session';
import { Concealable } from './Concealable';
import { ScreenBoundary } from './ScreenBoundary';
import { appScreen } from './screens';
import { useContainerProps } from './useContainerProps';

const Stack = createNativeStackNavigator();

/** The app stays as it was behind the lock, so nothing that was typed or picked is lost. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const isLocked = useIsLocked();
  return (
    <View style={styles.fill}>
      <Concealable concealed={isLocked}>
        <BehindLock value={isLocked}>{children}</BehindLock>
      </Concealable>
      {isLocked && <Cover />}
    </View>
  );
}

/** It has a navigator of its own, which no link can lead out of. */
function Cover(): ReactNode {
  const isSignedOut = useSessionStatus() === 'expired';
  const isGivenUp = useLock(({ setting }) => setting?.triesLeft === 0) && isSignedOut;
  const name = isGivenUp ? 'SignInAgain' : 'Lock';
  useEffect(() => {
    toast.dismiss();
    Keyboard.dismiss();
  }, []);
  return (
    <View style={StyleSheet.absoluteFill}>
      <NavigationContainer {...useContainerProps()}>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
        >
          <Stack.Screen name={name} component={appScreen(name)} />
        </Stack.Navigator>
      </NavigationContainer>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
