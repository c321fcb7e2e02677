import {
  StackActions,
  useNavigation,
  useNavigationState,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '@/components/overlays/useDialogs';
import { useAppLock } from '@/features/accounts/AppLockProvider';
import { useAccount } from '@/sync/useAccount';
import { getFirstName } from '@/utils/text';

/** Controls outside the navigator, such as the recording bar, can open a screen over the current one. */
function useCoveringScreenRemoval(): void {
  const navigation = useNavigation();
  const { key } = useRoute();
  const coveringScreenCount = useNavigationState(({ routes }) =>
    [...routes].reverse().findIndex((route) => route.key === key),
  );
  useLayoutEffect(() => {
    if (coveringScreenCount > 0) {
      navigation.dispatch(StackActions.pop(coveringScreenCount));
    }
  }, [coveringScreenCount, navigation]);
}

/** Keeps a patient who holds the phone from reaching any other screen. */
export function useExitGuard({ hasUnsavedAnswers }: { hasUnsavedAnswers: boolean }): void {
  const { t } = useTranslation('assessments');
  const navigation = useNavigation();
  const { askQuestion } = useDialogs();
  const { setting, verifyOwner } = useAppLock();
  const name = getFirstName(useAccount().name);

  // A swipe back shows the record while the finger is down, even if the removal is then prevented.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
  useCoveringScreenRemoval();

  async function askForOwner(): Promise<boolean> {
    const answer = await askQuestion({
      title: t('exit.title', { name }),
      message: t(hasUnsavedAnswers ? 'exit.unsavedMessage' : 'exit.message'),
      answers: [
        { value: 'stay', label: t('exit.stay') },
        { value: 'leave', label: t('exit.confirm', { name }) },
      ],
    });
    return answer === 'leave';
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
