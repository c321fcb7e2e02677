import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { useAccountCalendar } from '@/sync/useAccount';
import type { Tone } from '@/theme';
import { countDaysBetween } from '@/utils/plainDates';
import { capitalizeText, joinDetails } from '@/utils/text';
import { useCurrentTime } from '@/utils/useCurrentTime';

import type { PatientLink } from './queries';

/** `label`, `icon` and `tone` are the props of a `Chip`. */
export type LinkDescription = { label: string; icon: IconName; tone: Tone; detail: string };

export function useLinkDescription(link: PatientLink): LinkDescription {
  const { t } = useTranslation(['patientLinks', 'common']);
  const { currentDate, toLocal, formatInstant } = useAccountCalendar();
  const currentTime = useCurrentTime();
  const { message } = link;

  if (link.used_at) {
    return {
      label: t('used'),
      icon: 'checkmark',
      tone: 'success',
      detail: formatInstant(link.used_at),
    };
  }
  if (link.state === 'revoked') {
    return { label: t('revoked'), icon: 'close', tone: 'neutral', detail: t('revokedDetail') };
  }
  if (link.state === 'expired' || Date.parse(link.expires_at) <= currentTime) {
    const detail = formatInstant(link.expires_at);
    return { label: t('expired'), icon: 'hourglass-outline', tone: 'warning', detail };
  }
  if (message?.state === 'failed' || message?.state === 'unconfirmed') {
    return {
      label: t(`common:delivery.states.${message.state}`),
      icon: 'alert-circle-outline',
      tone: 'danger',
      detail: capitalizeText(t(`common:delivery.failureReasons.${message.failure_reason || 'unconfirmed'}`)),
    };
  }
  const dayCount = countDaysBetween(currentDate, toLocal(link.expires_at).date);
  const delivery = message ? t(`common:delivery.states.${message.state}`) : t('shared');
  const detail = joinDetails(delivery, t('expiresIn', { count: dayCount }));
  return { label: t('open'), icon: 'time-outline', tone: 'info', detail };
}
