import dayjs from 'dayjs';

import { convertToCents, sumCents } from '@/utils/money';
import type { PlainDate } from '@/utils/plainDates';

import type { Entry, Package } from './queries';

export const MAX_SESSION_COUNT = 200;
export const MAX_INSTALLMENT_COUNT = 12;

type Installment = { cents: number; dueDate: PlainDate };

export function isPackageOpen(sessionPackage: Package): boolean {
  return (
    sessionPackage.closed_date === null && sessionPackage.used_session_count < sessionPackage.session_count
  );
}

/** Previews the server's split: monthly, with the rounding remainder on the first installment. */
export function previewInstallments(
  totalCents: number,
  installmentCount: number,
  firstDueDate: PlainDate,
): Installment[] {
  const baseCents = Math.floor(totalCents / installmentCount);
  return Array.from({ length: installmentCount }, (_, index) => ({
    cents: index === 0 ? baseCents + (totalCents % installmentCount) : baseCents,
    dueDate: dayjs(firstDueDate).add(index, 'month').format('YYYY-MM-DD'),
  }));
}

/** Values the used sessions at the package's own rate. */
export function computePackageBalance(
  sessionPackage: Package,
  entries: Entry[],
): { usedCents: number; paidCents: number } {
  const totalCents = convertToCents(sessionPackage.total_amount);
  return {
    usedCents: Math.round((totalCents * sessionPackage.used_session_count) / sessionPackage.session_count),
    paidCents: sumCents(entries.filter(({ status }) => status === 'received')),
  };
}
