import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SegmentedProgressBar } from '@/components/ui/SegmentedProgressBar';
import { Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { usePalette } from '@/theme';

const STEPS = ['upload', 'transcription', 'review'] as const;

type ProgressStepsProps = {
  currentStep: (typeof STEPS)[number];
  /** The current step waits for a connection or for its next attempt. */
  isWaiting?: boolean;
  /** The progress of an upload from this phone, from 0 to 1. */
  uploadProgress?: number;
};

export function ProgressSteps({ currentStep, isWaiting, uploadProgress }: ProgressStepsProps): ReactNode {
  const { t } = useTranslation('recordings');
  const palette = usePalette();
  const currentIndex = STEPS.indexOf(currentStep);

  function renderMark(index: number): ReactNode {
    if (index < currentIndex) {
      return <Icon name="checkmark-circle" color="success" />;
    }
    if (index > currentIndex) {
      return <Icon name="ellipse-outline" color="textSecondary" />;
    }
    return isWaiting ? (
      <Icon name="time-outline" color="warning" />
    ) : (
      <ActivityIndicator aria-hidden color={palette.accentMark} />
    );
  }

  return (
    <Card gap="md">
      <SegmentedProgressBar
        label={t('steps.label')}
        progress={(currentIndex + (uploadProgress ?? 0.5)) / STEPS.length}
      />
      {STEPS.map((step, index) => (
        <Row key={step} gap="md">
          {renderMark(index)}
          <Typography
            variant={index === currentIndex ? 'rowTitle' : 'body'}
            color={index === currentIndex ? 'text' : 'textSecondary'}
            style={styles.name}
          >
            {t(`steps.${step}`)}
          </Typography>
          {step === 'upload' && uploadProgress !== undefined && (
            <Typography variant="secondary">
              {t('steps.percent', { percent: Math.floor(uploadProgress * 100) })}
            </Typography>
          )}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
