import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AccountGate } from './AccountGate';
import { linking } from './linking';
import type { StackParams } from '../constants/routes';
import { PerAccount } from './PerAccount';
import { ScreenBoundary } from './ScreenBoundary';
import { appScreen, PartnerStatement } from './screens';
import { useContainerProps } from './useContainerProps';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator(): ReactNode {
  return (
    <NavigationContainer linking={linking} {...useContainerProps()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group
          screenLayout={({ route, children }) => (
            <ScreenBoundary>
              <AccountGate>
                {/* The tabs do this for each of theirs, and so stay on the open one. */}
                {route.name === 'Tabs' ? children : <PerAccount>{children}</PerAccount>}
              </AccountGate>
            </ScreenBoundary>
          )}
        >
          <Stack.Screen name="Tabs" component={appScreen('Tabs')} />
          <Stack.Screen name="NewCase" component={appScreen('NewCase')} />
          <Stack.Screen name="Verdict" component={appScreen('Verdict')} />
          <Stack.Screen name="MyCases" component={appScreen('MyCases')} />
          <Stack.Screen name="JuryCase" component={appScreen('JuryCase')} />
          <Stack.Screen name="NewCounsel" component={appScreen('NewCounsel')} />
          <Stack.Screen name="CounselThread" component={appScreen('CounselThread')} />
          <Stack.Screen name="BalanceArchive" component={appScreen('BalanceArchive')} />
          <Stack.Screen name="Post" component={appScreen('Post')} />
          <Stack.Screen name="PostForm" component={appScreen('PostForm')} />
          <Stack.Screen name="MyPosts" component={appScreen('MyPosts')} />
          <Stack.Screen name="BlockedJurors" component={appScreen('BlockedJurors')} />
          <Stack.Screen name="EditProfile" component={appScreen('EditProfile')} />
          <Stack.Screen name="Inbox" component={appScreen('Inbox')} />
          <Stack.Screen name="Notifications" component={appScreen('Notifications')} />
        </Stack.Group>
        <Stack.Group screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}>
          <Stack.Screen name="PartnerStatement" component={PartnerStatement} />
          <Stack.Screen name="SignIn" component={appScreen('SignIn')} />
          <Stack.Screen name="Privacy" component={appScreen('Privacy')} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
