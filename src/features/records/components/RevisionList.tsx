import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/data/QueryList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { DottedSeparator } from '@/components/ui/DottedSeparator';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { useAccountCalendar } from '@/sync/useAccount';
import type { PaginatedQueryResult } from '@/sync/useServerQuery';

import { FieldText } from './FieldText';
import { findDifferingFieldNames, type RevisionMetadata, type TextFieldName } from '../textFields';

type Revision<Name extends TextFieldName> = RevisionMetadata & Record<Name, string>;

type RevisionCardProps<Name extends TextFieldName> = {
  fieldNames: readonly Name[];
  revision: Revision<Name>;
  nextRevision: Revision<Name>;
};

function RevisionCard<Name extends TextFieldName>({
  fieldNames,
  revision,
  nextRevision,
}: RevisionCardProps<Name>): ReactNode {
  const { t } = useTranslation('records');
  const { formatInstant } = useAccountCalendar();
  const changedNames = findDifferingFieldNames(fieldNames, revision, nextRevision);
  const visibleNames = fieldNames.filter((name) => revision[name] !== '' || changedNames.includes(name));
  const getLabel = (name: TextFieldName): string => t(`fields.${name}`);
  return (
    <Card gap="md">
      <Column>
        <Typography role="heading" variant="rowTitle">
          {t('revisions.number', { number: revision.revision_number })}
        </Typography>
        <Typography variant="secondary">{formatInstant(revision.updated_at)}</Typography>
      </Column>
      <DottedSeparator />
      {visibleNames.map((name) => (
        <Column key={name} gap="xs">
          <Row wraps gap="sm">
            <Typography variant="label">{getLabel(name)}</Typography>
            {fieldNames.length > 1 && changedNames.includes(name) && (
              <Chip tone="warning" icon="pencil" label={t('revisions.changed')} />
            )}
          </Row>
          <FieldText name={name} value={revision[name]} />
        </Column>
      ))}
    </Card>
  );
}

type RevisionListProps<Name extends TextFieldName> = {
  fieldNames: readonly Name[];
  currentRevision: Revision<NoInfer<Name>> | undefined;
  query: PaginatedQueryResult<Revision<NoInfer<Name>>>;
};

/** A screen of earlier revisions, newest first. Each marks the fields that the next one changed. */
export function RevisionList<Name extends TextFieldName>({
  fieldNames,
  currentRevision,
  query,
}: RevisionListProps<Name>): ReactNode {
  const { t } = useTranslation('records');
  return (
    <Screen>
      <ScreenHeader title={t('revisions.title')} exit="back" />
      <QueryList
        query={query}
        layout="cards"
        renderRow={(revision, index) => (
          <RevisionCard
            fieldNames={fieldNames}
            revision={revision}
            nextRevision={query.data?.[index - 1] ?? currentRevision ?? revision}
          />
        )}
        emptyState={
          <EmptyState
            icon="layers-outline"
            title={t('revisions.emptyTitle')}
            message={t('revisions.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
