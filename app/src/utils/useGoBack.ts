import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Goes back, or home when this is the only screen. Once the user has left, it does nothing. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: 'Tabs' }] });
  }, [navigation]);
}
