import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenContent } from '@/components/layout/ScreenContent';
import { ScreenFooter } from '@/components/layout/ScreenFooter';
import { ActionButton } from '@/components/ui/ActionButton';
import { BrandMark } from '@/components/ui/BrandMark';
import { Card } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SplitTitle } from '@/components/ui/SplitTitle';
import { Typography } from '@/components/ui/Typography';

import type { Scale } from '../../queries';
import { ScaleCredit } from '../ScaleCredit';

export function IntroductionStep({ scale, onStart }: { scale: Scale; onStart: () => void }): ReactNode {
  const { t } = useTranslation('assessments');
  return (
    <>
      <ScreenContent>
        <BrandMark />
        <SplitTitle text={t('inPerson.title')} />
        <RowGroup>
          <InfoRow
            icon="time-outline"
            tone="info"
            title={t('inPerson.duration', { minutes: scale.duration_minutes })}
            text={t('inPerson.durationDetail', { count: scale.items.length })}
          />
          <InfoRow
            icon="leaf-outline"
            tone="success"
            title={t('inPerson.reassurance')}
            text={t('inPerson.reassuranceDetail')}
          />
        </RowGroup>
        {scale.instructions !== '' && (
          <Card label={t('inPerson.instructions')}>
            <Typography>{scale.instructions}</Typography>
          </Card>
        )}
        <ScaleCredit scale={scale} />
      </ScreenContent>
      <ScreenFooter>
        <ActionButton label={t('inPerson.start')} onPress={onStart} />
      </ScreenFooter>
    </>
  );
}
