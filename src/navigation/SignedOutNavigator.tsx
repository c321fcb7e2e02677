import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { PasswordResetScreen } from '@/features/accounts/screens/PasswordResetScreen';
import { SignInScreen } from '@/features/accounts/screens/SignInScreen';
import type { StackRoutes } from '@/routes';

const Stack = createNativeStackNavigator<StackRoutes>();

export function SignedOutNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
    </Stack.Navigator>
  );
}
