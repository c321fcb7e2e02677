import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { CircleButton } from '@/components/ui/CircleButton';
import { Row } from '@/components/ui/Stack';
import type { Session } from '@/features/scheduling/queries';
import { isSessionOpen } from '@/features/scheduling/sessionStatus';
import { SPACING } from '@/theme';

import { useSessionActions } from '../../useSessionActions';

export function SessionStatusActions({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation(['agenda', 'scheduling']);
  const navigation = useNavigation();
  const { changeStatus, reopenSession } = useSessionActions();

  if (!isSessionOpen(session)) {
    const label = t('actions.reopen', { status: t(`scheduling:statuses.${session.status}`) });
    return (
      <ActionButton
        variant="plain"
        icon="arrow-undo-outline"
        label={label}
        onPress={() => reopenSession(session)}
      />
    );
  }
  return (
    <Row wraps align="flex-start" style={styles.actions}>
      {session.status !== 'confirmed' && (
        <CircleButton
          showsLabel
          icon="checkmark"
          label={t('actions.confirm')}
          onPress={() => changeStatus(session, 'confirmed')}
        />
      )}
      <CircleButton
        showsLabel
        icon="checkmark-done"
        label={t('actions.done')}
        onPress={() => changeStatus(session, 'done')}
      />
      <CircleButton
        showsLabel
        icon="swap-horizontal"
        label={t('actions.reschedule')}
        onPress={() => navigation.navigate('EditSession', { sessionId: session.id })}
      />
      <CircleButton
        showsLabel
        icon="person-remove-outline"
        label={t('actions.missed')}
        onPress={() => changeStatus(session, 'missed')}
      />
      <CircleButton
        showsLabel
        icon="close"
        label={t('actions.cancel')}
        onPress={() => changeStatus(session, 'cancelled')}
      />
    </Row>
  );
}

// Five labels need part of the gutters on a 320 pt screen.
const styles = StyleSheet.create({ actions: { marginHorizontal: -SPACING.md } });
