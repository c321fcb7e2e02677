import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerAction } from '@/components/data/useServerAction';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { useDialogs } from '@/components/overlays/useDialogs';
import { ActionButton } from '@/components/ui/ActionButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { playCommitHaptic } from '@/utils/haptics';

import { filterRows, findUnmappedField, getPreviewOptions } from '../previews';
import { fetchPreview, type PreviewOptions, type Spreadsheet, submitImport } from '../requests';
import { ColumnMapping } from './ColumnMapping';
import { PreviewRowList } from './PreviewRowList';
import { PreviewSummary } from './PreviewSummary';
import type { ImportOutcome } from './ResultStep';

const SECTIONS = ['rows', 'columns'] as const;

type PreviewStepProps = {
  spreadsheet: Spreadsheet;
  /** Called with undefined when the user wants another file. */
  onChange: (spreadsheet: Spreadsheet | undefined) => void;
  onImport: (outcome: ImportOutcome) => void;
};

export function PreviewStep({ spreadsheet, onChange, onImport }: PreviewStepProps): ReactNode {
  const { t } = useTranslation('patientImport');
  const { askQuestion } = useDialogs();
  const { content, preview } = spreadsheet;
  const [section, setSection] = useState<(typeof SECTIONS)[number]>(
    findUnmappedField(preview) ? 'columns' : 'rows',
  );
  const newCount = filterRows(preview, 'new').length;

  const changeOptions = useServerAction(async (api, options: PreviewOptions) => {
    onChange({ ...spreadsheet, preview: await fetchPreview(api, content, options) });
  });

  const importPatients = useServerAction(
    async (api, hasReminderConsent: boolean) => {
      const options = { ...getPreviewOptions(preview), has_reminder_consent: hasReminderConsent };
      const result = await submitImport(api, content, options);
      playCommitHaptic();
      onImport({
        importedCount: result.imported_count,
        invalidCount: filterRows(preview, 'invalid').length,
        hasReminderConsent,
      });
    },
    ['patients'],
  );
  const isBusy = changeOptions.isRunning || importPatients.isRunning;

  async function askReminderConsent(): Promise<void> {
    const hasReminderConsent = await askQuestion({
      title: t('consent.title'),
      message: t('consent.message'),
      answers: [
        { value: true, label: t('consent.yes'), variant: 'secondary' },
        { value: false, label: t('consent.no') },
      ],
    });
    if (hasReminderConsent !== undefined) {
      importPatients.run(hasReminderConsent);
    }
  }

  const header = (
    <>
      <PreviewSummary spreadsheet={spreadsheet} onReplace={() => onChange(undefined)} />
      <SegmentedControl
        label={t('preview.sectionsLabel')}
        options={SECTIONS.map((value) => ({ value, label: t(`preview.sections.${value}`) }))}
        value={section}
        onChange={setSection}
      />
    </>
  );

  return (
    <>
      {section === 'rows' ? (
        <PreviewRowList preview={preview} header={header} />
      ) : (
        <ScreenContent>
          {header}
          <ColumnMapping preview={preview} isDisabled={isBusy} onChange={changeOptions.run} />
        </ScreenContent>
      )}
      <ScreenFooter>
        <ActionButton
          label={t('preview.import', { count: newCount })}
          isBusy={isBusy}
          isDisabled={newCount === 0}
          onPress={askReminderConsent}
        />
      </ScreenFooter>
    </>
  );
}
