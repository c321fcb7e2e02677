import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/data/FallbackScreen';
import { SyncBanner } from '@/components/data/SyncBanner';
import { Screen } from '@/components/layout/Screen';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { CircleButton } from '@/components/ui/CircleButton';
import { PersonCard } from '@/components/ui/PersonCard';
import { type Patient, usePatient } from '@/features/patients/queries';
import type { ScreenProps } from '@/routes';
import { useServerQuery } from '@/sync/useServerQuery';

import { DocumentFooter } from '../components/detail/DocumentFooter';
import { DocumentMenuButton } from '../components/detail/DocumentMenuButton';
import { DocumentPreview } from '../components/detail/DocumentPreview';
import { SignatureSummary } from '../components/detail/SignatureSummary';
import { DocumentStatusChip } from '../components/DocumentStatusChip';
import { StepProgress } from '../components/StepProgress';
import { documentQuery, type PatientDocument } from '../queries';
import { useDocumentActions } from '../useDocumentActions';

type DocumentDetailProps = { document: PatientDocument; patient: Patient; onRefresh: () => Promise<unknown> };

function DocumentDetail({ document, patient, onRefresh }: DocumentDetailProps): ReactNode {
  const { t } = useTranslation(['documents', 'common']);
  const navigation = useNavigation();
  const actions = useDocumentActions(document, patient);
  const isDraft = document.state === 'draft';

  function openRecord(): void {
    navigation.navigate('PatientRecord', { patientId: patient.id, tab: 'documents' }, { pop: true });
  }

  return (
    <Screen glow={isDraft ? 'warm' : 'cool'}>
      <ScreenHeader title={t(`templates.${document.template}.name`)} exit="back">
        {isDraft && (
          <CircleButton icon="pencil" label={t('common:actions.edit')} onPress={actions.editDraft} />
        )}
        <DocumentMenuButton document={document} actions={actions} />
      </ScreenHeader>
      {/* The key scrolls back to the top, where a new state is shown. */}
      <ScreenContent key={document.state} onRefresh={onRefresh}>
        {isDraft && <StepProgress step="preview" />}
        <SyncBanner />
        <PersonCard
          name={patient.name}
          subtitle={<DocumentStatusChip documentId={document.id} status={document.status} />}
          onPress={openRecord}
        />
        <SignatureSummary document={document} />
        <DocumentPreview content={document.content} />
      </ScreenContent>
      <DocumentFooter document={document} patient={patient} actions={actions} />
    </Screen>
  );
}

export function DocumentDetailScreen({ route }: ScreenProps<'DocumentDetail'>): ReactNode {
  const query = useServerQuery(documentQuery, route.params.documentId);
  const patientQuery = usePatient(query.data?.patient);
  if (!query.data || !patientQuery.data) {
    return <FallbackScreen query={query.data ? patientQuery : query} />;
  }
  return <DocumentDetail document={query.data} patient={patientQuery.data} onRefresh={query.refetch} />;
}
