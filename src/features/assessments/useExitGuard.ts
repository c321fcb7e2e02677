import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';
import { useAppLock } from '@/features/accounts/AppLockProvider';
import { useAccount } from '@/sync/useAccount';
import { getFirstName } from '@/utils/text';

/** Keeps a patient who holds the phone from reaching the screens under the current one. */
export function useExitGuard({ hasUnsavedAnswers }: { hasUnsavedAnswers: boolean }): void {
  const { t } = useTranslation('assessments');
  const navigation = useNavigation();
  const { askConfirmation } = useDialogs();
  const { setting, verifyOwner } = useAppLock();
  const name = getFirstName(useAccount().name);

  // A swipe back shows the record while the finger is down, even if the removal is then prevented.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  function askForOwner(): Promise<boolean> {
    return askConfirmation({
      title: t('exit.title', { name }),
      message: t(hasUnsavedAnswers ? 'exit.unsavedMessage' : 'exit.message'),
      confirmLabel: t('exit.confirm', { name }),
      cancelLabel: t('exit.stay'),
      isDestructive: hasUnsavedAnswers,
    });
  }

  async function authorizeExit(): Promise<boolean> {
    if (setting !== 'on') {
      return askForOwner();
    }
    if (hasUnsavedAnswers && !(await askForOwner())) {
      return false;
    }
    return verifyOwner();
  }

  usePreventRemove(true, ({ data }) => {
    void authorizeExit().then((isAuthorized) => {
      if (isAuthorized) {
        navigation.dispatch(data.action);
      }
    });
  });
}
