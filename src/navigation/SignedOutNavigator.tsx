import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { SignInScreen } from '@/features/accounts/screens/SignInScreen';
import type { StackRoutes } from '@/routes';

const Stack = createNativeStackNavigator<StackRoutes>();

export function SignedOutNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}
