import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useLayoutEffect } from 'react';
import { Platform } from 'react-native';

export function LightStatusBar(): ReactNode {
  const navigation = useNavigation();

  // On iOS, the native stack's option overrides `StatusBar`. On Android, it would persist on other screens.
  useLayoutEffect(() => {
    if (Platform.OS === 'ios') {
      navigation.setOptions({ statusBarStyle: 'light' });
    }
  }, [navigation]);

  return <StatusBar style="light" />;
}
