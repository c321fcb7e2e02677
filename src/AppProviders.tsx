import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppearanceProvider } from './components/AppearanceProvider';
import { RenderErrorBoundary } from './components/RenderErrorBoundary';
import { AuthenticatorProvider } from './features/accounts/AuthenticatorProvider';
import { WRITE_DEFINITIONS } from './navigation/features';
import { type Services, ServicesContext } from './services/Services';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <AppearanceProvider>
              <RenderErrorBoundary>
                <AuthenticatorProvider writeDefinitions={WRITE_DEFINITIONS}>{children}</AuthenticatorProvider>
              </RenderErrorBoundary>
            </AppearanceProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
