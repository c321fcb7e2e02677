import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { readBody } from '@/api/client';
import { type ServerAction, useServerAction } from '@/components/data/useServerAction';
import { useToast } from '@/components/overlays/ToastProvider';
import { useServices } from '@/services/Services';
import { playCommitHaptic } from '@/utils/haptics';

const RESOURCES = ['account', 'calendar'];

export type ConsentFailure = 'refused' | 'expired' | 'failed';

type CalendarActions = Record<'connect' | 'disconnect' | 'sync', ServerAction<[]>> & {
  /** Why the latest attempt to connect failed. Closing the browser is not a failure. */
  consentFailure: ConsentFailure | undefined;
};

export function useCalendarActions(): CalendarActions {
  const { t } = useTranslation('calendarSync');
  const { authBrowser } = useServices();
  const showToast = useToast();
  const [consentFailure, setConsentFailure] = useState<ConsentFailure>();

  // Android can report a closed browser even after a success, so the refetched status is what counts.
  const connect = useServerAction(async (api) => {
    setConsentFailure(undefined);
    const returnUrl = authBrowser.createReturnUrl('calendar');
    const authorization = await readBody(
      api.POST('/calendar/authorization', { body: { return_url: returnUrl } }),
    );
    const resultUrl = await authBrowser.openAuthSession(authorization.consent_url, returnUrl);
    if (resultUrl === undefined) {
      return;
    }
    const result = new URL(resultUrl).searchParams.get('result');
    if (result === 'connected') {
      playCommitHaptic();
      showToast({ message: t('connected') });
    } else {
      setConsentFailure(result === 'refused' || result === 'expired' ? result : 'failed');
    }
  }, RESOURCES);

  const disconnect = useServerAction(async (api) => {
    await api.DELETE('/calendar');
    setConsentFailure(undefined);
    showToast({ message: t('disconnection.done') });
  }, RESOURCES);

  const sync = useServerAction((api) => api.POST('/calendar/sync'), ['calendar']);

  return { connect, disconnect, sync, consentFailure };
}
