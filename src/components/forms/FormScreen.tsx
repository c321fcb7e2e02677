import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStorageError } from '@/sync/useStorageError';
import { SPACING } from '@/theme';
import { playCommitHaptic } from '@/utils/haptics';

import { showSubmitError } from './submitErrors';
import { Screen } from '../layout/Screen';
import { ScreenFooter } from '../layout/ScreenFooter';
import { ScreenHeader } from '../layout/ScreenHeader';
import { useToast } from '../overlays/ToastProvider';
import { useDialogs } from '../overlays/useDialogs';
import { ActionButton } from '../ui/ActionButton';
import { Banner } from '../ui/Banner';
import type { IconName } from '../ui/Icon';
import type { TitleText } from '../ui/SplitTitle';

/** Returned by `onSubmit` when the user backed out of a question, so the form stays open. */
export const SUBMIT_CANCELLED = Symbol('SUBMIT_CANCELLED');

type FormScreenProps<Values extends FieldValues> = {
  form: UseFormReturn<Values>;
  title: TitleText;
  submitLabel: string;
  submitIcon?: IconName;
  /** A rejection is shown on the form, which keeps its values. */
  onSubmit: (values: Values) => Promise<unknown>;
  /** Shown as a toast after a successful submit. */
  successMessage?: string;
  /** Runs after a successful submit. The default goes back. */
  onSubmitted?: () => void;
  /** Set it when a stored draft keeps the input, so that leaving needs no question. */
  keepsDraft?: boolean;
  exit?: 'back' | 'close';
  headerButtons?: ReactNode;
  /** Pinned under the header. */
  toolbar?: ReactNode;
  children: ReactNode;
};

export function FormScreen<Values extends FieldValues>({
  form,
  title,
  submitLabel,
  submitIcon,
  onSubmit,
  successMessage,
  onSubmitted,
  keepsDraft,
  exit = 'close',
  headerButtons,
  toolbar,
  children,
}: FormScreenProps<Values>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation } = useDialogs();
  const showToast = useToast();
  const { isDirty, isSubmitting, errors } = useFormState({ control: form.control });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const hiddenInset = Math.max(useSafeAreaInsets().bottom - SPACING.lg, 0);

  const isDraftUnstored = useStorageError() !== undefined && keepsDraft === true;

  usePreventRemove(isDirty && !isSubmitted && (!keepsDraft || isDraftUnstored), ({ data }) => {
    void askConfirmation({
      title: t('discardChanges.title'),
      message: t('discardChanges.message'),
      confirmLabel: t('actions.discard'),
      cancelLabel: t('discardChanges.keep'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) {
        navigation.dispatch(data.action);
      }
    });
  });

  // Leaving in an effect lets usePreventRemove see `isSubmitted` first.
  const leaveScreen = useEffectEvent(onSubmitted ?? (() => navigation.goBack()));
  useEffect(() => {
    if (isSubmitted) {
      leaveScreen();
    }
  }, [isSubmitted]);

  const submitForm = form.handleSubmit(async (values) => {
    try {
      if ((await onSubmit(values)) !== SUBMIT_CANCELLED) {
        playCommitHaptic();
        setIsSubmitted(true);
        if (successMessage !== undefined) {
          showToast({ message: successMessage });
        }
      }
    } catch (error) {
      showSubmitError(form, error);
    }
  });

  return (
    <Screen glow="warm">
      <ScreenHeader title={title} exit={exit}>
        {headerButtons}
      </ScreenHeader>
      {toolbar}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: hiddenInset }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ScreenFooter>
          {isDraftUnstored && <Banner tone="danger" message={t('drafts.notStored')} />}
          {Object.keys(errors).length > 0 && (
            <Banner tone="danger" message={errors.root?.message ?? t('errors.invalid_input')} />
          )}
          <ActionButton
            label={submitLabel}
            icon={submitIcon}
            isBusy={isSubmitting || isSubmitted}
            onPress={submitForm}
          />
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});
