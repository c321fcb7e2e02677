import type { IconName } from '@/components/ui/Icon';
import { patientsQuery } from '@/features/patients/queries';
import { sessionMonthQuery, upcomingSummariesQuery } from '@/features/scheduling/queries';
import type { RouteTarget } from '@/routes';
import { useAccount, useAccountCalendar } from '@/sync/useAccount';
import { useServerQuery } from '@/sync/useServerQuery';
import { addDays, getMonth } from '@/utils/plainDates';

const NEW_ACCOUNT_DAY_COUNT = 28;

export type SetupStep = {
  name: 'profile' | 'patient' | 'session';
  icon: IconName;
  isDone: boolean;
  route: RouteTarget;
};

/** Returns a new account's first steps. The list is empty for an older account, and until the data is loaded. */
export function useSetupSteps(): SetupStep[] {
  const account = useAccount();
  const { currentDate, toLocal } = useAccountCalendar();
  const creationDate = toLocal(account.created_at).date;
  const isEnabled = currentDate <= addDays(creationDate, NEW_ACCOUNT_DAY_COUNT) && account.purge_at === null;
  const patients = useServerQuery(patientsQuery).data;
  // Together these cached lists cover the account's whole life, so the steps also work offline.
  const sessionLists = [
    useServerQuery(sessionMonthQuery, getMonth(creationDate), { isEnabled }).data,
    useServerQuery(sessionMonthQuery, getMonth(currentDate), { isEnabled }).data,
    useServerQuery(upcomingSummariesQuery, undefined, { isEnabled }).data,
  ];

  if (!isEnabled || !patients || sessionLists.includes(undefined)) {
    return [];
  }
  return [
    {
      name: 'profile',
      icon: 'id-card-outline',
      isDone: account.reg_number !== '',
      route: { name: 'Profile', params: undefined },
    },
    {
      name: 'patient',
      icon: 'person-add-outline',
      isDone: patients.length > 0,
      route: { name: 'NewPatient', params: {} },
    },
    {
      name: 'session',
      icon: 'calendar-clear-outline',
      isDone: sessionLists.some((list) => list?.length),
      route: { name: 'NewSession', params: {} },
    },
  ];
}
