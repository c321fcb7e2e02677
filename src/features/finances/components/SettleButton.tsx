import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { createStyleHook, MAX_PINNED_FONT_SCALE, RADIUS, SIZE } from '@/theme';

import { ROW_ACTION_SIZE } from './AmountRow';
import type { Entry } from '../queries';
import { useSettlement } from '../useSettlement';

/** Marks a pending entry received or paid. */
export function SettleButton({ entry, name }: { entry: Entry; name: string }): ReactNode {
  const { t } = useTranslation('finances');
  const { settleEntry } = useSettlement();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t(`settle.${entry.type}.description`, { name })}
      onPress={() => settleEntry(entry)}
      style={styles.target}
    >
      <Column align="center" justify="center" style={styles.outline}>
        <Typography variant="control" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {t(`settle.${entry.type}.label`)}
        </Typography>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  target: { justifyContent: 'center', minHeight: SIZE.touchTarget },
  outline: {
    minHeight: ROW_ACTION_SIZE.height,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
  },
}));
