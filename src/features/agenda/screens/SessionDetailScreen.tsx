import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import { SyncBanner } from '@/components/data/SyncBanner';
import { Screen } from '@/components/layout/Screen';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { CircleButton } from '@/components/ui/CircleButton';
import { RiskFlagBanner } from '@/features/assessments/components/RiskFlagBanner';
import { usePatient } from '@/features/patients/queries';
import { RecordSessionButton } from '@/features/recordings/components/RecordSessionButton';
import { SessionRecordingCard } from '@/features/recordings/components/SessionRecordingCard';
import { LastPlanCard } from '@/features/records/components/LastPlanCard';
import { SessionNoteButton } from '@/features/records/components/SessionNoteButton';
import { ReminderLogCard } from '@/features/reminders/components/ReminderLogCard';
import { isSessionOpen } from '@/features/scheduling/sessionStatus';
import { useSession } from '@/features/scheduling/useSession';
import type { ScreenProps } from '@/routes';

import { SeriesCard } from '../components/detail/SeriesCard';
import { SessionStatusActions } from '../components/detail/SessionStatusActions';
import { SessionSummaryCard } from '../components/detail/SessionSummaryCard';

export function SessionDetailScreen({
  navigation,
  route: { params },
}: ScreenProps<'SessionDetail'>): ReactNode {
  const { t } = useTranslation('agenda');
  const sessionQuery = useSession(params.sessionId);
  const session = sessionQuery.data;
  const patientQuery = usePatient(session?.patient);
  const patient = patientQuery.data;

  if (!session || !patient) {
    return <FallbackScreen query={session ? patientQuery : sessionQuery} />;
  }
  return (
    <Screen>
      <ScreenHeader title={t('detail.title')} exit="back">
        {isSessionOpen(session) && (
          <CircleButton
            icon="create-outline"
            label={t('detail.edit')}
            onPress={() => navigation.navigate('EditSession', params)}
          />
        )}
      </ScreenHeader>
      <ScreenContent onRefresh={sessionQuery.refetch}>
        <SyncBanner />
        {isSessionOpen(session) && <RiskFlagBanner patient={patient} />}
        <SessionSummaryCard session={session} patient={patient} />
        <SessionStatusActions session={session} />
        <SessionRecordingCard session={session} />
        <LastPlanCard session={session} />
        <ReminderLogCard session={session} patient={patient} />
        {session.series !== null && (
          <SeriesCard seriesId={session.series} position={session.series_position} patient={patient} />
        )}
      </ScreenContent>
      <ScreenFooter>
        <RecordSessionButton session={session} />
        <SessionNoteButton session={session} />
      </ScreenFooter>
    </Screen>
  );
}
