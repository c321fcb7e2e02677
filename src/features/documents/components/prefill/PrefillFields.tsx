import { Fragment, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/forms/Field';
import { FormSegments } from '@/components/forms/FormChoices';
import { FormInput, type FormInputProps } from '@/components/forms/FormInput';
import { SectionLabel } from '@/components/ui/RowGroup';

import { PeriodFields } from './PeriodFields';
import type { InputName, PrefillValues } from '../../prefillValues';
import type { PrefillForm } from '../../queries';

const FREQUENCIES = ['weekly', 'biweekly', 'monthly'] as const;
const MODALITIES = ['in_person', 'online'] as const;
const SECTIONS: { title: 'missing' | 'document' | 'practice'; names: InputName[] }[] = [
  { title: 'missing', names: ['patient_cpf', 'guardian_cpf', 'reg_number', 'psychologist_cpf'] },
  {
    title: 'document',
    names: [
      'fee',
      'frequency',
      'modality',
      'duration_minutes',
      'start_date',
      'requester',
      'condition',
      'purpose',
      'validity_days',
    ],
  },
  { title: 'practice', names: ['address', 'city'] },
];

type PrefillFieldsProps = { form: UseFormReturn<PrefillValues>; prefillForm: PrefillForm };

function PrefillField({ name, form, prefillForm }: PrefillFieldsProps & { name: InputName }): ReactNode {
  const { t } = useTranslation(['documents', 'scheduling']);
  const label = t(`inputs.${name}`);

  if (name === 'start_date') {
    return <PeriodFields form={form} prefillForm={prefillForm} />;
  }
  if (name === 'frequency' || name === 'modality') {
    const options =
      name === 'frequency'
        ? FREQUENCIES.map((value) => ({ value, label: t(`scheduling:rules.${value}`) }))
        : MODALITIES.map((value) => ({ value, label: t(`scheduling:modalities.${value}`) }));
    return (
      <Field label={label}>
        <FormSegments control={form.control} name={name} label={label} options={options} />
      </Field>
    );
  }

  const propsByName: Partial<Record<InputName, Partial<FormInputProps<PrefillValues>>>> = {
    patient_cpf: { kind: 'cpf', isOptional: true, hint: t('hints.savedToPatient') },
    guardian_cpf: { kind: 'cpf', isOptional: true, hint: t('hints.savedToPatient') },
    psychologist_cpf: { kind: 'cpf', hint: t('hints.savedToProfile') },
    reg_number: {
      hint: t('hints.savedToProfile'),
      inputProps: { placeholder: '06/123456', autoCorrect: false },
    },
    fee: { kind: 'money' },
    duration_minutes: { kind: 'integer' },
    requester: { kind: 'name', maxLength: 120 },
    // These two values continue a sentence.
    condition: {
      kind: 'multiline',
      maxLength: 2000,
      hint: t('hints.condition'),
      inputProps: { autoCapitalize: 'none' },
    },
    purpose: { maxLength: 300, hint: t('hints.purpose'), inputProps: { autoCapitalize: 'none' } },
    validity_days: { kind: 'integer' },
    address: { maxLength: 200, inputProps: { autoCapitalize: 'words', autoComplete: 'street-address' } },
    city: { kind: 'name', maxLength: 80, hint: t('hints.practice') },
  };
  return <FormInput {...propsByName[name]} control={form.control} name={name} label={label} />;
}

/** The fields of the inputs that the template's wording needs. */
export function PrefillFields(props: PrefillFieldsProps): ReactNode {
  const { t } = useTranslation('documents');
  return SECTIONS.map(({ title, names }) => {
    const neededNames = names.filter((name) => props.prefillForm.input_names.includes(name));
    return (
      <Fragment key={title}>
        {neededNames.length > 0 && <SectionLabel text={t(`sections.${title}`)} />}
        {neededNames.map((name) => (
          <PrefillField key={name} name={name} {...props} />
        ))}
      </Fragment>
    );
  });
}
