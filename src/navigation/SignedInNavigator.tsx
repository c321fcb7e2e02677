import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import { FEATURES } from './features';
import { TabNavigator } from './TabNavigator';

type ScreensByName = Record<string, { component: ComponentType; isForm?: boolean }>;

const Stack = createNativeStackNavigator();
const SCREENS = FEATURES.flatMap((feature) => Object.entries(feature.screens as ScreensByName));

export function SignedInNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {SCREENS.map(([name, { component, isForm }]) => (
        // A native modal would cover the app lock and the sheets, so a form is an ordinary screen.
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={{ animation: isForm ? 'slide_from_bottom' : 'default' }}
        />
      ))}
    </Stack.Navigator>
  );
}
