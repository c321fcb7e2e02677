import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { usePatient } from '@/features/patients/queries';
import { useAccountCalendar } from '@/sync/useAccount';
import { joinDetails } from '@/utils/text';

import { formatDuration } from '../durations';

type RecordingSubjectProps = {
  patientId: string;
  sessionStart: string;
  durationMs: number;
  children?: ReactNode;
};

export function RecordingSubject({
  patientId,
  sessionStart,
  durationMs,
  children,
}: RecordingSubjectProps): ReactNode {
  const { formatInstant } = useAccountCalendar();
  const name = usePatient(patientId).data?.name ?? '';
  return (
    <Row gap="md">
      <Avatar name={name} />
      <Column isFlexible gap="xs" align="flex-start">
        <Typography variant="rowTitle">{name}</Typography>
        <Typography variant="secondary">
          {joinDetails(formatInstant(sessionStart), durationMs > 0 && formatDuration(durationMs))}
        </Typography>
        {children}
      </Column>
    </Row>
  );
}
