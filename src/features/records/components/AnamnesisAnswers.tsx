import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/client';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/RowGroup';
import { Column } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/theme';

function AnswerRow({ item }: { item: Schemas['AnamnesisAnswer'] }): ReactNode {
  const { t } = useTranslation('records');
  return (
    <Column accessible gap="xs" style={styles.row}>
      <Typography variant="secondary">{item.question}</Typography>
      {item.answer === '' ? (
        <Typography color="textSecondary">{t('blank')}</Typography>
      ) : (
        <Typography selectable color={item.indicates_risk ? 'danger' : 'text'}>
          {item.answer}
        </Typography>
      )}
    </Column>
  );
}

export function AnamnesisAnswers({ sections }: { sections: Schemas['AnamnesisSection'][] }): ReactNode {
  const { t } = useTranslation('records');
  const riskItem = sections.flatMap((section) => section.answers).find((item) => item.indicates_risk);
  return (
    <>
      {riskItem && (
        <Banner
          tone="danger"
          icon="warning-outline"
          message={t('anamnesis.risk', { answer: riskItem.answer })}
        />
      )}
      {sections.map(({ title, answers }) => (
        <RowGroup key={title} label={title}>
          {answers.map((item) => (
            <AnswerRow key={item.name} item={item} />
          ))}
        </RowGroup>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
