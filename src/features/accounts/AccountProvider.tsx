import { type ReactNode, useMemo } from 'react';

import { QueryFallback } from '@/components/data/QueryContent';
import { Screen } from '@/components/layout/Screen';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { accountQuery } from '@/sync/accountQuery';
import { AccountContext } from '@/sync/useAccount';
import { useServerQuery } from '@/sync/useServerQuery';
import { convertToLocal } from '@/utils/instants';
import { useCurrentTime } from '@/utils/useCurrentTime';

export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const query = useServerQuery(accountQuery);
  const currentTime = useCurrentTime();
  const account = query.data;
  const currentDate = account && convertToLocal(currentTime, account.time_zone).date;
  const value = useMemo(
    () => (account && currentDate ? { account, currentDate } : null),
    [account, currentDate],
  );

  if (!value) {
    return (
      <Screen>
        <ScreenContent>
          <QueryFallback query={query} />
        </ScreenContent>
      </Screen>
    );
  }
  return <AccountContext value={value}>{children}</AccountContext>;
}
