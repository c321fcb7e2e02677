import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingSyncChip } from '@/components/data/PendingSyncChip';
import { SyncBanner } from '@/components/data/SyncBanner';
import { Screen } from '@/components/layout/Screen';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Avatar, IconAvatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';
import { DeletionBanner } from '@/features/account-data/components/DeletionBanner';
import type { TabScreenProps } from '@/routes';
import { useAccount } from '@/sync/useAccount';

import { DeviceSettings } from '../components/DeviceSettings';
import { SignOutButton } from '../components/SignOutButton';

const PRACTICE_ROUTES = [
  { name: 'ReminderTemplate', icon: 'logo-whatsapp' },
  { name: 'CalendarSync', icon: 'sync-outline' },
  { name: 'FinanceSettings', icon: 'wallet-outline' },
  { name: 'Certificate', icon: 'ribbon-outline' },
  { name: 'TaxSettings', icon: 'receipt-outline' },
] as const;

const ACCOUNT_ROUTES = [
  { name: 'ChangePassword', icon: 'key-outline' },
  { name: 'Privacy', icon: 'shield-checkmark-outline' },
  { name: 'AccountExport', icon: 'download-outline' },
] as const;

export function SettingsMenuScreen({ navigation }: TabScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation('settings');
  const account = useAccount();
  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <ScreenContent>
        <SyncBanner />
        <DeletionBanner />
        <RowGroup>
          <ListRow
            title={account.name}
            subtitle={
              <PendingSyncChip rowId={account.id}>
                {account.reg_number !== '' && (
                  <Typography variant="secondary">{`CRP ${account.reg_number}`}</Typography>
                )}
                <Typography variant="secondary">{account.owner_email}</Typography>
              </PendingSyncChip>
            }
            leading={<Avatar name={account.name} size={50} />}
            onPress={() => navigation.navigate('Profile')}
          />
          <ListRow
            title={t(`plans.${account.plan}`)}
            subtitle={t('planNote')}
            leading={<IconAvatar icon="sparkles-outline" tone="info" />}
          />
        </RowGroup>
        <RowGroup label={t('practice')}>
          {PRACTICE_ROUTES.map(({ name, icon }) => (
            <ListRow
              key={name}
              title={t(`rows.${name}`)}
              subtitle={
                name === 'CalendarSync'
                  ? t(account.calendar_linked ? 'calendarConnected' : 'calendarDisconnected')
                  : undefined
              }
              leading={<IconAvatar icon={icon} />}
              onPress={() => navigation.navigate(name)}
            />
          ))}
        </RowGroup>
        <DeviceSettings />
        <RowGroup label={t('account')}>
          {ACCOUNT_ROUTES.map(({ name, icon }) => (
            <ListRow
              key={name}
              title={t(`rows.${name}`)}
              leading={<IconAvatar icon={icon} />}
              onPress={() => navigation.navigate(name)}
            />
          ))}
          <ListRow
            title={t('rows.AccountDeletion')}
            titleColor="danger"
            leading={<IconAvatar icon="trash-outline" tone="danger" />}
            onPress={() => navigation.navigate('AccountDeletion')}
          />
        </RowGroup>
        <SignOutButton />
        <Typography variant="secondary" isCentered>
          {t('version', { version: Constants.expoConfig?.version })}
        </Typography>
      </ScreenContent>
    </Screen>
  );
}
