import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { translateErrorBody } from '@/api/errorMessages';
import { useDialogs } from '@/components/overlays/useDialogs';
import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { DetailList } from '@/components/ui/DetailList';
import { DottedSeparator } from '@/components/ui/DottedSeparator';
import { Column } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { useOpenRoute } from '@/routes/useOpenRoute';
import type { RefusedGroup } from '@/sync/outboxItems';
import { useOutbox } from '@/sync/useOutbox';

import { useWriteDescriber } from '../useWriteDescriber';

export function RefusedWriteCard({ item, refusal, dependents }: RefusedGroup): ReactNode {
  const { t } = useTranslation(['offline', 'common']);
  const outbox = useOutbox();
  const openRoute = useOpenRoute();
  const { askConfirmation } = useDialogs();
  const describeWrite = useWriteDescriber();
  const { title, details } = describeWrite(item);
  const editRoute = outbox.getDefinition(item).getEditRoute?.(item.input, item.id);

  async function discardItem(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('discard.title'),
      message: t('discard.message', { count: dependents.length }),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await outbox.discardRefusedItem(item.id);
    }
  }

  return (
    <Card gap="md">
      <Typography role="heading" variant="rowTitle">
        {title}
      </Typography>
      <Banner tone="danger" message={translateErrorBody(refusal)} />
      <DetailList details={details} />
      {dependents.length > 0 && (
        <Column gap="sm">
          <DottedSeparator />
          <Typography variant="label">{t('dependents', { count: dependents.length })}</Typography>
          {dependents.map((dependent) => (
            <Typography key={dependent.id}>{describeWrite(dependent).title}</Typography>
          ))}
        </Column>
      )}
      <Column gap="xs">
        {editRoute && <ActionButton label={t('common:actions.edit')} onPress={() => openRoute(editRoute)} />}
        <ActionButton
          variant={editRoute ? 'plain' : 'danger'}
          label={t('common:actions.discard')}
          onPress={discardItem}
        />
      </Column>
    </Card>
  );
}
