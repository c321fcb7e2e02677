import NativeDateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';

import { useCurrentLanguage } from '@/i18n';
import { usePalette } from '@/theme';
import type { PlainDate } from '@/utils/plainDates';

export type DateTimePickerProps = {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:mm, by `mode`. */
  value: string;
  minDate?: PlainDate;
  maxDate?: PlainDate;
  /** Makes a distant year quick to reach, as for a birth date. */
  startsOnYear?: boolean;
  onChange: (value: string) => void;
  onDismiss?: () => void;
};

export type DateTimePickerService = {
  /** A dialog reports one final value. An inline picker reports each change, and needs a confirm button. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
};

function NativePicker({
  mode,
  label,
  value,
  minDate,
  maxDate,
  startsOnYear,
  onChange,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const palette = usePalette();
  const iosDisplay = mode === 'date' && !startsOnYear ? 'inline' : 'spinner';
  return (
    <NativeDateTimePicker
      mode={mode}
      accessibilityLabel={label}
      value={dayjs(mode === 'date' ? value : `2000-06-15T${value}`).toDate()}
      minimumDate={minDate ? dayjs(minDate).toDate() : undefined}
      maximumDate={maxDate ? dayjs(maxDate).endOf('day').toDate() : undefined}
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      startOnYearSelection={startsOnYear}
      is24Hour
      locale={useCurrentLanguage()}
      themeVariant={palette.scheme}
      accentColor={palette.accentText}
      onValueChange={(_, date) => onChange(dayjs(date).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm'))}
      onDismiss={onDismiss}
    />
  );
}

export const deviceDateTimePicker: DateTimePickerService = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  Picker: NativePicker,
};
