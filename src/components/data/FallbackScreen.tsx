import type { ReactNode } from 'react';

import type { QueryResult } from '@/sync/useServerQuery';

import { QueryFallback } from './QueryContent';
import { Screen } from '../layout/Screen';
import { ScreenContent } from '../layout/ScreenContent';
import { ScreenHeader } from '../layout/ScreenHeader';

/** Stands in for a pushed screen that cannot render before `query` has data. */
export function FallbackScreen({ query }: { query: Omit<QueryResult<unknown>, 'data'> }): ReactNode {
  return (
    <Screen>
      <ScreenHeader exit="back" />
      <ScreenContent>
        <QueryFallback query={query} />
      </ScreenContent>
    </Screen>
  );
}
