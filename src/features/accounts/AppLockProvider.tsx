import { createContext, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, type AppStateStatus, Keyboard } from 'react-native';

import { Column } from '@/components/ui/Stack';
import { useServices } from '@/services/Services';
import { useSyncClient } from '@/sync/SyncClient';
import { useRequiredContext } from '@/utils/useRequiredContext';

import { type AppLockSetting, readAppLockSetting, writeAppLockSetting } from './appLockSetting';
import { LockScreen } from './screens/LockScreen';

export type AppLock = {
  setting: AppLockSetting;
  saveSetting: (setting: AppLockSetting) => Promise<void>;
  /** Asks for the phone's biometrics or passcode. */
  verifyOwner: () => Promise<boolean>;
};

const AppLockContext = createContext<AppLock | null>(null);

type AppLockProviderProps = { startsLocked: boolean; children: ReactNode };

/** Covers `children` whenever the app leaves the foreground. They stay mounted, so open forms keep their text. */
export function AppLockProvider({ startsLocked, children }: AppLockProviderProps): ReactNode {
  const { t } = useTranslation('accounts');
  const { deviceLock, screenPrivacy, secureStorage } = useServices();
  const { accountId } = useSyncClient().credentials;
  const [setting, setSetting] = useState<AppLockSetting>();
  const [isLocked, setIsLocked] = useState(false);
  const isVerifying = useRef(false);
  const promptsOnReturn = useRef(false);

  async function verifyOwner(): Promise<boolean> {
    isVerifying.current = true;
    try {
      return await deviceLock.authenticate(t('lock.prompt'));
    } finally {
      isVerifying.current = false;
    }
  }

  async function unlockApp(): Promise<void> {
    if (await verifyOwner()) {
      setIsLocked(false);
    }
  }

  async function saveSetting(newSetting: AppLockSetting): Promise<void> {
    await writeAppLockSetting(secureStorage, accountId, newSetting);
    setSetting(newSetting);
  }

  const applyStoredSetting = useEffectEvent((storedSetting: AppLockSetting) => {
    setSetting(storedSetting);
    if (storedSetting === 'on' && startsLocked) {
      setIsLocked(true);
      void unlockApp();
    }
  });

  const handleAppState = useEffectEvent((appState: AppStateStatus) => {
    // Android's passcode screen itself sends the app to the background.
    if (appState === 'background' && setting === 'on' && !isVerifying.current) {
      Keyboard.dismiss();
      setIsLocked(true);
      promptsOnReturn.current = true;
    } else if (appState === 'active' && promptsOnReturn.current) {
      promptsOnReturn.current = false;
      void unlockApp();
    }
  });

  useEffect(() => {
    void screenPrivacy.hideFromAppSwitcher();
    void readAppLockSetting(secureStorage, accountId).then((storedSetting) =>
      applyStoredSetting(storedSetting),
    );
    const subscription = AppState.addEventListener('change', (appState) => handleAppState(appState));
    return () => subscription.remove();
  }, [accountId, screenPrivacy, secureStorage]);

  if (setting === undefined) {
    return null;
  }
  return (
    <AppLockContext value={{ setting, saveSetting, verifyOwner }}>
      <Column isFlexible collapsable={false} aria-hidden={isLocked}>
        {children}
      </Column>
      {isLocked && <LockScreen onUnlock={unlockApp} />}
    </AppLockContext>
  );
}

export function useAppLock(): AppLock {
  return useRequiredContext(AppLockContext, 'AppLockContext');
}
