import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScreenContent } from '@/components/layout/ScreenContent';
import { IconAvatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SplitTitle } from '@/components/ui/SplitTitle';
import { Column } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { useAccount } from '@/sync/useAccount';
import { SPACING } from '@/theme';
import { getFirstName } from '@/utils/text';

// The numbers are not links: the dialer would take the patient out of the app, on someone else's phone.
const CRISIS_SERVICES = ['cvv', 'samu'] as const;

export function CompletionStep({ indicatesRisk }: { indicatesRisk: boolean }): ReactNode {
  const { t } = useTranslation('assessments');
  const name = getFirstName(useAccount().name);
  return (
    <ScreenContent>
      <Column accessible aria-live="polite" align="center" gap="md" style={styles.thanks}>
        <IconAvatar icon="checkmark" tone="success" size={72} />
        <SplitTitle text={t('inPerson.completedTitle')} isCentered />
        <Typography color="textSecondary" isCentered>
          {t('inPerson.completedMessage', { name })}
        </Typography>
      </Column>
      {indicatesRisk && (
        <Card>
          <Typography role="heading" variant="heading">
            {t('crisis.title')}
          </Typography>
          <Typography>{t('crisis.message', { name })}</Typography>
          <Column>
            {CRISIS_SERVICES.map((service) => (
              <ListRow
                key={service}
                leading={<IconAvatar icon="call-outline" tone="info" />}
                title={t(`crisis.${service}.name`)}
                subtitle={t(`crisis.${service}.detail`)}
              />
            ))}
          </Column>
        </Card>
      )}
    </ScreenContent>
  );
}

const styles = StyleSheet.create({ thanks: { paddingVertical: SPACING.xxl } });
