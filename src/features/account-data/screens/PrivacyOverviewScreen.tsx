import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { IconAvatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { InfoRow } from '@/components/ui/InfoRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { ScreenProps } from '@/routes';

const SECTIONS = [
  {
    labelKey: 'privacy.stored.label',
    facts: [
      { key: 'privacy.stored.server', icon: 'server-outline' },
      { key: 'privacy.stored.phone', icon: 'phone-portrait-outline' },
      { key: 'privacy.stored.audio', icon: 'mic-outline' },
    ],
  },
  {
    labelKey: 'privacy.shared.label',
    facts: [
      { key: 'privacy.shared.whatsApp', icon: 'logo-whatsapp' },
      { key: 'privacy.shared.google', icon: 'logo-google' },
      { key: 'privacy.shared.ai', icon: 'sparkles-outline' },
      { key: 'privacy.shared.tax', icon: 'receipt-outline' },
      { key: 'privacy.shared.email', icon: 'mail-outline' },
      { key: 'privacy.shared.operator', icon: 'headset-outline' },
    ],
  },
] as const;

export function PrivacyOverviewScreen({ navigation }: ScreenProps<'Privacy'>): ReactNode {
  const { t } = useTranslation('accountData');
  return (
    <Screen>
      <ScreenHeader title={t('privacy.title')} exit="back" />
      <ScreenContent>
        <Banner tone="success" icon="shield-checkmark-outline" message={t('privacy.summary')} />
        {SECTIONS.map(({ labelKey, facts }) => (
          <RowGroup key={labelKey} label={t(labelKey)}>
            {facts.map(({ key, icon }) => (
              <InfoRow key={key} icon={icon} title={t(`${key}.title`)} text={t(`${key}.text`)} />
            ))}
          </RowGroup>
        ))}
        <RowGroup label={t('privacy.choices.label')}>
          <ListRow
            title={t('privacy.choices.export')}
            leading={<IconAvatar icon="download-outline" />}
            onPress={() => navigation.navigate('AccountExport')}
          />
          <ListRow
            title={t('privacy.choices.deletion')}
            subtitle={t('privacy.choices.erasureHint')}
            leading={<IconAvatar icon="trash-outline" tone="danger" />}
            onPress={() => navigation.navigate('AccountDeletion')}
          />
        </RowGroup>
      </ScreenContent>
    </Screen>
  );
}
