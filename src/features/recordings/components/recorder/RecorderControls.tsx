import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { createStyleHook, RADIUS, SPACING } from '@/theme';
import { playCommitHaptic } from '@/utils/haptics';

import type { LocalRecording } from '../../local/LocalRecordingStore';
import { useRecorderState, useRecordingClient } from '../../local/useRecordingClient';
import { closeTimeline, findOverrunSession } from '../../timeline';
import { useNeighboringSessions } from '../../useNeighboringSessions';

const BUTTON_SIZE = 76;

type ControlButtonProps = { icon: IconName; label: string; isPrimary?: boolean; onPress: () => void };

function ControlButton({ icon, label, isPrimary, onPress }: ControlButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <View style={[styles.circle, isPrimary && styles.primaryCircle]}>
        <Icon name={icon} size={28} color={isPrimary ? 'onPrimary' : 'text'} />
      </View>
      <Typography variant="control" isCentered>
        {label}
      </Typography>
    </Touchable>
  );
}

export function RecorderControls({
  recording: { session, timeline },
}: {
  recording: LocalRecording;
}): ReactNode {
  const { t } = useTranslation('recordings');
  const { recorder } = useRecordingClient();
  const isRecording = useRecorderState((state) => state.isRecording);
  const sessions = useNeighboringSessions(timeline).data;

  async function stopRecording(): Promise<void> {
    const needsConfirmation =
      !sessions || findOverrunSession(closeTimeline(timeline, Date.now()), session.patient, sessions);
    await recorder.stopRecording(needsConfirmation ? 'unconfirmed' : 'queued');
    playCommitHaptic();
  }

  return (
    <Row align="flex-start" justify="center">
      <ControlButton
        icon={isRecording ? 'pause' : 'mic'}
        label={t(isRecording ? 'recorder.pause' : 'recorder.resume')}
        onPress={() => (isRecording ? recorder.pauseRecording() : recorder.resumeRecording())}
      />
      <ControlButton icon="stop" label={t('recorder.stop')} isPrimary onPress={stopRecording} />
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: { alignItems: 'center', gap: SPACING.sm, minWidth: 120, paddingHorizontal: SPACING.sm },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: palette.cardBorder,
    backgroundColor: palette.card,
  },
  primaryCircle: { backgroundColor: palette.primary },
}));
