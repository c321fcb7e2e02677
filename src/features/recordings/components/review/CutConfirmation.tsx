import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { SegmentedProgressBar } from '@/components/ui/SegmentedProgressBar';
import { Row } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { Typography } from '@/components/ui/Typography';
import { usePatient } from '@/features/patients/queries';
import type { Session } from '@/features/scheduling/queries';
import { getSessionEnd } from '@/features/scheduling/sessionStatus';
import { useAccountCalendar } from '@/sync/useAccount';
import { MINUTE_MS } from '@/utils/instants';
import { getFirstName } from '@/utils/text';

import { StatusLayout } from './StatusLayout';
import { formatDuration } from '../../durations';
import type { LocalRecording } from '../../local/LocalRecordingStore';
import { useRecordingClient } from '../../local/useRecordingClient';
import { computeDurationAt, getLastCheckpoint } from '../../timeline';

type CutConfirmationProps = { recording: LocalRecording; overrunSession: Session };

/** Suggests the scheduled end of the recorded session, unless that is outside the audio before the next one. */
function suggestCutTime({ session, timeline }: LocalRecording, overrunSession: Session): number {
  const nextStart = Date.parse(overrunSession.start);
  const sessionEnd = getSessionEnd(session);
  return sessionEnd > timeline[0].time ? Math.min(sessionEnd, nextStart) : nextStart;
}

export function CutConfirmation({ recording, overrunSession }: CutConfirmationProps): ReactNode {
  const { t } = useTranslation('recordings');
  const { store } = useRecordingClient();
  const { toLocal } = useAccountCalendar();
  const nextPatientName = usePatient(overrunSession.patient).data?.name ?? '';
  const [cutMinute, setCutMinute] = useState(
    Math.ceil(suggestCutTime(recording, overrunSession) / MINUTE_MS),
  );
  const { id, session, timeline } = recording;
  const { time: endTime, durationMs } = getLastCheckpoint(timeline);
  const keptMs = computeDurationAt(timeline, cutMinute * MINUTE_MS);

  function sendRecording(cutSeconds?: number): Promise<void> {
    return store.updateRecording(id, { stage: 'queued', cutSeconds });
  }

  return (
    <StatusLayout
      recordingId={id}
      session={session}
      durationMs={durationMs}
      headline={{
        icon: 'cut-outline',
        tone: 'warning',
        title: t('cut.title'),
        message: t('cut.message', {
          name: getFirstName(nextPatientName),
          time: toLocal(overrunSession.start).time,
        }),
      }}
      footer={
        <>
          <ActionButton
            icon="cut-outline"
            label={t('cut.confirm')}
            onPress={() => sendRecording(Math.max(Math.floor(keptMs / 1000), 1))}
          />
          <ActionButton variant="plain" label={t('cut.keepAll')} onPress={() => sendRecording()} />
        </>
      }
    >
      <Card label={t('cut.label')} gap="md">
        <Row justify="space-between">
          <Typography accessibilityLiveRegion="polite" variant="title">
            {toLocal(cutMinute * MINUTE_MS).time}
          </Typography>
          <Stepper
            value={cutMinute}
            min={Math.floor(timeline[0].time / MINUTE_MS) + 1}
            max={Math.floor(endTime / MINUTE_MS)}
            decrementLabel={t('cut.earlier')}
            incrementLabel={t('cut.later')}
            onChange={setCutMinute}
          />
        </Row>
        <SegmentedProgressBar label={t('cut.label')} progress={keptMs / durationMs} />
        <Typography variant="secondary">
          {t('cut.kept', { kept: formatDuration(keptMs), total: formatDuration(durationMs) })}
        </Typography>
      </Card>
    </StatusLayout>
  );
}
