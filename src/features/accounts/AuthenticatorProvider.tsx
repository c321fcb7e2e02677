import { hide as hideSplashScreen } from 'expo-splash-screen';
import { createContext, type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/services/Services';
import type { WriteDefinition } from '@/sync/definitions';
import { useRequiredContext } from '@/utils/useRequiredContext';

import { Authenticator, type AuthState } from './Authenticator';

const AuthenticatorContext = createContext<Authenticator | null>(null);

type AuthenticatorProviderProps = { writeDefinitions: WriteDefinition[]; children: ReactNode };

export function AuthenticatorProvider({ writeDefinitions, children }: AuthenticatorProviderProps): ReactNode {
  const services = useServices();
  const [authenticator] = useState(() => new Authenticator(services, writeDefinitions));
  const [restoreError, setRestoreError] = useState<Error>();

  useEffect(() => {
    services.sharing.deleteTemporaryFiles();
    authenticator
      .restoreSignIn()
      .catch((cause: unknown) => setRestoreError(new Error('The stored sign-in is unreadable', { cause })))
      .finally(hideSplashScreen);
    return () => authenticator.stopSyncing();
  }, [authenticator, services]);

  if (restoreError) {
    throw restoreError;
  }
  return <AuthenticatorContext value={authenticator}>{children}</AuthenticatorContext>;
}

export function useAuthenticator(): Authenticator {
  return useRequiredContext(AuthenticatorContext, 'AuthenticatorContext');
}

export function useAuthState(): AuthState {
  return useStore(useAuthenticator().state);
}
