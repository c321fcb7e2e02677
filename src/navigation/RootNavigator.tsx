import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { OverlayProvider } from '@/components/overlays/OverlayProvider';
import { ToastProvider } from '@/components/overlays/ToastProvider';
import { AccountProvider } from '@/features/accounts/AccountProvider';
import { AppLockProvider } from '@/features/accounts/AppLockProvider';
import { useAuthState } from '@/features/accounts/AuthenticatorProvider';
import { AppLockOffer } from '@/features/accounts/components/AppLockOffer';
import { FinancesOfflineCache } from '@/features/finances/components/FinancesOfflineCache';
import { OfflineCache } from '@/features/offline/components/OfflineCache';
import { StorageErrorToast } from '@/features/offline/components/StorageErrorToast';
import { RecordingProvider } from '@/features/recordings/RecordingProvider';
import { SyncClientContext } from '@/sync/SyncClient';
import { usePalette } from '@/theme';

import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

export function RootNavigator(): ReactNode {
  const authState = useAuthState();
  return (
    <ThemeProvider value={usePalette().scheme === 'dark' ? DarkTheme : DefaultTheme}>
      {authState.status === 'signedOut' && <SignedOutNavigator />}
      {authState.status === 'signedIn' && (
        <SyncClientContext value={authState.client}>
          <QueryClientProvider client={authState.client.queryClient}>
            <AppLockProvider startsLocked={authState.isRestored}>
              <AccountProvider>
                <ToastProvider>
                  <OverlayProvider>
                    <RecordingProvider>
                      <SignedInNavigator />
                    </RecordingProvider>
                    <OfflineCache />
                    <FinancesOfflineCache />
                    <StorageErrorToast />
                    <AppLockOffer />
                  </OverlayProvider>
                </ToastProvider>
              </AccountProvider>
            </AppLockProvider>
          </QueryClientProvider>
        </SyncClientContext>
      )}
    </ThemeProvider>
  );
}
