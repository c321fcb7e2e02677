import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/forms/FormScreen';
import { FormPatient } from '@/features/patients/components/FormPatient';
import { type Patient, usePatientsById } from '@/features/patients/queries';
import { createSeriesWrite, createSessionWrite } from '@/features/scheduling/bookingWrites';
import type { ScreenProps } from '@/routes';
import { type AccountCalendar, useAccountCalendar } from '@/sync/useAccount';
import { useOutbox, useRefusedInput } from '@/sync/useOutbox';
import { MINUTE_MS } from '@/utils/instants';
import { convertDecimalToInput } from '@/utils/money';
import type { PlainDate } from '@/utils/plainDates';

import { RecurrenceFields } from '../components/form/RecurrenceFields';
import { ScheduleWarnings } from '../components/form/ScheduleWarnings';
import { SessionFields } from '../components/form/SessionFields';
import {
  convertToRecurrence,
  convertToSessionFields,
  convertToSessionFormValues,
  estimateSessionCount,
  type SessionFormValues,
} from '../sessionFormValues';
import { useSchedulePreview } from '../useSchedulePreview';

/** Returns the next full hour for today, and 09:00 for any other date. */
function getDefaultStart(date: PlainDate, { currentDate, toInstant, toLocal }: AccountCalendar): string {
  const inOneHour = toLocal(Date.now() + 60 * MINUTE_MS);
  return toInstant(
    date === currentDate
      ? { date: inOneHour.date, time: `${inOneHour.time.slice(0, 2)}:00` }
      : { date, time: '09:00' },
  );
}

export function NewSessionScreen({ navigation, route: { params } }: ScreenProps<'NewSession'>): ReactNode {
  const { t } = useTranslation('agenda');
  const calendar = useAccountCalendar();
  const outbox = useOutbox();
  const patient = usePatientsById().get(params.patientId ?? '');
  const refusedSession = useRefusedInput(createSessionWrite, params.refusedItemId);
  const refusedSeries = useRefusedInput(createSeriesWrite, params.refusedItemId)?.series;
  const [booking] = useState(
    () =>
      refusedSession ??
      refusedSeries ?? {
        id: randomUUID(),
        start: getDefaultStart(params.date ?? calendar.currentDate, calendar),
        patient: params.patientId,
        price: patient?.default_price ?? undefined,
      },
  );
  const form = useForm({ defaultValues: convertToSessionFormValues(booking, calendar) });
  const currentValues = useWatch({ control: form.control, compute: (values) => ({ ...values }) });
  const preview = useSchedulePreview(currentValues);
  const sessionCount =
    currentValues.end_date && preview.data ? preview.data.session_count : estimateSessionCount(currentValues);

  function applyDefaultPrice({ default_price }: Patient): void {
    const hasTypedPrice = form.getFieldState('price').isTouched && form.getValues('price') !== '';
    if (!hasTypedPrice) {
      form.setValue('price', convertDecimalToInput(default_price), {
        shouldValidate: default_price !== null,
      });
    }
  }

  function bookSessions(values: SessionFormValues): Promise<void> {
    const session = { id: booking.id, patient: values.patient, ...convertToSessionFields(values, calendar) };
    const recurrence = convertToRecurrence(values);
    if (!recurrence) {
      return outbox.submitWrite(createSessionWrite, session, params.refusedItemId);
    }
    const series = { ...session, ...recurrence, renews_automatically: values.renews_automatically };
    return outbox.submitWrite(createSeriesWrite, { series, sessionCount }, params.refusedItemId);
  }

  return (
    <FormScreen
      form={form}
      title={t('form.newTitle')}
      submitLabel={t('form.book', { count: sessionCount })}
      successMessage={t('form.booked', { count: sessionCount })}
      onSubmit={bookSessions}
      onSubmitted={
        params.date && params.date !== currentValues.date
          ? () => navigation.popTo('Tabs', { screen: 'Agenda', params: { date: currentValues.date } })
          : undefined
      }
    >
      <FormPatient control={form.control} name="patient" onSelect={applyDefaultPrice} />
      <SessionFields form={form} />
      <RecurrenceFields form={form} sessionCount={sessionCount} preview={preview} />
      {currentValues.rule === 'none' && <ScheduleWarnings preview={preview} />}
    </FormScreen>
  );
}
