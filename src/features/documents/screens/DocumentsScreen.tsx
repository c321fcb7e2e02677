import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryList } from '@/components/data/QueryList';
import { SyncBanner } from '@/components/data/SyncBanner';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useDialogs } from '@/components/overlays/useDialogs';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { PillTabs } from '@/components/ui/PillTabs';
import { usePatientsById } from '@/features/patients/queries';
import { usePatientPicker } from '@/features/patients/usePatientPicker';
import type { ScreenProps } from '@/routes';
import { usePaginatedQuery } from '@/sync/useServerQuery';
import { SPACING } from '@/theme';

import { DocumentRow } from '../components/DocumentRow';
import { TemplateCards } from '../components/TemplateCards';
import { documentsQuery } from '../queries';
import { listTemplateOptions, type TemplateName } from '../templates';

const FILTERS = ['all', 'draft', 'sent', 'signed', 'declined'] as const;

export function DocumentsScreen({ navigation }: ScreenProps<'Documents'>): ReactNode {
  const { t } = useTranslation('documents');
  const openPatientPicker = usePatientPicker();
  const { selectOption } = useDialogs();
  const patientsById = usePatientsById();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const query = usePaginatedQuery(documentsQuery, filter === 'all' ? {} : { state: filter });

  function startDocument(template: TemplateName): Promise<void> {
    return openPatientPicker({
      onSelect: (patient) => navigation.navigate('NewDocument', { template, patientId: patient.id }),
    });
  }

  async function pickTemplate(): Promise<void> {
    const template = await selectOption({ title: t('templateQuestion'), options: listTemplateOptions() });
    if (template) {
      await startDocument(template);
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('title')} exit="back" />
      <QueryList
        query={query}
        layout="grouped"
        header={
          <>
            {query.data && <SyncBanner />}
            <TemplateCards onSelect={startDocument} />
            <View style={styles.filters}>
              <PillTabs
                options={FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
                value={filter}
                onChange={setFilter}
              />
            </View>
          </>
        }
        renderRow={(document) => (
          <DocumentRow document={document} patientName={patientsById.get(document.patient)?.name} />
        )}
        emptyState={
          filter === 'all' ? (
            <EmptyState icon="document-text" title={t('empty.title')} message={t('empty.message')}>
              <ActionButton label={t('empty.action')} onPress={pickTemplate} />
            </EmptyState>
          ) : (
            <EmptyState icon="funnel" title={t('noResults.title')} message={t(`noResults.${filter}`)}>
              <ActionButton
                variant="secondary"
                label={t('noResults.action')}
                onPress={() => setFilter('all')}
              />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}

// The tabs bring their own gutter and bottom padding.
const styles = StyleSheet.create({ filters: { marginHorizontal: -SPACING.lg, marginBottom: -SPACING.sm } });
