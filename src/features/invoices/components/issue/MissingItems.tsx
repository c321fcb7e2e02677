import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/client';
import { useOverlay } from '@/components/overlays/OverlayProvider';
import { IconAvatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { usePatientsById } from '@/features/patients/queries';
import { updatePatientWrite } from '@/features/patients/writes';
import { useOutbox } from '@/sync/useOutbox';

import { CpfSheet } from './CpfSheet';

type MissingItem = Schemas['InvoiceMissingItem'];

type MissingItemsProps = {
  items: MissingItem[];
  onPatientSaved: () => Promise<unknown>;
  onSkipPayments: (paymentIds: string[]) => void;
};

export function MissingItems({ items, onPatientSaved, onSkipPayments }: MissingItemsProps): ReactNode {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const openOverlay = useOverlay();
  const outbox = useOutbox();
  const patientsById = usePatientsById();
  // Both kinds of document can lack the same item.
  const itemsByKey = new Map(items.map((item) => [`${item.requirement}/${item.patient_id ?? ''}`, item]));
  const getTitle = (item: MissingItem): string =>
    t(`requirements.${item.requirement}.title`, { name: item.person_name });

  function askForCpf(item: MissingItem, patientId: string): void {
    void openOverlay((close) => (
      <CpfSheet
        title={getTitle(item)}
        onSave={async (cpf) => {
          await outbox.submitWrite(updatePatientWrite, { patientId, changes: { [item.requirement]: cpf } });
          await onPatientSaved();
        }}
        onSkip={() => {
          close();
          onSkipPayments(item.payment_ids);
        }}
        onDismiss={close}
      />
    ));
  }

  function getFixAction(item: MissingItem): (() => void) | undefined {
    switch (item.requirement) {
      case 'gateway':
        return undefined;
      case 'tax_settings':
        return () => navigation.navigate('TaxSettings');
      case 'certificate':
      case 'certificate_renewal':
        return () => navigation.navigate('Certificate');
      case 'account_cpf':
        return () => navigation.navigate('Profile');
      case 'cpf':
      case 'guardian_cpf':
      case 'payer_cpf':
        return () => askForCpf(item, item.patient_id ?? '');
    }
  }

  return (
    <RowGroup label={t('issue.missing')}>
      {[...itemsByKey].map(([key, item]) => (
        <ListRow
          key={key}
          title={getTitle(item)}
          subtitle={t(`requirements.${item.requirement}.hint`, {
            name: patientsById.get(item.patient_id ?? '')?.name,
          })}
          leading={<IconAvatar icon="alert" tone="warning" />}
          onPress={getFixAction(item)}
        />
      ))}
    </RowGroup>
  );
}
