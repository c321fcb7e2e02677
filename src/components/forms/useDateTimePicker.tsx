import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateTimePickerProps } from '@/services/dateTimePicker';
import { useServices } from '@/services/Services';

import { BottomSheet } from '../overlays/BottomSheet';
import { useOverlay } from '../overlays/OverlayProvider';
import { ActionButton } from '../ui/ActionButton';
import { Column } from '../ui/Stack';

export type PickerOptions = Omit<DateTimePickerProps, 'onChange' | 'onDismiss'>;

type PickerOverlayProps = { options: PickerOptions; onClose: (value?: string) => void };

function PickerOverlay({ options, onClose }: PickerOverlayProps): ReactNode {
  const { t } = useTranslation();
  const { presentation, Picker } = useServices().dateTimePicker;
  const [value, setValue] = useState(options.value);
  if (presentation === 'dialog') {
    return <Picker {...options} onChange={onClose} onDismiss={() => onClose()} />;
  }
  return (
    <BottomSheet title={options.label} onDismiss={onClose}>
      <Column align="center">
        <Picker {...options} value={value} onChange={setValue} />
      </Column>
      <ActionButton label={t('actions.done')} onPress={() => onClose(value)} />
    </BottomSheet>
  );
}

/** Returns a function that opens the platform's picker, and resolves to undefined if it is dismissed. */
export function useDateTimePicker(): (options: PickerOptions) => Promise<string | undefined> {
  const openOverlay = useOverlay();
  return (options) => openOverlay<string>((close) => <PickerOverlay options={options} onClose={close} />);
}
