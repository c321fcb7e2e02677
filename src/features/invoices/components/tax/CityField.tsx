import { type ReactNode, useState } from 'react';
import { useController, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/client';
import { QueryList } from '@/components/data/QueryList';
import { PickerField } from '@/components/forms/PickerField';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { useOverlay } from '@/components/overlays/OverlayProvider';
import { ListRow } from '@/components/ui/ListRow';
import { SearchInput } from '@/components/ui/SearchInput';
import { Typography } from '@/components/ui/Typography';
import { useServerQuery } from '@/sync/useServerQuery';

import { citiesQuery } from '../../queries';
import type { TaxFormValues } from '../../taxFormValues';

type City = Schemas['City'];

function CitySheet({ onClose }: { onClose: (city?: City) => void }): ReactNode {
  const { t } = useTranslation('invoices');
  const [searchText, setSearchText] = useState('');
  const query = useServerQuery(citiesQuery, searchText, { keepsPreviousData: true });
  return (
    <BottomSheet title={t('tax.city')} onDismiss={onClose} isFullHeight>
      <QueryList
        query={{ ...query, data: query.data?.map((city) => ({ ...city, id: city.code })) }}
        layout="grouped"
        header={<SearchInput placeholder={t('tax.citySearch')} value={searchText} onChange={setSearchText} />}
        renderRow={(city) => (
          <ListRow
            title={city.name}
            trailing={<Typography variant="secondary">{city.state}</Typography>}
            onPress={() => onClose(city)}
          />
        )}
        emptyState={
          <Typography color="textSecondary" isCentered>
            {t(searchText === '' ? 'tax.cityPrompt' : 'tax.cityNotFound')}
          </Typography>
        }
      />
    </BottomSheet>
  );
}

export function CityField({ form }: { form: UseFormReturn<TaxFormValues> }): ReactNode {
  const { t } = useTranslation('invoices');
  const openOverlay = useOverlay();
  const cityName = useWatch({ control: form.control, name: 'city_name' });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'city_code',
    rules: { required: t('tax.cityRequired') },
  });

  async function openPicker(): Promise<void> {
    const city = await openOverlay<City>((close) => <CitySheet onClose={close} />);
    if (city) {
      field.onChange(city.code);
      form.setValue('city_name', `${city.name}, ${city.state}`);
    }
  }

  return (
    <PickerField
      label={t('tax.city')}
      valueText={cityName || undefined}
      errorMessage={fieldState.error?.message}
      hasChevron
      onPress={openPicker}
    />
  );
}
