import { i18next } from '@/i18n';
import { formatAmount, formatCents, sumCents } from '@/utils/money';
import { getFirstName } from '@/utils/text';

import { sortEntries } from './entries';
import { describeService } from './entryTexts';
import type { Entry } from './queries';

type Statement = { patientName: string; entries: Entry[]; timeZone: string; pixCode: string | undefined };

export function buildStatementMessage({ patientName, entries, timeZone, pixCode }: Statement): string {
  const lines = sortEntries(entries).map(
    (entry) => `${describeService(entry, timeZone)}: ${formatAmount(entry.amount)}`,
  );
  const paragraphs = [
    i18next.t('finances:statement.greeting', { name: getFirstName(patientName) }),
    lines.join('\n'),
    i18next.t('finances:statement.total', { amount: formatCents(sumCents(entries)) }),
    pixCode && `${i18next.t('finances:statement.pixLabel')}\n${pixCode}`,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
