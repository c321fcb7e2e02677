import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';

import { ENTITY_APPEARANCES, type EntityKind } from '../entityKinds';

type EntityEmptyStateProps = {
  kind: EntityKind;
  /** Omit it when the screen's footer has the call to action. */
  onAdd?: () => void;
};

export function EntityEmptyState({ kind, onAdd }: EntityEmptyStateProps): ReactNode {
  const { t } = useTranslation('supervision');
  return (
    <EmptyState
      icon={ENTITY_APPEARANCES[kind].icon}
      title={t(`${kind}.emptyTitle`)}
      message={t(`${kind}.emptyMessage`)}
    >
      {onAdd && <ActionButton label={t(`${kind}.addFirst`)} onPress={onAdd} />}
    </EmptyState>
  );
}
