import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingSyncChip } from '@/components/data/PendingSyncChip';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Patient } from '@/features/patients/queries';
import { useAccountCalendar } from '@/sync/useAccount';
import { formatShortDate } from '@/utils/dateFormatting';
import { joinDetails } from '@/utils/text';

import { AssessmentRow } from './AssessmentRow';
import { InvitationRow } from './InvitationRow';
import type { AssessmentScore, Scale } from '../../queries';
import type { AssessmentOverview } from '../../useAssessmentOverview';
import { BandChip } from '../results/BandChip';

type OverviewRowsProps = {
  patient: Patient;
  overview: AssessmentOverview;
  chartScaleId: string | undefined;
  onSelectScale: (scaleId: string) => void;
};

/** For each scale: its latest result unless the chart shows it, its unsent results and its unanswered link. */
export function OverviewRows({
  patient,
  overview,
  chartScaleId,
  onSelectScale,
}: OverviewRowsProps): ReactNode {
  const { t } = useTranslation('assessments');
  const { currentDate, toLocal } = useAccountCalendar();
  const otherResults = overview.latestResults.filter((result) => result.scale_id !== chartScaleId);

  function renderLatestResult(scale: Scale, result: AssessmentScore): ReactElement {
    return (
      <AssessmentRow
        key={scale.id}
        title={scale.short_name}
        subtitle={joinDetails(
          formatShortDate(toLocal(result.taken_at).date, currentDate),
          t('score.withMaximum', { score: result.score, max: scale.max_score }),
        )}
        chip={<BandChip scale={scale} bandId={result.band} />}
        onPress={() => onSelectScale(scale.id)}
      />
    );
  }

  function renderUnsentResult(scale: Scale, resultId: string): ReactElement {
    const chip = <PendingSyncChip rowId={resultId} />;
    return <AssessmentRow key={resultId} title={scale.short_name} subtitle={t('tab.unsent')} chip={chip} />;
  }

  const rows = overview.scales.flatMap((scale) => {
    const isOfScale = (row: { scale_id: string }): boolean => row.scale_id === scale.id;
    return [
      ...otherResults.filter(isOfScale).map((result) => renderLatestResult(scale, result)),
      ...overview.unsentResults.filter(isOfScale).map(({ id }) => renderUnsentResult(scale, id)),
      ...overview.invitations
        .filter(isOfScale)
        .map((invitation) => (
          <InvitationRow key={invitation.id} invitation={invitation} scale={scale} patient={patient} />
        )),
    ];
  });

  return rows.length > 0 && <RowGroup>{rows}</RowGroup>;
}
