import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconAvatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { useAccountCalendar } from '@/sync/useAccount';
import { formatShortDate } from '@/utils/dateFormatting';
import { joinDetails } from '@/utils/text';

import { DocumentStatusChip } from './DocumentStatusChip';
import type { DocumentSummary } from '../queries';
import { TEMPLATE_ICONS } from '../templates';

type DocumentRowProps = {
  document: DocumentSummary;
  /** Left out in the patient's own record. */
  patientName?: string;
};

export function DocumentRow({ document, patientName }: DocumentRowProps): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const { currentDate, toLocal } = useAccountCalendar();
  const templateName = t(`templates.${document.template}.name`);
  const dateText = formatShortDate(toLocal(document.created_at).date, currentDate);
  return (
    <ListRow
      title={patientName ?? templateName}
      leading={<IconAvatar {...TEMPLATE_ICONS[document.template]} size={42} />}
      subtitle={
        <Row wraps gap="xs" justify="space-between" style={styles.details}>
          <Typography variant="secondary">{joinDetails(patientName && templateName, dateText)}</Typography>
          <DocumentStatusChip documentId={document.id} status={document.status} />
        </Row>
      }
      trailing={null}
      onPress={() => navigation.navigate('DocumentDetail', { documentId: document.id })}
    />
  );
}

const styles = StyleSheet.create({ details: { alignSelf: 'stretch' } });
