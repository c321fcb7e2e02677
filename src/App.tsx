import { NavigationContainer } from '@react-navigation/native';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/Services';

void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <NavigationContainer>
        <RootNavigator />
      </NavigationContainer>
    </AppProviders>
  );
}
