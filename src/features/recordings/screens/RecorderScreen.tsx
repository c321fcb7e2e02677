import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { CircleButton } from '@/components/ui/CircleButton';
import { Column, Row } from '@/components/ui/Stack';
import type { ScreenProps } from '@/routes';
import { DARK_PALETTE, PaletteContext, SPACING } from '@/theme';

import { DiscardButton } from '../components/DiscardButton';
import { LightStatusBar } from '../components/recorder/LightStatusBar';
import { RecorderControls } from '../components/recorder/RecorderControls';
import { LevelMeter, RecorderTimer } from '../components/recorder/RecorderMeters';
import { RecorderSubject } from '../components/recorder/RecorderSubject';
import { useCaptureAppearance } from '../components/recorder/useCaptureAppearance';
import { useLocalRecording, useRecorderState, useRecordingClient } from '../local/useRecordingClient';

/** Dark in both themes, so that the phone does not draw the patient's eye. */
export function RecorderScreen({ navigation, route: { params } }: ScreenProps<'Recorder'>): ReactNode {
  const { t } = useTranslation('recordings');
  const { recorder } = useRecordingClient();
  const recording = useLocalRecording(params.recordingId);
  const isActive = useRecorderState((state) => state.recordingId === params.recordingId);
  const isInterrupted = useRecorderState((state) => state.isInterrupted);
  const captureAppearance = useCaptureAppearance();
  const isFocused = useIsFocused();

  useEffect(() => {
    recorder.setMinimized(!isFocused);
    return () => recorder.setMinimized(true);
  }, [isFocused, recorder]);

  useEffect(() => {
    if (!isActive) {
      navigation.replace('SummaryReview', params);
    }
  }, [isActive, navigation, params]);

  return (
    <PaletteContext value={DARK_PALETTE}>
      <Screen>
        {isFocused && <LightStatusBar />}
        {recording && (
          <>
            <Row gap="sm" justify="space-between" style={styles.header}>
              <CircleButton
                icon="chevron-down"
                label={t('recorder.minimize')}
                onPress={() => navigation.goBack()}
              />
              <Chip {...captureAppearance} />
              <DiscardButton recordingId={recording.id} session={recording.session} />
            </Row>
            <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
              <RecorderSubject recording={recording} />
              <RecorderTimer />
              <LevelMeter />
            </ScrollView>
            <ScreenFooter>
              <Column gap="xl">
                <RecorderControls recording={recording} />
                {isInterrupted ? (
                  <Banner tone="warning" icon="call-outline" message={t('recorder.interrupted')} />
                ) : (
                  <Banner tone="neutral" icon="lock-closed-outline" message={t('recorder.privacy')} />
                )}
              </Column>
            </ScreenFooter>
          </>
        )}
      </Screen>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  content: { flexGrow: 1, justifyContent: 'space-evenly', padding: SPACING.lg },
});
