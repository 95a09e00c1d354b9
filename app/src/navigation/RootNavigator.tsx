import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../stores/theme';
import { AccountGate } from './AccountGate';
import { linking } from './linking';
import type { StackParams } from '../constants/routes';
import { ScreenBoundary } from './ScreenBoundary';
import { screens } from './screens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator(): ReactNode {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  return (
    <NavigationContainer
      linking={linking}
      theme={{
        ...DefaultTheme,
        dark: scheme === 'dark',
        colors: { ...DefaultTheme.colors, background: colors.page },
      }}
      // One title for every page keeps cases out of the browser's history.
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group
          screenLayout={({ children }) => (
            <ScreenBoundary>
              <AccountGate>{children}</AccountGate>
            </ScreenBoundary>
          )}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="NewCase" component={screens.NewCase} />
          <Stack.Screen name="Verdict" component={screens.Verdict} />
          <Stack.Screen name="MyCases" component={screens.MyCases} />
          <Stack.Screen name="JuryCase" component={screens.JuryCase} />
          <Stack.Screen name="NewCounsel" component={screens.NewCounsel} />
          <Stack.Screen name="CounselThread" component={screens.CounselThread} />
          <Stack.Screen name="BalanceArchive" component={screens.BalanceArchive} />
          <Stack.Screen name="Post" component={screens.Post} />
          <Stack.Screen name="PostForm" component={screens.PostForm} />
          <Stack.Screen name="MyPosts" component={screens.MyPosts} />
          <Stack.Screen name="BlockedJurors" component={screens.BlockedJurors} />
          <Stack.Screen name="EditProfile" component={screens.EditProfile} />
          <Stack.Screen name="Notifications" component={screens.Notifications} />
        </Stack.Group>
        <Stack.Group screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}>
          <Stack.Screen name="PartnerStatement" component={screens.PartnerStatement} />
          <Stack.Screen name="SignIn" component={screens.SignIn} />
          <Stack.Screen name="Privacy" component={screens.Privacy} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
