import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconAvatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { SegmentedProgressBar } from '@/components/ui/SegmentedProgressBar';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useOpenRoute } from '@/routes/useOpenRoute';
import { SPACING } from '@/theme';

import { useSetupSteps } from '../useSetupSteps';

export function SetupChecklist(): ReactNode {
  const { t } = useTranslation('accountData');
  const openRoute = useOpenRoute();
  const steps = useSetupSteps();
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  if (doneCount === steps.length) {
    return null;
  }

  const title = t('setup.title', { doneCount, stepCount: steps.length });
  return (
    <Card label={title}>
      <SegmentedProgressBar label={title} progress={doneCount / steps.length} />
      <Row align="flex-start" gap="sm">
        {steps.map(({ name, icon, isDone, route }) => (
          <Touchable
            key={name}
            aria-label={t(isDone ? 'setup.done' : 'setup.toDo', { step: t(`setup.${name}`) })}
            onPress={() => openRoute(route)}
            style={styles.step}
          >
            <IconAvatar icon={isDone ? 'checkmark' : icon} tone={isDone ? 'success' : 'info'} />
            <Typography variant="control" color={isDone ? 'textSecondary' : 'text'} isCentered>
              {t(`setup.${name}`)}
            </Typography>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.xs },
});
