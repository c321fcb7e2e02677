import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';
import { useServices } from '@/services/Services';

import { useAppLock } from '../AppLockProvider';

/** Offers the lock once, after the account's first sign-in on this phone. */
export function AppLockOffer(): ReactNode {
  const { t } = useTranslation('accounts');
  const { deviceLock } = useServices();
  const { askConfirmation } = useDialogs();
  const { setting, saveSetting, verifyOwner } = useAppLock();

  const offerLock = useEffectEvent(async () => {
    if (setting !== 'unset' || !(await deviceLock.isAvailable())) {
      return;
    }
    const isAccepted = await askConfirmation({
      title: t('lock.offerTitle'),
      message: t('lock.offerMessage'),
      confirmLabel: t('lock.accept'),
      cancelLabel: t('lock.decline'),
    });
    await saveSetting(isAccepted && (await verifyOwner()) ? 'on' : 'off');
  });

  useEffect(() => {
    void offerLock();
  }, []);
  return null;
}
