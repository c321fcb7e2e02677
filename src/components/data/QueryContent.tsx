import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '@/api/errorMessages';
import { NetworkError } from '@/api/errors';
import type { QueryResult } from '@/sync/useServerQuery';

import { ActionButton } from '../ui/ActionButton';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';

type QueryFallbackProps = { query: Omit<QueryResult<unknown>, 'data'>; skeletonRowCount?: number };

/** What a query without data shows: a skeleton, or its error with a retry. */
export function QueryFallback({ query, skeletonRowCount }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  if (!query.error) {
    return <Skeleton rowCount={skeletonRowCount} />;
  }
  const isOffline = query.error instanceof NetworkError;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert'}
      title={t(isOffline ? 'loadError.offlineTitle' : 'loadError.title')}
      message={translateError(query.error)}
    >
      <ActionButton variant="secondary" label={t('actions.retry')} onPress={query.refetch} />
    </EmptyState>
  );
}

type QueryContentProps<Data> = {
  query: QueryResult<Data>;
  skeletonRowCount?: number;
  children: (data: Data) => ReactNode;
};

export function QueryContent<Data>({
  query,
  skeletonRowCount,
  children,
}: QueryContentProps<Data>): ReactNode {
  return query.data === undefined ? (
    <QueryFallback query={query} skeletonRowCount={skeletonRowCount} />
  ) : (
    children(query.data)
  );
}
