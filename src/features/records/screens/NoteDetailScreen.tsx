import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import { SyncBanner } from '@/components/data/SyncBanner';
import { Screen } from '@/components/layout/Screen';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ActionButton } from '@/components/ui/ActionButton';
import { IconAvatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { LongText } from '@/components/ui/LongText';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SplitTitle } from '@/components/ui/SplitTitle';
import { Column } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { usePatient } from '@/features/patients/queries';
import type { ScreenProps } from '@/routes';
import { useHasDraft } from '@/sync/drafts';
import { useAccountCalendar } from '@/sync/useAccount';
import { useRowById } from '@/sync/useRowById';
import { formatDate } from '@/utils/dateFormatting';
import { getYear } from '@/utils/plainDates';

import { NoteChips } from '../components/NoteChips';
import { RevisionsRow } from '../components/RevisionsRow';
import { getNoteDraftName } from '../draftNames';
import { getFilledFieldNames } from '../noteTexts';
import { type Note, noteByIdQuery } from '../queries';
import { useNoteMove } from '../useNoteMove';

const VIEWS = ['note', 'transcript'] as const;

function NoteHeading({ note }: { note: Note }): ReactNode {
  const patient = usePatient(note.patient).data;
  return (
    <Column gap="xs">
      <SplitTitle text={[formatDate(note.clinical_date, 'dayMonth'), String(getYear(note.clinical_date))]} />
      <Typography color="textSecondary">{patient?.name}</Typography>
      <NoteChips note={note} />
    </Column>
  );
}

function NoteBody({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation('records');
  const [view, setView] = useState<(typeof VIEWS)[number]>('note');
  const { transcript = '' } = note;
  return (
    <>
      {transcript !== '' && (
        <SegmentedControl
          label={t('notes.viewLabel')}
          options={VIEWS.map((value) => ({ value, label: t(`notes.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
      {view === 'transcript' ? (
        <Card>
          <LongText text={transcript} />
        </Card>
      ) : (
        getFilledFieldNames(note).map((name) => (
          <Card key={name} label={t(`fields.${name}`)}>
            <LongText text={note[name]} />
          </Card>
        ))
      )}
    </>
  );
}

function NoteLinks({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const { formatInstant } = useAccountCalendar();
  const moveNote = useNoteMove(note);
  const { session: sessionId } = note;
  const isEdited = note.revision_number > 1;
  return (
    <RowGroup>
      <ListRow
        title={t(isEdited ? 'revisions.editedAt' : 'notes.writtenAt')}
        subtitle={formatInstant(note.updated_at)}
        leading={<IconAvatar icon="time-outline" />}
      />
      {isEdited && (
        <RevisionsRow text={note} onPress={() => navigation.navigate('NoteRevisions', { noteId: note.id })} />
      )}
      {sessionId !== null && (
        <ListRow
          title={t('notes.openSession')}
          leading={<IconAvatar icon="calendar-clear-outline" />}
          onPress={() => navigation.navigate('SessionDetail', { sessionId })}
        />
      )}
      <ListRow
        title={t('move.action')}
        subtitle={t('move.hint')}
        leading={<IconAvatar icon="swap-horizontal" />}
        onPress={moveNote}
      />
    </RowGroup>
  );
}

function EditNoteButton({ note }: { note: Note }): ReactNode {
  const { t } = useTranslation(['records', 'common']);
  const navigation = useNavigation();
  const hasDraft = useHasDraft(getNoteDraftName(note));
  return (
    <ActionButton
      icon="create-outline"
      label={t(hasDraft ? 'common:drafts.continue' : 'notes.edit')}
      onPress={() => navigation.navigate('EditNote', { noteId: note.id })}
    />
  );
}

export function NoteDetailScreen({ route: { params } }: ScreenProps<'NoteDetail'>): ReactNode {
  const { t } = useTranslation('records');
  const query = useRowById(noteByIdQuery, params.noteId);
  const note = query.data;

  if (!note) {
    return <FallbackScreen query={query} />;
  }
  return (
    <Screen>
      <ScreenHeader title={t('notes.title')} exit="back" />
      <ScreenContent onRefresh={query.refetch}>
        <SyncBanner />
        <NoteHeading note={note} />
        <NoteBody note={note} />
        <NoteLinks note={note} />
      </ScreenContent>
      <ScreenFooter>
        <EditNoteButton note={note} />
      </ScreenFooter>
    </Screen>
  );
}
