import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SIZE, SPACING } from '@/theme';

import { CircleButton } from '../ui/CircleButton';
import { SplitTitle, type TitleText } from '../ui/SplitTitle';
import { Column, Row } from '../ui/Stack';

type ScreenHeaderProps = {
  title?: TitleText;
  /** A tab has no exit, a pushed screen goes back, and a form closes. */
  exit?: 'back' | 'close';
  /** Circle buttons. */
  children?: ReactNode;
};

export function ScreenHeader({ title, exit, children }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = (): void => navigation.goBack();
  return (
    <Row gap="sm" style={styles.header}>
      {exit === 'back' && <CircleButton icon="arrow-back" label={t('actions.back')} onPress={goBack} />}
      <Column isFlexible justify="center" style={styles.title}>
        {title !== undefined && <SplitTitle text={title} variant={exit === 'back' ? 'heading' : 'title'} />}
      </Column>
      {children}
      {exit === 'close' && <CircleButton icon="close" label={t('actions.close')} onPress={goBack} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  title: { minHeight: SIZE.touchTarget },
});
