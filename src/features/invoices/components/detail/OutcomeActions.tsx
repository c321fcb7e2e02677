import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/client';
import { useServerAction } from '@/components/data/useServerAction';
import { useDialogs } from '@/components/overlays/useDialogs';
import { IconAvatar } from '@/components/ui/Avatar';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Tone } from '@/theme';
import { playCommitHaptic } from '@/utils/haptics';

import { type Invoice, INVOICE_RESOURCES } from '../../queries';

type Outcome = Schemas['InvoiceOutcomeRequest']['outcome'];

const APPEARANCES: Record<Outcome, { icon: IconName; tone: Tone }> = {
  rejected: { icon: 'alert', tone: 'warning' },
  issued_elsewhere: { icon: 'checkmark', tone: 'neutral' },
  cancelled: { icon: 'close', tone: 'danger' },
};

function listOutcomes({ kind, state, is_external, payments }: Invoice): Outcome[] {
  if (state === 'rejected') {
    // The payments of a rejected document are unlocked, so they may have been undone.
    return payments.length > 0 ? ['issued_elsewhere'] : [];
  }
  if (state === 'cancelled' || (kind === 'nfse' && !is_external)) {
    return [];
  }
  if (state === 'queued') {
    return ['rejected', 'issued_elsewhere', 'cancelled'];
  }
  return is_external ? ['cancelled'] : ['rejected', 'cancelled'];
}

/** Records what happened to a document outside the app. */
export function OutcomeActions({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation(['invoices', 'common']);
  const { askConfirmation } = useDialogs();
  const outcomes = listOutcomes(invoice);

  const report = useServerAction(async (api, outcome: Outcome) => {
    if (invoice.state === 'rejected') {
      // A rejected document has released its payments, so covering them again takes a new one.
      const body = { payment_ids: invoice.payments, kinds: [invoice.kind], is_external: true };
      await api.POST('/invoices', { body });
    } else {
      await api.POST('/invoices/{id}/outcome', { params: { path: { id: invoice.id } }, body: { outcome } });
    }
    playCommitHaptic();
  }, INVOICE_RESOURCES);

  async function confirmOutcome(outcome: Outcome): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t(`outcomes.${outcome}.question`),
      message: t(`outcomes.${outcome}.messages.${invoice.kind}`),
      confirmLabel: t(`outcomes.${outcome}.label`),
      cancelLabel: t('common:actions.back'),
      isDestructive: outcome !== 'issued_elsewhere',
    });
    if (isConfirmed) {
      report.run(outcome);
    }
  }

  return (
    outcomes.length > 0 && (
      <RowGroup>
        {outcomes.map((outcome) => (
          <ListRow
            key={outcome}
            title={t(`outcomes.${outcome}.label`)}
            leading={<IconAvatar {...APPEARANCES[outcome]} />}
            onPress={() => confirmOutcome(outcome)}
          />
        ))}
      </RowGroup>
    )
  );
}
