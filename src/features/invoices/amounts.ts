import { convertToCents, formatCents } from '@/utils/money';

export function formatTotalAmount(rows: { amount: string }[]): string {
  return formatCents(rows.reduce((cents, row) => cents + convertToCents(row.amount), 0));
}
