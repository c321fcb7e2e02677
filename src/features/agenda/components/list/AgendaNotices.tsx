import type { ReactNode } from 'react';

import { SyncBanner } from '@/components/data/SyncBanner';
import { DeletionBanner } from '@/features/account-data/components/DeletionBanner';
import { SetupChecklist } from '@/features/account-data/components/SetupChecklist';
import { ReconnectBanner } from '@/features/calendar-sync/components/ReconnectBanner';
import { UnsentRecordingsBanner } from '@/features/recordings/components/UnsentRecordingsBanner';

import { AgendaTasks } from './AgendaTasks';

/** What needs the user's attention on any date. Each notice renders nothing when it does not apply. */
export function AgendaNotices(): ReactNode {
  return (
    <>
      <SyncBanner />
      <DeletionBanner />
      <UnsentRecordingsBanner />
      <ReconnectBanner />
      <SetupChecklist />
      <AgendaTasks />
    </>
  );
}
