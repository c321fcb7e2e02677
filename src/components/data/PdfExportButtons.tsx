import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiClient } from '@/api/client';
import type { SharedFile } from '@/services/sharing';

import { usePdfExport } from './usePdfExport';
import { ActionButton } from '../ui/ActionButton';
import { CircleButton } from '../ui/CircleButton';
import { Column, Row } from '../ui/Stack';

type PdfExportButtonsProps = { fetchPdf: (api: ApiClient) => Promise<SharedFile>; isDisabled?: boolean };

export function PdfExportButtons({ fetchPdf, isDisabled = false }: PdfExportButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { share, print } = usePdfExport(fetchPdf);
  const isBusy = share.isRunning || print.isRunning;
  return (
    <Row gap="sm">
      <Column isFlexible>
        <ActionButton
          icon="share-outline"
          label={t('pdf.share')}
          isBusy={isBusy}
          isDisabled={isDisabled}
          onPress={share.run}
        />
      </Column>
      <CircleButton
        icon="print-outline"
        label={t('pdf.print')}
        isDisabled={isDisabled || isBusy}
        onPress={print.run}
      />
    </Row>
  );
}
