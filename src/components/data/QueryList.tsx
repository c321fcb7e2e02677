import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { PaginatedQueryResult, QueryResult } from '@/sync/useServerQuery';
import { SPACING } from '@/theme';

import { ListCell } from './ListCell';
import { QueryFallback } from './QueryContent';
import { useRefreshControl } from '../layout/useRefreshControl';
import { ActionButton } from '../ui/ActionButton';
import { Banner } from '../ui/Banner';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/FloatingButton';
import { GroupedRow } from '../ui/RowGroup';
import { Column } from '../ui/Stack';

type QueryListProps<Row> = {
  query: QueryResult<Row[]> & Partial<PaginatedQueryResult<Row>>;
  renderRow: (row: Row, index: number) => ReactElement;
  /** `cards` spaces the rows apart; `grouped` draws them inside one card. */
  layout: 'cards' | 'grouped';
  emptyState: ReactElement;
  /** Scrolls with the rows, and shows in every state. */
  header?: ReactNode;
};

/** A virtualized list with its loading, error and empty states, pull to refresh and paging. */
export function QueryList<Row extends { id: string }>({
  query,
  renderRow,
  layout,
  emptyState,
  header,
}: QueryListProps<Row>): ReactNode {
  const { t } = useTranslation();
  const rows = query.data ?? [];
  const nextPageIndicator = query.error ? (
    <ActionButton variant="plain" label={t('actions.retry')} onPress={() => query.fetchNextPage?.()} />
  ) : (
    <ActivityIndicator aria-label={t('loading')} style={styles.spinner} />
  );
  return (
    <FlashList
      CellRendererComponent={ListCell}
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item, index }) =>
        layout === 'cards' ? (
          <View style={styles.card}>{renderRow(item, index)}</View>
        ) : (
          <GroupedRow isFirst={index === 0} isLast={index === rows.length - 1}>
            {renderRow(item, index)}
          </GroupedRow>
        )
      }
      ListHeaderComponent={
        // The empty view puts a gap after the header only when the header renders something.
        <Column gap="md">
          {header}
          {query.hasOnlyUnsentRows && (
            <Banner tone="info" icon="eye-off-outline" message={t('sync.onlyUnsentRows')} />
          )}
          <View />
        </Column>
      }
      ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={query.hasNextPage ? nextPageIndicator : null}
      onEndReached={query.fetchNextPage}
      refreshControl={useRefreshControl(query.refetch)}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
  card: { paddingBottom: SPACING.md },
  spinner: { margin: SPACING.lg },
});
