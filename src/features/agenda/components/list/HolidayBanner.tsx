import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { Holiday } from '@/features/scheduling/queries';

export function HolidayBanner({
  holiday,
  isTomorrow,
}: {
  holiday: Holiday | undefined;
  isTomorrow?: boolean;
}): ReactNode {
  const { t } = useTranslation('agenda');
  if (!holiday) {
    return null;
  }
  const kind = holiday.is_optional ? 'optional' : 'national';
  return (
    <Banner
      tone="info"
      icon="flag-outline"
      message={t(isTomorrow ? `holidays.${kind}Tomorrow` : `holidays.${kind}`, { name: holiday.name })}
    />
  );
}
