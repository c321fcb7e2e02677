import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { createStyleHook, RADIUS, SIZE, SPACING } from '@/theme';

type WeekStepperProps = { onWeekStep: (weekCount: number) => void; onTodayPress: () => void };

/** Floats over the list, opposite the floating button. */
export function WeekStepper({ onWeekStep, onTodayPress }: WeekStepperProps): ReactNode {
  const { t } = useTranslation(['agenda', 'common']);
  const styles = useStyles();
  return (
    <Row style={styles.stepper}>
      <Touchable aria-label={t('week.previous')} onPress={() => onWeekStep(-1)} style={styles.button}>
        <Icon name="chevron-back" />
      </Touchable>
      <Touchable onPress={() => onTodayPress()} style={styles.button}>
        <Typography variant="rowTitle">{t('common:relativeDays.today')}</Typography>
      </Touchable>
      <Touchable aria-label={t('week.next')} onPress={() => onWeekStep(1)} style={styles.button}>
        <Icon name="chevron-forward" />
      </Touchable>
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  stepper: {
    position: 'absolute',
    left: SPACING.lg,
    bottom: SPACING.lg + 2,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    backgroundColor: palette.sheet,
    boxShadow: palette.shadow.raised,
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
  },
}));
