import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyleHook, RADIUS, SPACING } from '@/theme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { SkeletonRow } from './Skeleton';
import { SplitTitle, type TitleText } from './SplitTitle';
import { Column } from './Stack';
import { Typography } from './Typography';

// On a shorter screen, the illustration would push the call to action out of view.
const MIN_ILLUSTRATED_HEIGHT = 700;

type EmptyStateProps = {
  icon: IconName;
  title: TitleText;
  message: string;
  /** The calls to action. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const mark = (
    <Column align="center" justify="center" style={styles.mark}>
      <Icon name={icon} color="onPrimary" />
    </Column>
  );
  return (
    <Column gap="md" style={styles.container}>
      {height < MIN_ILLUSTRATED_HEIGHT ? (
        <Column align="center">{mark}</Column>
      ) : (
        <View aria-hidden style={styles.illustration}>
          <Card style={styles.backCard}>
            <SkeletonRow />
          </Card>
          <Card style={styles.frontCard}>
            <SkeletonRow leading={mark} />
          </Card>
        </View>
      )}
      <SplitTitle text={title} variant="heading" isCentered />
      <Typography color="textSecondary" isCentered style={styles.message}>
        {message}
      </Typography>
      {children}
    </Column>
  );
}

const useStyles = createStyleHook((palette) => ({
  container: { alignSelf: 'center', width: '100%', maxWidth: 320, paddingVertical: SPACING.xxl },
  illustration: { alignSelf: 'center', width: 240, marginBottom: SPACING.xl },
  backCard: { opacity: 0.55, transform: [{ rotate: '-6deg' }] },
  frontCard: { marginTop: -28, backgroundColor: palette.sheet, transform: [{ rotate: '3deg' }] },
  mark: { width: 38, height: 38, borderRadius: RADIUS.full, backgroundColor: palette.accentMark },
  message: { marginBottom: SPACING.xs },
}));
