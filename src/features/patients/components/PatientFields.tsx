import { type ReactNode, useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/forms/FieldRow';
import { FormSwitch } from '@/components/forms/FormChoices';
import { FormDateTime } from '@/components/forms/FormDateTime';
import { FormInput } from '@/components/forms/FormInput';
import { IconAvatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';
import { useAccountCalendar } from '@/sync/useAccount';

import type { PatientFormValues } from '../patientFormValues';

const MAX_NAME_LENGTH = 120;
const MAX_NOTES_LENGTH = 5000;

type ContactFieldsProps = { control: Control<PatientFormValues>; contact: 'guardian' | 'payer' };

/** Collapsed until it is opened or has a value. Any value makes the name required. */
function ContactFields({ control, contact }: ContactFieldsProps): ReactNode {
  const { t } = useTranslation('patients');
  const isGuardian = contact === 'guardian';
  const hasValue = useWatch({
    control,
    compute: (values) =>
      Boolean(values[`${contact}_name`] || values[`${contact}_cpf`] || (isGuardian && values.guardian_phone)),
  });
  const [isExpanded, setIsExpanded] = useState(hasValue);

  if (!isExpanded) {
    return (
      <RowGroup>
        <ListRow
          title={t(`${contact}.add`)}
          subtitle={t(`${contact}.description`)}
          leading={<IconAvatar icon="add" />}
          trailing={null}
          onPress={() => setIsExpanded(true)}
        />
      </RowGroup>
    );
  }
  return (
    <Card label={t(`${contact}.title`)} gap="md">
      <Typography variant="secondary">{t(`${contact}.description`)}</Typography>
      <FormInput
        control={control}
        name={`${contact}_name`}
        kind="name"
        label={t(`fields.${contact}_name`)}
        maxLength={MAX_NAME_LENGTH}
        isOptional={!hasValue}
      />
      {isGuardian && (
        <FormInput
          control={control}
          name="guardian_phone"
          kind="phone"
          label={t('fields.guardian_phone')}
          isOptional={!hasValue}
        />
      )}
      <FormInput
        control={control}
        name={`${contact}_cpf`}
        kind="cpf"
        label={t(`fields.${contact}_cpf`)}
        isOptional
      />
    </Card>
  );
}

type PatientFieldsProps = {
  control: Control<PatientFormValues>;
  /** Set for a patient who was imported without one. */
  isBirthDateOptional?: boolean;
};

export function PatientFields({ control, isBirthDateOptional }: PatientFieldsProps): ReactNode {
  const { t } = useTranslation('patients');
  const { currentDate } = useAccountCalendar();
  const hasGuardianPhone = useWatch({ control, name: 'guardian_phone' }) !== '';
  return (
    <>
      <FormInput
        control={control}
        name="name"
        kind="name"
        label={t('fields.name')}
        maxLength={MAX_NAME_LENGTH}
      />
      <FormDateTime
        control={control}
        name="birth_date"
        mode="date"
        label={t('fields.birth_date')}
        maxDate={currentDate}
        isOptional={isBirthDateOptional}
        startsOnYear
      />
      <FormInput
        control={control}
        name="phone"
        kind="phone"
        label={t('fields.phone')}
        isOptional={hasGuardianPhone}
      />
      <FormInput control={control} name="email" kind="email" label={t('fields.email')} isOptional />
      <FieldRow minWidths={[160, 170]}>
        <FormInput control={control} name="cpf" kind="cpf" label={t('fields.cpf')} isOptional />
        <FormInput
          control={control}
          name="default_price"
          kind="money"
          label={t('fields.default_price')}
          isOptional
        />
      </FieldRow>
      <RowGroup>
        <FormSwitch
          control={control}
          name="reminders_enabled"
          label={t('fields.reminders_enabled')}
          description={t('remindersDescription')}
        />
      </RowGroup>
      <ContactFields control={control} contact="guardian" />
      <ContactFields control={control} contact="payer" />
      <FormInput
        control={control}
        name="notes"
        kind="multiline"
        label={t('fields.notes')}
        maxLength={MAX_NOTES_LENGTH}
        isOptional
      />
    </>
  );
}
