import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme';

import type { InvoiceSummary } from '../queries';

type DisplayState = InvoiceSummary['state'] | 'waiting_for_import' | 'issued_elsewhere';

const APPEARANCES: Record<DisplayState, { icon: IconName; tone: Tone }> = {
  queued: { icon: 'time-outline', tone: 'info' },
  waiting_for_import: { icon: 'hourglass-outline', tone: 'warning' },
  issued: { icon: 'checkmark-circle', tone: 'success' },
  issued_elsewhere: { icon: 'checkmark-circle-outline', tone: 'neutral' },
  rejected: { icon: 'alert-circle', tone: 'danger' },
  cancelling: { icon: 'time-outline', tone: 'warning' },
  cancelled: { icon: 'close-circle-outline', tone: 'neutral' },
};

function getDisplayState({ kind, state, is_external }: InvoiceSummary): DisplayState {
  if (state === 'queued' && kind === 'health_receipt') {
    return 'waiting_for_import';
  }
  return state === 'issued' && is_external ? 'issued_elsewhere' : state;
}

export function InvoiceStateChip({ invoice }: { invoice: InvoiceSummary }): ReactNode {
  const { t } = useTranslation('invoices');
  const state = getDisplayState(invoice);
  // The kind selects the grammatical gender: nota emitida, recibo emitido.
  return <Chip {...APPEARANCES[state]} label={t(`states.${state}.${invoice.kind}`)} />;
}
