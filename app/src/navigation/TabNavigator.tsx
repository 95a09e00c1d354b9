import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { preloadScreens } from './onDemand';
import type { TabParams } from '../constants/routes';
import { ScreenBoundary } from './ScreenBoundary';
import { screens } from './screens';
import { TabPill } from './TabPill';

const Tab = createBottomTabNavigator<TabParams>();

/** In a browser a covered tab would stay within reach of the keyboard. */
function TabScene({ children }: { children: ReactNode }): ReactNode {
  const hidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={{ flex: 1, display: hidden ? 'none' : 'flex' }}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </View>
  );
}

export function TabNavigator(): ReactNode {
  useFocusEffect(preloadScreens);
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <TabPill {...props} />}
    >
      <Tab.Screen name="Trial" component={screens.Trial} />
      <Tab.Screen name="Jury" component={screens.Jury} />
      <Tab.Screen name="Counsel" component={screens.Counsel} />
      <Tab.Screen name="Balance" component={screens.Balance} />
      <Tab.Screen name="Board" component={screens.Board} />
      <Tab.Screen name="Me" component={screens.Me} />
    </Tab.Navigator>
  );
}
