import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import type { RouteTarget } from '@/routes';
import { useOpenRoute } from '@/routes/useOpenRoute';

import type { Invoice } from '../../queries';

type FixRoute = Extract<RouteTarget, { name: 'Certificate' | 'EditPatient' | 'TaxSettings' }>;

function getFixRoute({ error_reason, patient }: Invoice): FixRoute | undefined {
  switch (error_reason) {
    case 'certificate':
      return { name: 'Certificate', params: undefined };
    case 'customer_cpf':
    case 'import_failed':
      return patient === null ? undefined : { name: 'EditPatient', params: { patientId: patient } };
    case 'city_not_supported':
    case 'issuer_not_registered':
    case 'municipal_registration':
    case 'series_in_use':
    case 'tax_codes':
    case 'tax_regime':
      return { name: 'TaxSettings', params: undefined };
    case 'cancellation_not_allowed':
    case 'service_unavailable':
    case 'other':
    case '':
      return undefined;
  }
}

function getErrorKind({ state }: Invoice): 'rejected' | 'cancellationRefused' | 'unanswered' {
  if (state === 'rejected') {
    return 'rejected';
  }
  return state === 'issued' ? 'cancellationRefused' : 'unanswered';
}

export function InvoiceErrorCard({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation('invoices');
  const openRoute = useOpenRoute();
  const fixRoute = getFixRoute(invoice);
  if (invoice.error_reason === '') {
    return null;
  }
  return (
    <Card isHighlighted label={t(`detail.errorTitles.${getErrorKind(invoice)}`)}>
      <Typography role="alert">{t(`errorReasons.${invoice.error_reason}`)}</Typography>
      {invoice.error_detail !== '' && (
        <Typography selectable variant="secondary">
          {t('detail.officialError', { text: invoice.error_detail })}
        </Typography>
      )}
      {fixRoute && (
        <ActionButton
          variant="link"
          icon="create-outline"
          label={t(`detail.fix.${fixRoute.name}`)}
          onPress={() => openRoute(fixRoute)}
        />
      )}
    </Card>
  );
}
