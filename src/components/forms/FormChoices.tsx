import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FieldTexts } from './Field';
import { PickerField } from './PickerField';
import { type ListOption, useDialogs } from '../overlays/useDialogs';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SwitchRow, type SwitchRowProps } from '../ui/SwitchRow';

type ChoiceProps<Values extends FieldValues, Name extends FieldPath<Values>> = FieldTexts & {
  control: Control<Values>;
  name: Name;
  options: ListOption<FieldPathValue<Values, Name>>[];
};

/** For two to four short options. */
export function FormSegments<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  label,
  options,
}: ChoiceProps<Values, Name>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return <SegmentedControl label={label} options={options} value={value} onChange={onChange} />;
}

/** For longer lists, which open in a sheet. */
export function FormSelect<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  options,
  ...texts
}: ChoiceProps<Values, Name>): ReactNode {
  const { t } = useTranslation();
  const { selectOption } = useDialogs();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { required: !texts.isOptional && t('errors.required') },
  });

  async function openOptions(): Promise<void> {
    const value = await selectOption({ title: texts.label, options, selectedValue: field.value });
    if (value !== undefined) {
      field.onChange(value);
    }
  }

  return (
    <PickerField
      {...texts}
      valueText={options.find((option) => option.value === field.value)?.label}
      errorMessage={fieldState.error?.message}
      hasChevron
      onPress={openOptions}
    />
  );
}

type FormSwitchProps<Values extends FieldValues> = Omit<SwitchRowProps, 'value' | 'onChange'> & {
  control: Control<Values>;
  name: FieldPathByValue<Values, boolean>;
};

export function FormSwitch<Values extends FieldValues>({
  control,
  name,
  ...rowProps
}: FormSwitchProps<Values>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow {...rowProps} value={value} onChange={onChange} />;
}
