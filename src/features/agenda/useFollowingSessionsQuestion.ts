import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';
import type { Session } from '@/features/scheduling/queries';

/**
 * Returns a function that resolves to whether a change includes the following sessions of the series, or to
 * undefined if the question is dismissed. A single session needs no question.
 */
export function useFollowingSessionsQuestion(): (
  session: Session,
  title: string,
) => Promise<boolean | undefined> {
  const { t } = useTranslation('agenda');
  const { askQuestion } = useDialogs();
  return async (session, title) =>
    session.series !== null &&
    askQuestion({
      title,
      message: t('following.message'),
      answers: [
        { value: false, label: t('following.thisOne') },
        { value: true, label: t('following.thisAndFollowing') },
      ],
    });
}
