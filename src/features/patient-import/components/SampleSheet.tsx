import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { DottedSeparator } from '@/components/ui/DottedSeparator';
import { Column, Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { createStyleHook, SPACING } from '@/theme';

const COLUMN_WEIGHTS = [4, 5, 2.4];
const SAMPLE_ROWS = [
  ['Ana Lopes', '(11) 98765-4321', 'R$ 220'],
  ['Bento Dias', '21 99876 1234', '180,00'],
  ['Clara Viana', '31991234567', ''],
];

function SampleRow({ cells, isHeader }: { cells: string[]; isHeader?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="xs" style={[styles.row, isHeader && styles.header]}>
      {cells.map((cell, index) => (
        <Typography
          key={index}
          variant="caption"
          color={isHeader ? 'success' : 'textSecondary'}
          numberOfLines={1}
          allowFontScaling={false}
          style={{ flex: COLUMN_WEIGHTS[index] }}
        >
          {cell}
        </Typography>
      ))}
    </Row>
  );
}

/** An illustration of a sheet that can be imported. */
export function SampleSheet(): ReactNode {
  const { t } = useTranslation('patientImport');
  return (
    <Card>
      <Column aria-hidden>
        <SampleRow isHeader cells={[t('fields.name'), t('fields.phone'), t('file.samplePrice')]} />
        {SAMPLE_ROWS.map((cells, index) => (
          <Fragment key={index}>
            {index > 0 && <DottedSeparator />}
            <SampleRow cells={cells} />
          </Fragment>
        ))}
      </Column>
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { padding: SPACING.sm },
  header: { borderRadius: SPACING.sm + 2, backgroundColor: palette.tones.success.fill },
}));
