import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { RowGroup } from '@/components/ui/RowGroup';
import { Column, Row } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/theme';

import type { Answers, Scale } from '../../queries';
import { isRiskAnswer } from '../../scaleRules';

export function AnswerList({ scale, answers }: { scale: Scale; answers: Answers }): ReactNode {
  const { t } = useTranslation('assessments');
  return (
    <RowGroup label={t('result.answers')}>
      {scale.items.map((item, index) => {
        const value = answers[item.id];
        const isRisk = isRiskAnswer(item, value);
        return (
          <Column key={item.id} accessible gap="xs" style={styles.answer}>
            <Typography variant="secondary">{`${index + 1}. ${item.text}`}</Typography>
            <Row gap="md" justify="space-between">
              <Row isFlexible wraps gap="sm">
                <Typography variant="rowTitle" color={isRisk ? 'danger' : 'text'}>
                  {item.options.find((option) => option.value === value)?.text ?? t('result.skipped')}
                </Typography>
                {isRisk && <Chip tone="danger" icon="flag" label={t('risk.title')} />}
              </Row>
              <Typography variant="control" color="textSecondary">
                {item.is_scored ? t('result.points', { count: value ?? 0 }) : t('result.unscored')}
              </Typography>
            </Row>
          </Column>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ answer: { paddingVertical: SPACING.md } });
