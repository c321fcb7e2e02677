import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/overlays/ToastProvider';
import { useDialogs } from '@/components/overlays/useDialogs';
import { IconAvatar } from '@/components/ui/Avatar';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { Option } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAppLock } from '@/features/accounts/AppLockProvider';
import { LANGUAGE_OPTIONS } from '@/i18n';
import { useServices } from '@/services/Services';
import { type Preferences, usePreferences } from '@/utils/preferences';

type PreferenceRowProps<Name extends keyof Preferences> = {
  name: Name;
  title: string;
  icon: IconName;
  options: Option<Preferences[Name]>[];
};

function PreferenceRow<Name extends keyof Preferences>({
  name,
  title,
  icon,
  options,
}: PreferenceRowProps<Name>): ReactNode {
  const { selectOption } = useDialogs();
  const selectedValue = usePreferences((preferences) => preferences[name]);

  async function selectPreference(): Promise<void> {
    usePreferences.setState({
      [name]: (await selectOption({ title, options, selectedValue })) ?? selectedValue,
    });
  }

  return (
    <ListRow
      title={title}
      subtitle={options.find(({ value }) => value === selectedValue)?.label}
      leading={<IconAvatar icon={icon} />}
      onPress={selectPreference}
    />
  );
}

function AppLockRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { deviceLock } = useServices();
  const { setting, saveSetting, verifyOwner } = useAppLock();
  const showToast = useToast();

  async function setLockEnabled(isEnabled: boolean): Promise<void> {
    const isAvailable = await deviceLock.isAvailable();
    if (isEnabled && !isAvailable) {
      showToast({ message: t('device.lockUnavailable'), isError: true });
    } else if (!isAvailable || (await verifyOwner())) {
      await saveSetting(isEnabled ? 'on' : 'off');
    }
  }

  return (
    <SwitchRow
      label={t('device.lock')}
      description={t('device.lockDescription')}
      leading={<IconAvatar icon="finger-print" />}
      value={setting === 'on'}
      onChange={setLockEnabled}
    />
  );
}

export function DeviceSettings(): ReactNode {
  const { t } = useTranslation('settings');
  const systemOption = { value: 'system', label: t('device.system') } as const;
  return (
    <RowGroup label={t('device.title')}>
      <AppLockRow />
      <PreferenceRow
        name="language"
        title={t('device.language')}
        icon="language-outline"
        options={[systemOption, ...LANGUAGE_OPTIONS]}
      />
      <PreferenceRow
        name="appearance"
        title={t('device.appearance')}
        icon="contrast-outline"
        options={[
          systemOption,
          { value: 'light', label: t('device.light') },
          { value: 'dark', label: t('device.dark') },
        ]}
      />
    </RowGroup>
  );
}
