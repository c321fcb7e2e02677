import type { IconName } from '@/components/ui/Icon';
import { STATUS_APPEARANCES } from '@/features/scheduling/sessionStatus';
import { i18next } from '@/i18n';
import type { RouteTarget } from '@/routes';
import type { Tone } from '@/theme';
import { formatDate } from '@/utils/dateFormatting';
import { formatAmount } from '@/utils/money';
import { capitalizeText } from '@/utils/text';

import type { HistoryEvent } from './queries';

type EventDescription = { icon: IconName; tone: Tone; detail?: string; route?: RouteTarget };

const DOCUMENT_TONES = {
  document_sent: 'neutral',
  document_signed: 'success',
  document_declined: 'danger',
} as const;

export function describeHistoryEvent(event: HistoryEvent, patientId: string): EventDescription {
  switch (event.event_kind) {
    case 'session':
      return {
        ...STATUS_APPEARANCES[event.detail],
        detail: capitalizeText(i18next.t(`scheduling:statuses.${event.detail}`)),
        route: { name: 'SessionDetail', params: { sessionId: event.id } },
      };
    case 'note':
      return {
        icon: 'create-outline',
        tone: 'info',
        detail: i18next.t('records:history.noteDate', { date: formatDate(event.detail, 'dayMonth') }),
        route: { name: 'NoteDetail', params: { noteId: event.id } },
      };
    case 'anamnesis_sent':
    case 'anamnesis_answered':
      return {
        icon: 'clipboard-outline',
        tone: event.event_kind === 'anamnesis_sent' ? 'neutral' : 'success',
        route: { name: 'PatientRecord', params: { patientId, tab: 'anamnesis' } },
      };
    case 'assessment':
      return {
        icon: 'pulse',
        tone: 'warning',
        detail: event.detail,
        route: { name: 'AssessmentResult', params: { resultId: event.id } },
      };
    case 'document_sent':
    case 'document_signed':
    case 'document_declined':
      return {
        icon: 'document-text-outline',
        tone: DOCUMENT_TONES[event.event_kind],
        detail: i18next.t(`documents:templates.${event.detail}.name`),
        route: { name: 'DocumentDetail', params: { documentId: event.id } },
      };
    case 'payment':
      return {
        icon: 'wallet-outline',
        tone: 'success',
        detail: formatAmount(event.detail),
        route: { name: 'Payment', params: { paymentId: event.id } },
      };
    case 'note_moved':
      return { icon: 'swap-horizontal', tone: 'neutral' };
    case 'export':
      return { icon: 'share-outline', tone: 'neutral' };
  }
}
