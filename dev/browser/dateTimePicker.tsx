import type { DateTimePickerProps, DateTimePickerService } from '@/services/dateTimePicker';
import type { ReactNode } from 'react';

function BrowserPicker({ mode, label, value, minDate, maxDate, onChange }: DateTimePickerProps): ReactNode {
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      min={minDate}
      max={maxDate}
      onChange={(event) => onChange(event.target.value || value)}
      style={{ padding: 14, borderRadius: 14, border: '1px solid gray', fontSize: 18 }}
    />
  );
}

export const browserDateTimePicker: DateTimePickerService = { presentation: 'inline', Picker: BrowserPicker };
