import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import { FEATURES } from './features';
import { TabNavigator } from './TabNavigator';

/** `Feature` has already checked each component against its route. */
type AnyScreen = { component: object; isForm?: boolean };

const Stack = createNativeStackNavigator();
const SCREENS = FEATURES.flatMap((feature) => Object.entries<AnyScreen>(feature.screens));

export function SignedInNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {SCREENS.map(([name, { component, isForm }]) => (
        // A native modal would cover the app lock and the sheets, so a form is an ordinary screen.
        <Stack.Screen
          key={name}
          name={name}
          component={component as ComponentType}
          options={{ animation: isForm ? 'slide_from_bottom' : 'default' }}
        />
      ))}
    </Stack.Navigator>
  );
}
