import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/data/QueryList';
import { SyncBanner } from '@/components/data/SyncBanner';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { useDialogs } from '@/components/overlays/useDialogs';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Patient } from '@/features/patients/queries';
import { usePaginatedQuery } from '@/sync/useServerQuery';

import { DocumentRow } from './DocumentRow';
import { documentsQuery } from '../queries';
import { listTemplateOptions } from '../templates';

export function DocumentsTab({ patient }: { patient: Patient }): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const { selectOption } = useDialogs();
  const query = usePaginatedQuery(documentsQuery, { patient: patient.id });

  async function startDocument(): Promise<void> {
    const template = await selectOption({ title: t('templateQuestion'), options: listTemplateOptions() });
    if (template) {
      navigation.navigate('NewDocument', { template, patientId: patient.id });
    }
  }

  return (
    <>
      <QueryList
        query={query}
        layout="grouped"
        header={query.data && <SyncBanner />}
        renderRow={(document) => <DocumentRow document={document} />}
        emptyState={<EmptyState icon="document-text" title={t('empty.title')} message={t('empty.message')} />}
      />
      <ScreenFooter>
        <ActionButton icon="add" label={t('newDocument')} onPress={startDocument} />
      </ScreenFooter>
    </>
  );
}
