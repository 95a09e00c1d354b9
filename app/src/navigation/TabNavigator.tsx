import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { UnderTabBar } from '../components';
import type { TabParams } from '../constants/routes';
import BalanceScreen from '../screens/balance/BalanceScreen';
import BoardScreen from '../screens/board/BoardScreen';
import CounselScreen from '../screens/counsel/CounselScreen';
import JuryScreen from '../screens/jury/JuryScreen';
import MeScreen from '../screens/me/MeScreen';
import TrialScreen from '../screens/trial/TrialScreen';
import { keepForOffline } from '../services/offlineShell';
import { PerAccount } from './PerAccount';
import { ScreenBoundary } from './ScreenBoundary';
import { TabPill } from './TabPill';

const Tab = createBottomTabNavigator<TabParams>();

/** In a browser a covered tab would stay within reach of the keyboard. */
function TabScene({ children }: { children: ReactNode }): ReactNode {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={{ flex: 1, display: hidden ? 'none' : 'flex' }}>
      <UnderTabBar value>
        <ScreenBoundary>
          <PerAccount>{children}</PerAccount>
        </ScreenBoundary>
      </UnderTabBar>
    </View>
  );
}

export function TabNavigator(): ReactNode {
  // Not at start-up, so that an invite link's reader downloads no more than they see.
  useEffect(keepForOffline, []);
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabPill {...props} />}
    >
      <Tab.Screen name="Trial" component={TrialScreen} />
      <Tab.Screen name="Jury" component={JuryScreen} />
      <Tab.Screen name="Counsel" component={CounselScreen} />
      <Tab.Screen name="Balance" component={BalanceScreen} />
      <Tab.Screen name="Board" component={BoardScreen} />
      <Tab.Screen name="Me" component={MeScreen} />
    </Tab.Navigator>
  );
}
