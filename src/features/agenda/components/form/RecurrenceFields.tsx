import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSegments, FormSwitch } from '@/components/forms/FormChoices';
import { FormDateTime } from '@/components/forms/FormDateTime';
import { useDateTimePicker } from '@/components/forms/useDateTimePicker';
import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { DottedSeparator } from '@/components/ui/DottedSeparator';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stack';
import { Stepper } from '@/components/ui/Stepper';
import { useAccountCalendar } from '@/sync/useAccount';
import type { QueryResult } from '@/sync/useServerQuery';
import { formatDate } from '@/utils/dateFormatting';

import { ScheduleWarnings } from './ScheduleWarnings';
import { MAX_OCCURRENCE_COUNT, MIN_OCCURRENCE_COUNT, type SessionFormValues } from '../../sessionFormValues';
import type { SchedulePreview } from '../../useSchedulePreview';

const RULES = ['none', 'weekly', 'biweekly', 'monthly'] as const;

type RecurrenceFieldsProps = {
  form: UseFormReturn<SessionFormValues>;
  sessionCount: number;
  preview: QueryResult<SchedulePreview>;
};

export function RecurrenceFields({
  form: { control, setValue },
  sessionCount,
  preview,
}: RecurrenceFieldsProps): ReactNode {
  const { t } = useTranslation(['agenda', 'scheduling']);
  const { toLocal } = useAccountCalendar();
  const pickDate = useDateTimePicker();
  const [rule, date, endDate, occurrenceCount, skipsHolidays] = useWatch({
    control,
    name: ['rule', 'date', 'end_date', 'occurrence_count', 'skips_holidays'],
  });
  const lastDate = preview.data && toLocal(preview.data.last_start).date;

  async function pickEndDate(): Promise<void> {
    setValue(
      'end_date',
      (await pickDate({ mode: 'date', label: t('form.endDate'), value: lastDate ?? date, minDate: date })) ??
        '',
    );
  }

  const stepper = (
    <Stepper
      value={occurrenceCount}
      min={MIN_OCCURRENCE_COUNT}
      max={MAX_OCCURRENCE_COUNT}
      decrementLabel={t('form.fewerSessions')}
      incrementLabel={t('form.moreSessions')}
      onChange={(count) => setValue('occurrence_count', count)}
    />
  );

  return (
    <Card label={t('scheduling:fields.rule')}>
      <FormSegments
        control={control}
        name="rule"
        label={t('scheduling:fields.rule')}
        options={RULES.map((value) => ({ value, label: t(`scheduling:rules.${value}`) }))}
      />
      {rule !== 'none' && (
        <Column>
          <ListRow
            title={t('sessionCount', { count: sessionCount })}
            subtitle={lastDate && t('form.lastSession', { date: formatDate(lastDate, 'long') })}
            trailing={endDate ? null : stepper}
          />
          {endDate ? (
            <>
              <FormDateTime
                control={control}
                name="end_date"
                mode="date"
                label={t('form.endDate')}
                minDate={date}
              />
              <ActionButton
                variant="link"
                label={t('form.chooseCount')}
                onPress={() => setValue('end_date', '')}
              />
            </>
          ) : (
            <ActionButton variant="link" label={t('form.chooseEndDate')} onPress={pickEndDate} />
          )}
          {/* Below the stepper, a warning that appears does not move the button that is being pressed. */}
          <Column gap="sm">
            <ScheduleWarnings preview={preview} skipsHolidays={skipsHolidays} />
            <DottedSeparator />
          </Column>
          <FormSwitch control={control} name="skips_holidays" label={t('form.skipHolidays')} />
          <DottedSeparator />
          <FormSwitch
            control={control}
            name="renews_automatically"
            label={t('renewal.label')}
            description={t('renewal.description')}
          />
        </Column>
      )}
    </Card>
  );
}
