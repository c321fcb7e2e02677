import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PerformancePlanGate } from '@/components/data/PerformancePlanGate';
import { QueryFallback } from '@/components/data/QueryContent';
import { FormSelect } from '@/components/forms/FormChoices';
import { FormInput } from '@/components/forms/FormInput';
import { FormScreen } from '@/components/forms/FormScreen';
import { Screen } from '@/components/layout/Screen';
import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { IconAvatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Typography } from '@/components/ui/Typography';
import { certificateQuery } from '@/features/certificates/queries';
import { useAccount } from '@/sync/useAccount';
import { useOutbox } from '@/sync/useOutbox';
import { useServerQuery } from '@/sync/useServerQuery';

import { CityField } from '../components/tax/CityField';
import { TaxCodeFields } from '../components/tax/TaxCodeFields';
import { type TaxSettings, taxSettingsQuery } from '../queries';
import { convertToFormValues, convertToSettings } from '../taxFormValues';
import { saveTaxSettingsWrite } from '../writes';

const REGIMES: TaxSettings['regime'][] = ['individual', 'self_employed', 'simples'];
const MAX_REGISTRATION_LENGTH = 15;

function CertificateRow(): ReactNode {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const state = useServerQuery(certificateQuery).data?.state;
  return (
    <RowGroup>
      <ListRow
        title={t('tax.certificate')}
        subtitle={state && t(`tax.certificateStates.${state}`)}
        leading={<IconAvatar icon="ribbon-outline" tone={state === 'valid' ? 'success' : 'neutral'} />}
        onPress={() => navigation.navigate('Certificate')}
      />
    </RowGroup>
  );
}

function TaxSettingsForm({ settings }: { settings: TaxSettings }): ReactNode {
  const { t } = useTranslation(['invoices', 'common']);
  const outbox = useOutbox();
  const form = useForm({ defaultValues: convertToFormValues(settings) });
  const isSimples = useWatch({ control: form.control, name: 'regime' }) === 'simples';
  return (
    <FormScreen
      form={form}
      title={t('tax.title')}
      submitLabel={t('common:actions.save')}
      successMessage={t('common:saved')}
      onSubmit={(values) => outbox.submitWrite(saveTaxSettingsWrite, convertToSettings(values, settings))}
    >
      <Typography color="textSecondary">{t('tax.introduction')}</Typography>
      <CityField form={form} />
      <FormSelect
        control={form.control}
        name="regime"
        label={t('tax.regime')}
        options={REGIMES.map((value) => ({
          value,
          label: t(`tax.regimes.${value}`),
          description: t(`tax.regimeHints.${value}`),
        }))}
      />
      {isSimples && <FormInput control={form.control} name="cnpj" kind="cnpj" label={t('tax.cnpj')} />}
      <FormInput
        control={form.control}
        name="municipal_registration"
        label={t('tax.registration')}
        hint={t('tax.registrationHint')}
        maxLength={MAX_REGISTRATION_LENGTH}
        isOptional
        inputProps={{ autoCapitalize: 'characters', autoCorrect: false }}
      />
      <CertificateRow />
      <TaxCodeFields control={form.control} isSimples={isSimples} />
    </FormScreen>
  );
}

export function TaxSettingsScreen(): ReactNode {
  const { t } = useTranslation('invoices');
  const isEnabled = useAccount().plan === 'performance';
  const query = useServerQuery(taxSettingsQuery, undefined, { isEnabled });
  if (isEnabled && query.data) {
    return <TaxSettingsForm settings={query.data} />;
  }
  return (
    <Screen glow="warm">
      <ScreenHeader title={t('tax.title')} exit="close" />
      <PerformancePlanGate description={t('lockDescription')}>
        <ScreenContent>
          <QueryFallback query={query} />
        </ScreenContent>
      </PerformancePlanGate>
    </Screen>
  );
}
