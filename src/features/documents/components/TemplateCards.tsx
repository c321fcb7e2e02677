import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldRow } from '@/components/forms/FieldRow';
import { useDialogs } from '@/components/overlays/useDialogs';
import { ActionButton } from '@/components/ui/ActionButton';
import { IconAvatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/theme';

import { listTemplateOptions, TEMPLATE_ICONS, TEMPLATE_NAMES, type TemplateName } from '../templates';

const MIN_CARD_WIDTH = 86;

export function TemplateCards({ onSelect }: { onSelect: (template: TemplateName) => void }): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const { selectOption } = useDialogs();

  async function editWording(): Promise<void> {
    const template = await selectOption({ title: t('wording.question'), options: listTemplateOptions() });
    if (template) {
      navigation.navigate('EditDocumentTemplate', { template });
    }
  }

  return (
    <Column>
      <Row wraps gap="sm" justify="space-between" style={styles.heading}>
        <Typography role="heading" variant="label">
          {t('newDocument')}
        </Typography>
        <ActionButton variant="link" label={t('wording.action')} onPress={editWording} />
      </Row>
      <FieldRow minWidths={TEMPLATE_NAMES.map(() => MIN_CARD_WIDTH)}>
        {TEMPLATE_NAMES.map((template) => (
          <Card key={template} onPress={() => onSelect(template)} style={styles.card}>
            <IconAvatar {...TEMPLATE_ICONS[template]} size={44} />
            <Typography variant="control" isCentered>
              {t(`templates.${template}.name`)}
            </Typography>
          </Card>
        ))}
      </FieldRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.xs },
  card: { alignItems: 'center', paddingHorizontal: SPACING.xs },
});
