import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Stack';
import { Typography } from '@/components/ui/Typography';
import { RADIUS, SIZE, type Tone, usePalette } from '@/theme';
import { formatDate } from '@/utils/dateFormatting';
import type { PlainDate } from '@/utils/plainDates';

/** A day and its month. It is decorative: the text beside it must state the date. */
export function DateBadge({ date, tone }: { date: PlainDate; tone: Tone }): ReactNode {
  const backgroundColor = usePalette().tones[tone].fill;
  return (
    <Column aria-hidden align="center" justify="center" style={[styles.badge, { backgroundColor }]}>
      <Typography variant="rowTitle" color={tone} allowFontScaling={false} style={styles.day}>
        {dayjs(date).date()}
      </Typography>
      <Typography variant="label" color={tone} allowFontScaling={false} style={styles.month}>
        {formatDate(date, 'month').slice(0, 3)}
      </Typography>
    </Column>
  );
}

const styles = StyleSheet.create({
  badge: { width: SIZE.touchTarget, height: SIZE.touchTarget, borderRadius: RADIUS.field },
  day: { lineHeight: 18 },
  month: { fontSize: 10, lineHeight: 12 },
});
