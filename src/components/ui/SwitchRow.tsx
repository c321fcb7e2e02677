import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { LIGHT_PALETTE, usePalette } from '@/theme';

import { ListRow } from './ListRow';

export type SwitchRowProps = {
  label: string;
  description?: string;
  leading?: ReactNode;
  isDisabled?: boolean;
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({
  label,
  description,
  leading,
  isDisabled,
  value,
  onChange,
}: SwitchRowProps): ReactNode {
  const palette = usePalette();
  return (
    <ListRow
      title={label}
      subtitle={description}
      leading={leading}
      trailing={
        <Switch
          accessible
          // Unlike View, Switch does not pass aria-label to the native view.
          accessibilityLabel={label}
          disabled={isDisabled}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: palette.fieldBorder, true: palette.accentMark }}
          thumbColor={LIGHT_PALETTE.onPrimary}
        />
      }
    />
  );
}
