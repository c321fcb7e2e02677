import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { usePatient } from '@/features/patients/queries';
import { SIZE, SPACING, usePalette } from '@/theme';
import { getFirstName, joinDetails } from '@/utils/text';

import { useCaptureAppearance } from './useCaptureAppearance';
import { formatTimer } from '../../durations';
import { useLocalRecording, useRecorderState } from '../../local/useRecordingClient';

/** Sits above every other screen while a recording is in progress, and leads back to it. */
export function RecordingBar({ recordingId }: { recordingId: string }): ReactNode {
  const { t } = useTranslation('recordings');
  const navigation = useNavigation();
  const palette = usePalette();
  const { label, icon, tone } = useCaptureAppearance();
  const timer = useRecorderState((state) => formatTimer(state.durationMs));
  const patient = usePatient(useLocalRecording(recordingId)?.session.patient).data;
  return (
    <Touchable
      aria-label={joinDetails(label, t('backToRecording'))}
      onPress={() => navigation.navigate('Recorder', { recordingId })}
      style={{ paddingTop: useSafeAreaInsets().top, backgroundColor: palette.tones[tone].fill }}
    >
      <Row gap="sm" style={styles.content}>
        <Icon name={icon} size={14} color={tone} />
        <Typography variant="control" color={tone} numberOfLines={1} style={styles.label}>
          {joinDetails(label, patient && getFirstName(patient.name))}
        </Typography>
        <Typography variant="rowTitle" color={tone} style={styles.timer}>
          {timer}
        </Typography>
        <Icon name="chevron-forward" size={16} color={tone} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.lg },
  label: { flex: 1 },
  timer: { fontVariant: ['tabular-nums'] },
});
