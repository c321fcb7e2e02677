import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';

import { FileStep } from '../components/FileStep';
import { PreviewStep } from '../components/PreviewStep';
import { type ImportOutcome, ResultStep } from '../components/ResultStep';
import type { Spreadsheet } from '../requests';

export function PatientImportScreen(): ReactNode {
  const { t } = useTranslation('patientImport');
  const [spreadsheet, setSpreadsheet] = useState<Spreadsheet>();
  const [outcome, setOutcome] = useState<ImportOutcome>();

  function renderStep(): ReactNode {
    if (outcome) {
      return <ResultStep outcome={outcome} />;
    }
    return spreadsheet ? (
      <PreviewStep spreadsheet={spreadsheet} onChange={setSpreadsheet} onImport={setOutcome} />
    ) : (
      <FileStep onRead={setSpreadsheet} />
    );
  }

  return (
    <Screen>
      <ScreenHeader exit="back" title={t('title')} />
      {renderStep()}
    </Screen>
  );
}
