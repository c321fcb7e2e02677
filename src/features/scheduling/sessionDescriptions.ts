import type { Schemas } from '@/api/client';
import { i18next } from '@/i18n';
import type { WriteDescription } from '@/sync/definitions';
import { formatDate } from '@/utils/dateFormatting';
import { convertToLocal } from '@/utils/instants';
import { convertDecimalToInput } from '@/utils/money';

/** Lists the given fields for the review of a refused write. */
export function describeSessionFields(
  fields: Schemas['PatchedSessionEditRequest'],
  timeZone: string,
): WriteDescription['details'] {
  const start = fields.start ? convertToLocal(fields.start, timeZone) : undefined;
  return [
    { label: i18next.t('scheduling:fields.date'), value: start && formatDate(start.date, 'long') },
    { label: i18next.t('scheduling:fields.time'), value: start?.time },
    {
      label: i18next.t('scheduling:fields.duration'),
      value: fields.duration_minutes ? `${fields.duration_minutes} min` : undefined,
    },
    {
      label: i18next.t('scheduling:fields.modality'),
      value: fields.modality && i18next.t(`scheduling:modalities.${fields.modality}`),
    },
    {
      label: i18next.t('scheduling:fields.price'),
      value: fields.price === null ? i18next.t('agenda:freeOfCharge') : convertDecimalToInput(fields.price),
    },
  ];
}
