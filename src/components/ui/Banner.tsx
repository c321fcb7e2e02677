import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACING, type Tone, usePalette } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

type BannerProps = { message: string; tone: Tone; icon?: IconName; onPress?: () => void };

export function Banner({ message, tone, icon = 'alert-circle-outline', onPress }: BannerProps): ReactNode {
  const style = [styles.banner, { backgroundColor: usePalette().tones[tone].fill }];
  const content = (
    <>
      <Icon name={icon} size={18} color={tone} />
      <Typography variant="control" color={tone} style={styles.message}>
        {message}
      </Typography>
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
      <Icon name="chevron-forward" size={16} color={tone} />
    </Touchable>
  ) : (
    <View accessible role={tone === 'danger' ? 'alert' : undefined} aria-live="polite" style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.sm + 2,
    borderRadius: RADIUS.field,
  },
  message: { flex: 1 },
});
