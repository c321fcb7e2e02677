import { useMemo } from 'react';

import { i18next } from '@/i18n';
import type { Tone } from '@/theme';

import { BottomSheet } from './BottomSheet';
import { useOverlay } from './OverlayProvider';
import { ActionButton, type ButtonVariant } from '../ui/ActionButton';
import { IconAvatar } from '../ui/Avatar';
import { Icon, type IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import type { Option } from '../ui/SegmentedControl';
import { Typography } from '../ui/Typography';

export type ListOption<Value> = Option<Value> & { description?: string; icon?: IconName; tone?: Tone };

type Question<Value> = {
  title: string;
  message?: string;
  answers: (Option<Value> & { variant?: ButtonVariant })[];
};
type Confirmation = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};
type Selection<Value> = { title: string; options: ListOption<Value>[]; selectedValue?: Value };

/** Each resolves to undefined, or to false, if the sheet is dismissed. */
type Dialogs = {
  askQuestion: <Value>(question: Question<Value>) => Promise<Value | undefined>;
  askConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  selectOption: <Value>(selection: Selection<Value>) => Promise<Value | undefined>;
};

export function useDialogs(): Dialogs {
  const openOverlay = useOverlay();
  return useMemo(() => {
    function askQuestion<Value>({ title, message, answers }: Question<Value>): Promise<Value | undefined> {
      return openOverlay<Value>((close) => (
        <BottomSheet title={title} onDismiss={close}>
          {message !== undefined && <Typography color="textSecondary">{message}</Typography>}
          {answers.map(({ value, label, variant }, index) => (
            <ActionButton
              key={label}
              label={label}
              variant={variant ?? (index === 0 ? 'primary' : 'secondary')}
              onPress={() => close(value)}
            />
          ))}
        </BottomSheet>
      ));
    }

    async function askConfirmation({
      confirmLabel,
      cancelLabel,
      isDestructive,
      ...texts
    }: Confirmation): Promise<boolean> {
      const answer = await askQuestion({
        ...texts,
        answers: [
          { value: true, label: confirmLabel, variant: isDestructive ? 'danger' : 'primary' },
          { value: false, label: cancelLabel ?? i18next.t('actions.cancel') },
        ],
      });
      return answer === true;
    }

    function selectOption<Value>({
      title,
      options,
      selectedValue,
    }: Selection<Value>): Promise<Value | undefined> {
      return openOverlay<Value>((close) => (
        <BottomSheet title={title} onDismiss={close}>
          <RowGroup>
            {options.map(({ value, label, description, icon, tone }) => (
              <ListRow
                key={label}
                title={label}
                subtitle={description}
                leading={icon && <IconAvatar icon={icon} tone={tone} />}
                trailing={value === selectedValue ? <Icon name="checkmark" color="accentText" /> : null}
                isSelected={value === selectedValue}
                onPress={() => close(value)}
              />
            ))}
          </RowGroup>
        </BottomSheet>
      ));
    }

    return { askQuestion, askConfirmation, selectOption };
  }, [openOverlay]);
}
