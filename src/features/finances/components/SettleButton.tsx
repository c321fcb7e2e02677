import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SIZE, type Tone, usePalette } from '@/theme';

import { getSettledStatus } from '../entries';
import type { Entry } from '../queries';
import { useSettlement } from '../useSettlement';

const CIRCLE_SIZE = 36;
const TARGET_PADDING = (SIZE.touchTarget - CIRCLE_SIZE) / 2;

type SettleButtonProps = { entry: Entry; name: string; tone: Tone };

/** Marks a pending entry received or paid. It takes the space of an `IconAvatar`. */
export function SettleButton({ entry, name, tone }: SettleButtonProps): ReactNode {
  const { t } = useTranslation('finances');
  const { settleEntry } = useSettlement();
  const colors = usePalette().tones[tone];
  return (
    <Touchable
      aria-label={t(`settle.${getSettledStatus(entry.type)}`, { name })}
      onPress={() => settleEntry(entry)}
      style={styles.target}
    >
      <Column
        align="center"
        justify="center"
        style={[styles.circle, { borderColor: colors.text, backgroundColor: colors.fill }]}
      >
        <Icon name="checkmark" size={18} color={tone} />
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { margin: -TARGET_PADDING, padding: TARGET_PADDING },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: RADIUS.full,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
});
