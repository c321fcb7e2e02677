import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedProgressBar } from '@/components/ui/SegmentedProgressBar';
import { Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { FONT_FAMILY, SPACING } from '@/theme';

import { formatTimer } from '../../durations';
import { useRecorderState } from '../../local/useRecordingClient';

/** The font's digits differ in width, so the seconds have a fixed box that keeps the timer still. */
export function RecorderTimer(): ReactNode {
  const timer = useRecorderState((state) => formatTimer(state.durationMs));
  return (
    <Row accessible role="timer" aria-label={timer} justify="center">
      <Typography allowFontScaling={false} style={styles.timer}>
        {timer.slice(0, -2)}
      </Typography>
      <Typography allowFontScaling={false} style={[styles.timer, styles.seconds]}>
        {timer.slice(-2)}
      </Typography>
    </Row>
  );
}

export function LevelMeter(): ReactNode {
  const { t } = useTranslation('recordings');
  const levels = useRecorderState((state) => state.levels);
  const isRecording = useRecorderState((state) => state.isRecording);
  return (
    <View style={[styles.meter, !isRecording && styles.pausedMeter]}>
      <SegmentedProgressBar label={t('recorder.level')} progress={levels.at(-1) ?? 0} levels={levels} />
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { fontFamily: FONT_FAMILY.medium, fontSize: 72, lineHeight: 88, letterSpacing: -2 },
  seconds: { minWidth: 96 },
  meter: { paddingHorizontal: SPACING.sm },
  pausedMeter: { opacity: 0.35 },
});
