import type { ReactNode } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccountCalendar } from '@/sync/useAccount';
import { formatDate } from '@/utils/dateFormatting';
import { getYear } from '@/utils/plainDates';
import { capitalizeText } from '@/utils/text';

import type { FieldTexts } from './Field';
import { PickerField } from './PickerField';
import { type PickerOptions, useDateTimePicker } from './useDateTimePicker';
import { Icon } from '../ui/Icon';

type FormDateTimeProps<Values extends FieldValues> = FieldTexts &
  Omit<PickerOptions, 'value'> & { control: Control<Values>; name: FieldPathByValue<Values, string> };

/** Holds YYYY-MM-DD or HH:mm, by `mode`, or the empty string. */
export function FormDateTime<Values extends FieldValues>({
  control,
  name,
  hint,
  isOptional,
  ...options
}: FormDateTimeProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { currentDate } = useAccountCalendar();
  const pickValue = useDateTimePicker();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: !isOptional && t('errors.required') },
  });
  const value: string = field.value;
  const isDate = options.mode === 'date';

  async function openPicker(): Promise<void> {
    const pickedValue = await pickValue({ ...options, value: value || (isDate ? currentDate : '09:00') });
    if (pickedValue) {
      field.onChange(pickedValue);
    }
  }

  function formatValue(): string {
    const pattern = getYear(value) === getYear(currentDate) ? 'shortWeekdayDayMonth' : 'shortDayMonthYear';
    return isDate ? capitalizeText(formatDate(value, pattern)) : value;
  }

  return (
    <PickerField
      label={options.label}
      hint={hint}
      isOptional={isOptional}
      valueText={value ? formatValue() : undefined}
      errorMessage={fieldState.error?.message}
      leading={<Icon name={isDate ? 'calendar-clear-outline' : 'time-outline'} size={18} />}
      onPress={openPicker}
    />
  );
}
