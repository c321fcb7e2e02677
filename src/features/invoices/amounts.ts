import { sumCents } from '@/features/finances/entries';
import { formatCents } from '@/utils/money';

export function formatTotalAmount(rows: { amount: string }[]): string {
  return formatCents(sumCents(rows));
}
