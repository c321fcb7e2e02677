import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '@/api/errorMessages';
import { useServerAction } from '@/components/data/useServerAction';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ActionButton } from '@/components/ui/ActionButton';
import { Banner } from '@/components/ui/Banner';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';
import { useServices } from '@/services/Services';
import { useIsConnected } from '@/sync/useOutbox';

import { fetchPreview, type Spreadsheet } from '../requests';
import { SampleSheet } from './SampleSheet';

// Android providers report a CSV under any of the first four.
const MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/octet-stream',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];
// The server's limit. Checking it here spares reading and uploading a large file.
const MAX_FILE_MEGABYTES = 5;

const TIPS = [
  { name: 'formats', icon: 'document-text-outline' },
  { name: 'columns', icon: 'grid-outline' },
  { name: 'review', icon: 'checkmark-done' },
] as const;

export function FileStep({ onRead }: { onRead: (spreadsheet: Spreadsheet) => void }): ReactNode {
  const { t } = useTranslation('patientImport');
  const { filePicker } = useServices();
  const isConnected = useIsConnected();
  const [errorMessage, setErrorMessage] = useState<string>();

  const readFile = useServerAction(async (api) => {
    const file = await filePicker.pickFile(MIME_TYPES);
    if (!file) {
      return;
    }
    if (file.byteCount > MAX_FILE_MEGABYTES * 2 ** 20) {
      setErrorMessage(t('errors.spreadsheet_too_large', { limit: MAX_FILE_MEGABYTES }));
      return;
    }
    setErrorMessage(undefined);
    try {
      const content = await file.readContent();
      onRead({ name: file.name, content, preview: await fetchPreview(api, content) });
    } catch (error) {
      // The message says how to fix the file, so it must outlast a toast.
      setErrorMessage(translateError(error));
    }
  });

  return (
    <>
      <ScreenContent>
        <SampleSheet />
        <Typography color="textSecondary" isCentered>
          {t('file.introduction')}
        </Typography>
        <RowGroup label={t('file.tipsTitle')}>
          {TIPS.map(({ name, icon }) => (
            <InfoRow
              key={name}
              icon={icon}
              title={t(`file.tips.${name}.title`)}
              text={t(`file.tips.${name}.description`)}
            />
          ))}
        </RowGroup>
      </ScreenContent>
      <ScreenFooter>
        {!isConnected && <Banner tone="neutral" icon="cloud-offline-outline" message={t('file.offline')} />}
        {errorMessage !== undefined && <Banner tone="danger" message={errorMessage} />}
        <ActionButton
          icon="folder-open-outline"
          label={t('file.choose')}
          isBusy={readFile.isRunning}
          isDisabled={!isConnected}
          onPress={readFile.run}
        />
      </ScreenFooter>
    </>
  );
}
