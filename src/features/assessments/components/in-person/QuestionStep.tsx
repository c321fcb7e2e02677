import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ActionButton } from '@/components/ui/ActionButton';
import { CircleButton } from '@/components/ui/CircleButton';
import { RadioCard } from '@/components/ui/RadioCard';
import { Column, Row } from '@/components/ui/Stack';
import { StepProgressBar } from '@/components/ui/StepProgressBar';
import { Typography } from '@/components/ui/Typography';
import { SPACING } from '@/theme';
import { joinDetails } from '@/utils/text';

import type { Answers, ScaleItem } from '../../queries';

type QuestionProps = { item: ScaleItem; value: number | undefined; onChange: (value: number) => void };

function Question({ item, value, onChange }: QuestionProps): ReactNode {
  // A screen reader's focus stays on the Next button, so each new question is announced.
  useEffect(() => AccessibilityInfo.announceForAccessibility(item.text), [item.text]);
  return (
    <>
      <Column gap="sm" style={styles.question}>
        {item.stem !== '' && <Typography color="textSecondary">{item.stem}</Typography>}
        <Typography role="heading" variant="heading">
          {item.text}
        </Typography>
      </Column>
      <Column role="radiogroup" aria-label={item.text} gap="sm">
        {item.options.map((option) => (
          <RadioCard
            key={option.value}
            isSelected={option.value === value}
            onSelect={() => onChange(option.value)}
          >
            <Typography>{option.text}</Typography>
          </RadioCard>
        ))}
      </Column>
    </>
  );
}

type QuestionStepProps = {
  items: ScaleItem[];
  answers: Answers;
  isSaving: boolean;
  onChange: (answers: Answers) => void;
  onFinish: () => void;
};

export function QuestionStep({ items, answers, isSaving, onChange, onFinish }: QuestionStepProps): ReactNode {
  const { t } = useTranslation('assessments');
  const [index, setIndex] = useState(0);
  const item = items[index];
  if (!item) {
    throw new RangeError(`index must be below ${items.length}, got ${index}`);
  }
  const isLast = index === items.length - 1;
  const position = t('inPerson.position', { number: index + 1, total: items.length });

  return (
    <>
      <ScreenContent key={item.id}>
        <StepProgressBar
          label={joinDetails(position, !item.is_scored && t('inPerson.optional'))}
          stepNumber={index + 1}
          stepCount={items.length}
        />
        <Question
          item={item}
          value={answers[item.id]}
          onChange={(value) => onChange({ ...answers, [item.id]: value })}
        />
      </ScreenContent>
      <ScreenFooter>
        <Row gap="sm">
          <CircleButton
            icon="arrow-back"
            label={t('inPerson.previous')}
            isDisabled={index === 0 || isSaving}
            onPress={() => setIndex(index - 1)}
          />
          <Column isFlexible>
            <ActionButton
              label={t(isLast ? 'inPerson.finish' : 'inPerson.next')}
              isBusy={isSaving}
              isDisabled={item.is_scored && answers[item.id] === undefined}
              onPress={isLast ? onFinish : () => setIndex(index + 1)}
            />
          </Column>
        </Row>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({ question: { paddingVertical: SPACING.md } });
