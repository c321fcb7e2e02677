import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDialogs } from '@/components/overlays/useDialogs';
import { Chip } from '@/components/ui/Chip';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';

import { assignField, getPreviewOptions } from '../previews';
import type { ColumnField, ImportPreview, PreviewOptions } from '../requests';

const FIELD_ICONS: Record<ColumnField, IconName> = {
  ignored: 'remove-circle-outline',
  name: 'person-outline',
  last_name: 'person-outline',
  phone: 'call-outline',
  area_code: 'call-outline',
  birth_date: 'calendar-outline',
  email: 'mail-outline',
  cpf: 'card-outline',
  default_price: 'cash-outline',
  notes: 'create-outline',
  guardian_name: 'people-outline',
  guardian_phone: 'call-outline',
  guardian_cpf: 'card-outline',
};
const FIELDS = Object.keys(FIELD_ICONS) as ColumnField[];

type ColumnMappingProps = {
  preview: ImportPreview;
  isDisabled: boolean;
  onChange: (options: PreviewOptions) => void;
};

export function ColumnMapping({ preview, isDisabled, onChange }: ColumnMappingProps): ReactNode {
  const { t } = useTranslation('patientImport');
  const { selectOption } = useDialogs();

  async function selectField(columnIndex: number, title: string): Promise<void> {
    const field = await selectOption({
      title,
      options: FIELDS.map((value) => ({ value, label: t(`fields.${value}`), icon: FIELD_ICONS[value] })),
      selectedValue: preview.columns[columnIndex]?.field,
    });
    if (field) {
      onChange({
        mapping: assignField(preview, columnIndex, field),
        // For a new date column, the server works the order out again.
        is_month_first: field === 'birth_date' ? undefined : preview.is_month_first,
      });
    }
  }

  return (
    <>
      <RowGroup label={t('columns.instruction')}>
        {preview.columns.map(({ header, sample, field }, index) => {
          const title = header || t('columns.unnamed', { number: index + 1 });
          return (
            (header !== '' || sample !== '') && (
              <ListRow
                key={index}
                title={title}
                subtitle={sample || t('columns.empty')}
                trailing={
                  <Row gap="xs" style={styles.field}>
                    <Chip
                      label={t(`fields.${field}`)}
                      icon={FIELD_ICONS[field]}
                      tone={field === 'ignored' ? 'neutral' : 'info'}
                    />
                    <Icon name="chevron-down" size={16} color="textSecondary" />
                  </Row>
                }
                onPress={isDisabled ? undefined : () => selectField(index, title)}
              />
            )
          );
        })}
      </RowGroup>
      {preview.columns.some(({ field }) => field === 'birth_date') && (
        <RowGroup>
          <SwitchRow
            label={t('columns.monthFirst')}
            description={t(preview.is_month_first ? 'columns.monthFirstExample' : 'columns.dayFirstExample')}
            isDisabled={isDisabled}
            value={preview.is_month_first}
            onChange={(isMonthFirst) =>
              onChange({ ...getPreviewOptions(preview), is_month_first: isMonthFirst })
            }
          />
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({ field: { maxWidth: '52%' } });
