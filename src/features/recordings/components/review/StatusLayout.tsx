import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { IconAvatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { SplitTitle } from '@/components/ui/SplitTitle';
import { Column } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import type { Session } from '@/features/scheduling/queries';
import { RADIUS, SPACING, type Tone } from '@/theme';

import { DiscardButton } from '../DiscardButton';
import { RecordingSubject } from '../RecordingSubject';

export type StatusHeadline = { icon: IconName; tone: Tone; title: string; message: string };

type StatusLayoutProps = {
  recordingId: string;
  session: Session;
  durationMs: number;
  headline: StatusHeadline;
  /** There is nothing left to discard. */
  isClosed?: boolean;
  footer: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
};

/** The screen of a recording that has no draft. */
export function StatusLayout({
  recordingId,
  session,
  durationMs,
  headline,
  isClosed,
  footer,
  onRefresh,
  children,
}: StatusLayoutProps): ReactNode {
  const { t } = useTranslation('recordings');
  return (
    <Screen>
      <ScreenHeader title={t('status.title')} exit="back">
        {!isClosed && <DiscardButton recordingId={recordingId} session={session} />}
      </ScreenHeader>
      <ScreenContent onRefresh={onRefresh}>
        <Column aria-live="polite" gap="sm" align="center" style={styles.headline}>
          <Card style={styles.iconFrame}>
            <IconAvatar icon={headline.icon} tone={headline.tone} size={64} />
          </Card>
          <SplitTitle text={headline.title} isCentered />
          <Typography color="textSecondary" isCentered>
            {headline.message}
          </Typography>
        </Column>
        {children}
        <Card>
          <RecordingSubject
            patientId={session.patient}
            sessionStart={session.start}
            durationMs={durationMs}
          />
        </Card>
      </ScreenContent>
      <ScreenFooter>{footer}</ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.lg },
  iconFrame: {
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.full,
  },
});
