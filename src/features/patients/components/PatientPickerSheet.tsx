import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '@/components/data/QueryList';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { ActionButton } from '@/components/ui/ActionButton';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { SearchInput } from '@/components/ui/SearchInput';
import { Typography } from '@/components/ui/Typography';
import { formatPhone } from '@/utils/phone';

import type { Patient } from '../queries';
import { usePatientSearch } from '../usePatientSearch';

type PatientPickerSheetProps = {
  onSelect: (patient: Patient) => void;
  onDismiss: () => void;
  /** Adds a button that creates a patient. It receives the search text. */
  onCreate?: (searchText: string) => void;
  /** Adds a button that selects nobody. */
  onClear?: () => void;
};

/** Lists the active patients. Open it through `useOverlay`. */
export function PatientPickerSheet({
  onSelect,
  onDismiss,
  onCreate,
  onClear,
}: PatientPickerSheetProps): ReactNode {
  const { t } = useTranslation('patients');
  const [searchText, setSearchText] = useState('');
  const query = usePatientSearch(searchText);
  return (
    <BottomSheet title={t('picker.title')} onDismiss={onDismiss} isFullHeight>
      <QueryList
        query={{ ...query, data: query.data?.filter((patient) => !patient.archived) }}
        layout="grouped"
        header={
          <>
            <SearchInput placeholder={t('searchPlaceholder')} value={searchText} onChange={setSearchText} />
            {onCreate && (
              <ActionButton
                variant="secondary"
                icon="person-add-outline"
                label={t('newPatient')}
                onPress={() => onCreate(searchText)}
              />
            )}
            {onClear && <ActionButton variant="plain" label={t('picker.clear')} onPress={onClear} />}
          </>
        }
        renderRow={(patient) => (
          <ListRow
            title={patient.name}
            subtitle={formatPhone(patient.phone)}
            leading={<Avatar name={patient.name} />}
            trailing={null}
            onPress={() => onSelect(patient)}
          />
        )}
        emptyState={
          <Typography color="textSecondary" isCentered>
            {t('picker.empty')}
          </Typography>
        }
      />
    </BottomSheet>
  );
}
