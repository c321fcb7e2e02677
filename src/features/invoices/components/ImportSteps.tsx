import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { useAccountCalendar } from '@/sync/useAccount';
import { createStyleHook, RADIUS, SPACING } from '@/theme';

import type { ReceiptFile } from '../queries';
import type { ReceiptFileActions } from '../useReceiptFileActions';

const STEP_NAMES = ['send', 'import', 'confirm'] as const;

type ImportStepsProps = { file: ReceiptFile; actions: ReceiptFileActions };

export function ImportSteps({ file, actions }: ImportStepsProps): ReactNode {
  const { t } = useTranslation('invoices');
  const { formatInstant } = useAccountCalendar();
  const styles = useStyles();
  const sendControls = (
    <>
      {file.exported_at !== null && (
        <Typography variant="control" color="success">
          {t('file.exportedAt', { time: formatInstant(file.exported_at) })}
        </Typography>
      )}
      <Row wraps style={styles.buttons}>
        {file.exported_at !== null && (
          <Pill role="button" icon="share-outline" label={t('file.shareAgain')} onPress={actions.share.run} />
        )}
        {file.recipients.length > 0 && (
          <Pill
            role="button"
            icon="mail-outline"
            label={t(actions.email.isRunning ? 'file.emailing' : 'file.email')}
            onPress={actions.email.run}
          />
        )}
      </Row>
    </>
  );
  return (
    <Card gap="md">
      {STEP_NAMES.map((name, index) => (
        <Row key={name} gap="md" align="flex-start">
          <Column align="center" justify="center" style={styles.number}>
            <Typography variant="caption" color="onPrimary" allowFontScaling={false}>
              {index + 1}
            </Typography>
          </Column>
          <Column isFlexible>
            <Typography variant="rowTitle">{t(`file.steps.${name}.title`)}</Typography>
            <Typography variant="secondary">{t(`file.steps.${name}.text`, { year: file.year })}</Typography>
            {name === 'send' && sendControls}
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  number: { width: 24, height: 24, borderRadius: RADIUS.full, backgroundColor: palette.primary },
  buttons: { columnGap: SPACING.sm },
}));
