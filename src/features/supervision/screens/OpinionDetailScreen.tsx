import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type ApiClient, readFile } from '@/api/client';
import { FallbackScreen } from '@/components/data/FallbackScreen';
import { PdfExportButtons } from '@/components/data/PdfExportButtons';
import { Screen } from '@/components/layout/Screen';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { Typography } from '@/components/ui/Typography';
import type { ScreenProps } from '@/routes';
import type { SharedFile } from '@/services/sharing';
import { useIsPendingSync } from '@/sync/useOutbox';
import { useRowById } from '@/sync/useRowById';
import { formatDate } from '@/utils/dateFormatting';

import { CaseAliasCard } from '../components/CaseAliasCard';
import { DetailHeader } from '../components/DetailHeader';
import { DetailTitle } from '../components/DetailTitle';
import { TextCard } from '../components/TextCard';
import { type Opinion, opinionByIdQuery } from '../queries';
import { deleteOpinionWrite } from '../writes/opinionWrites';

function ExportFooter({ opinion }: { opinion: Opinion }): ReactNode {
  const { t } = useTranslation('supervision');
  // The server renders the PDF, so it would hold the text from before an unsent edit.
  const isPendingSync = useIsPendingSync(opinion.id);

  function fetchPdf(api: ApiClient): Promise<SharedFile> {
    return readFile(
      api.GET('/opinions/{id}/pdf', { params: { path: { id: opinion.id } }, parseAs: 'arrayBuffer' }),
      t('opinions.fileName', { date: opinion.date }),
    );
  }

  return (
    <ScreenFooter>
      {isPendingSync && (
        <Typography variant="secondary" isCentered>
          {t('opinions.exportAfterSync')}
        </Typography>
      )}
      <PdfExportButtons fetchPdf={fetchPdf} isDisabled={isPendingSync} />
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
