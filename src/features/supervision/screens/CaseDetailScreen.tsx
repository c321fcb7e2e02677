import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import { QueryList } from '@/components/data/QueryList';
import { Screen } from '@/components/layout/Screen';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ActionButton } from '@/components/ui/ActionButton';
import { SectionLabel } from '@/components/ui/RowGroup';
import type { ScreenProps } from '@/routes';
import { useRowById } from '@/sync/useRowById';
import { usePaginatedQuery } from '@/sync/useServerQuery';

import { DetailHeader } from '../components/DetailHeader';
import { DetailTitle } from '../components/DetailTitle';
import { EntityEmptyState } from '../components/EntityEmptyState';
import { OpinionCard } from '../components/EntityRows';
import { TextCard } from '../components/TextCard';
import { caseByIdQuery, opinionsQuery } from '../queries';
import { deleteCaseWrite } from '../writes/caseWrites';

export function CaseDetailScreen({
  navigation,
  route: { params },
}: ScreenProps<'SupervisionCase'>): ReactNode {
  const { t } = useTranslation('supervision');
  const query = useRowById(caseByIdQuery, params.caseId);
  const opinions = usePaginatedQuery(opinionsQuery, { case: params.caseId });
  if (!query.data) {
    return <FallbackScreen query={query} />;
  }
  const { id, alias, summary } = query.data;
  return (
    <Screen>
      <DetailHeader
        kind="cases"
        rowId={id}
        deleteWrite={deleteCaseWrite}
        onEdit={() => navigation.navigate('EditSupervisionCase', params)}
      />
      <QueryList
        query={opinions}
        layout="cards"
        header={
          <>
            <DetailTitle rowId={id} title={alias} subtitle={t('cases.subtitle')} />
            <TextCard label={t('cases.summary')} text={summary} emptyMessage={t('cases.noSummary')} />
            <SectionLabel text={t('opinions.plural')} />
          </>
        }
        renderRow={(opinion, index) => (
          <OpinionCard
            opinion={opinion}
            title={
              opinions.hasOnlyUnsentRows ? t('opinions.body') : t('opinions.numbered', { number: index + 1 })
            }
          />
        )}
        emptyState={<EntityEmptyState kind="opinions" />}
      />
      <ScreenFooter>
        <ActionButton
          icon="add"
          label={t('opinions.add')}
          onPress={() => navigation.navigate('NewOpinion', params)}
        />
      </ScreenFooter>
    </Screen>
  );
}
