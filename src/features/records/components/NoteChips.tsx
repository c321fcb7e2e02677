import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PendingSyncChip } from '@/components/data/PendingSyncChip';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { useIsPendingSync } from '@/sync/useOutbox';
import { SPACING } from '@/theme';

import type { Note } from '../queries';

export function NoteChips({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation('records');
  if (!useIsPendingSync(note.id) && !note.is_closing && !note.ai_generated) {
    return null;
  }
  return (
    <Row wraps gap="xs" style={styles.chips}>
      {note.is_closing && <Chip tone="success" icon="flag-outline" label={t('closing.chip')} />}
      {note.ai_generated && <Chip tone="info" icon="sparkles-outline" label={t('notes.aiGenerated')} />}
      <PendingSyncChip rowId={note.id} />
    </Row>
  );
}

const styles = StyleSheet.create({ chips: { marginTop: SPACING.xs } });
