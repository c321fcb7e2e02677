import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { useRecordingGroup } from '@/features/recordings/useRecordingGroup';
import { useUnresolvedSessions } from '@/features/scheduling/useUnresolvedSessions';
import { RADIUS, SIZE, SPACING } from '@/theme';

type TaskButtonProps = { icon: IconName; label: string; onPress: () => void };

function TaskButton({ icon, label, onPress }: TaskButtonProps): ReactNode {
  return (
    <Card onPress={onPress} style={styles.button}>
      <Icon name={icon} size={18} color="accentText" />
      <Typography variant="control" style={styles.label}>
        {label}
      </Typography>
    </Card>
  );
}

/** Routine work shares one neutral row, which leaves the coloured banners for what has gone wrong. */
export function AgendaTasks(): ReactNode {
  const { t } = useTranslation(['agenda', 'recordings']);
  const navigation = useNavigation();
  const unresolvedCount = useUnresolvedSessions().totalCount;
  const drafts = useRecordingGroup('drafts');
  if (unresolvedCount + drafts.count === 0) {
    return null;
  }
  return (
    <Row gap="sm" align="stretch">
      {unresolvedCount > 0 && (
        <TaskButton
          icon="checkmark-done"
          label={t('unresolved.banner', { count: unresolvedCount })}
          onPress={() => navigation.navigate('UnresolvedSessions')}
        />
      )}
      {drafts.count > 0 && (
        <TaskButton
          icon="sparkles-outline"
          label={t('recordings:banner.drafts', { count: drafts.count })}
          onPress={drafts.openRecordings}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm - 2,
    borderRadius: RADIUS.field,
  },
  label: { flex: 1 },
});
