import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { readFile } from '@/api/client';
import { FallbackScreen } from '@/components/data/FallbackScreen';
import { usePdfExport } from '@/components/data/usePdfExport';
import { Screen } from '@/components/layout/Screen';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ActionButton } from '@/components/ui/ActionButton';
import { CircleButton } from '@/components/ui/CircleButton';
import { Column, Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import type { ScreenProps } from '@/routes';
import { useIsPendingSync } from '@/sync/useOutbox';
import { formatDate } from '@/utils/dateFormatting';

import { CaseAliasCard } from '../components/CaseAliasCard';
import { DetailHeader } from '../components/DetailHeader';
import { DetailTitle } from '../components/DetailTitle';
import { TextCard } from '../components/TextCard';
import { type Opinion, opinionByIdQuery } from '../queries';
import { useRowById } from '../useRowById';
import { deleteOpinionWrite } from '../writes/opinionWrites';

function ExportFooter({ opinion }: { opinion: Opinion }): ReactNode {
  const { t } = useTranslation('supervision');
  // The server renders the PDF, so it would hold the text from before an unsent edit.
  const isPendingSync = useIsPendingSync(opinion.id);
  const { share, print } = usePdfExport((api) =>
    readFile(
      api.GET('/opinions/{id}/pdf', { params: { path: { id: opinion.id } }, parseAs: 'arrayBuffer' }),
      t('opinions.fileName', { date: opinion.date }),
    ),
  );
  return (
    <ScreenFooter>
      {isPendingSync && (
        <Typography variant="secondary" isCentered>
          {t('opinions.exportAfterSync')}
        </Typography>
      )}
      <Row gap="sm">
        <Column isFlexible>
          <ActionButton
            icon="share-outline"
            label={t('opinions.export')}
            isBusy={share.isRunning}
            isDisabled={isPendingSync}
            onPress={share.run}
          />
        </Column>
        <CircleButton
          icon="print-outline"
          label={t('opinions.print')}
          isDisabled={isPendingSync || print.isRunning}
          onPress={print.run}
        />
      </Row>
    </ScreenFooter>
  );
}

export function OpinionDetailScreen({ navigation, route: { params } }: ScreenProps<'Opinion'>): ReactNode {
  const { t } = useTranslation('supervision');
  const query = useRowById(opinionByIdQuery, params.opinionId);
  const opinion = query.data;
  if (!opinion) {
    return <FallbackScreen query={query} />;
  }
  return (
    <Screen>
      <DetailHeader
        kind="opinions"
        rowId={opinion.id}
        deleteWrite={deleteOpinionWrite}
        onEdit={() => navigation.navigate('EditOpinion', params)}
      />
      <ScreenContent onRefresh={query.refetch}>
        <DetailTitle
          rowId={opinion.id}
          title={t('opinions.detailTitle')}
          subtitle={formatDate(opinion.date, 'long')}
        />
        <CaseAliasCard alias={opinion.case_alias} />
        <TextCard label={t('opinions.body')} text={opinion.body} />
      </ScreenContent>
      <ExportFooter opinion={opinion} />
    </Screen>
  );
}
