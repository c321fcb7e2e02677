import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { type ForegroundColor, Typography } from '@/components/ui/Typography';
import type { Holiday } from '@/features/scheduling/queries';
import { useAccountCalendar } from '@/sync/useAccount';
import { createStyleHook, FONT_FAMILY, RADIUS, SPACING } from '@/theme';
import { formatDate } from '@/utils/dateFormatting';
import { getWeekDates, type PlainDate } from '@/utils/plainDates';
import { joinDetails } from '@/utils/text';

import type { AgendaDay } from '../../useWeekSessions';

const MAX_DOT_COUNT = 3;
const SWIPE_DISTANCE = 24;

type DayButtonProps = {
  date: PlainDate;
  sessionCount: number;
  holiday: Holiday | undefined;
  isSelected: boolean;
  onPress: () => void;
};

function DayButton({ date, sessionCount, holiday, isSelected, onPress }: DayButtonProps): ReactNode {
  const { t } = useTranslation('agenda');
  const styles = useStyles();
  const isToday = date === useAccountCalendar().currentDate;
  const unselectedColor: ForegroundColor = holiday ? 'info' : 'text';
  return (
    <Touchable
      aria-label={joinDetails(
        formatDate(date, 'weekdayDayMonth'),
        holiday?.name,
        t('sessionCount', { count: sessionCount }),
      )}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.day}
    >
      <Typography variant="label" allowFontScaling={false} style={styles.weekday}>
        {formatDate(date, 'shortWeekday')}
      </Typography>
      <View
        style={[
          styles.circle,
          holiday && styles.holiday,
          isToday && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <Typography
          color={isSelected ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={1.3}
          style={styles.dayNumber}
        >
          {Number(date.slice(-2))}
        </Typography>
      </View>
      <Row style={styles.dots}>
        {Array.from({ length: Math.min(sessionCount, MAX_DOT_COUNT) }, (_, index) => (
          <View key={index} style={styles.dot} />
        ))}
      </Row>
    </Touchable>
  );
}

type WeekStripProps = {
  selectedDate: PlainDate;
  days: AgendaDay[] | undefined;
  holidays: ReadonlyMap<PlainDate, Holiday>;
  onSelect: (date: PlainDate) => void;
  onWeekStep: (weekCount: number) => void;
};

/** A swipe moves to the adjacent week. */
export function WeekStrip({ selectedDate, days, holidays, onSelect, onWeekStep }: WeekStripProps): ReactNode {
  const styles = useStyles();
  const swipe = usePanGesture({
    activeOffsetX: [-SWIPE_DISTANCE, SWIPE_DISTANCE],
    disableReanimated: true,
    onDeactivate: ({ translationX }) => onWeekStep(translationX < 0 ? 1 : -1),
  });
  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.strip}>
        {getWeekDates(selectedDate).map((date, index) => (
          <DayButton
            key={date}
            date={date}
            sessionCount={days?.[index]?.sessions.filter(({ status }) => status !== 'cancelled').length ?? 0}
            holiday={holidays.get(date)}
            isSelected={date === selectedDate}
            onPress={() => onSelect(date)}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook((palette) => ({
  strip: { flexDirection: 'row', paddingHorizontal: SPACING.sm - 2, paddingBottom: SPACING.sm },
  day: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  weekday: { fontSize: 11 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: RADIUS.full,
    overflow: 'hidden',
  },
  dayNumber: { fontFamily: FONT_FAMILY.medium, fontSize: 17 },
  holiday: { backgroundColor: palette.tones.info.fill },
  today: { borderWidth: 1.5, borderColor: palette.accentMark },
  selected: { borderWidth: 0, backgroundColor: palette.primary },
  dots: { gap: 2, height: 5 },
  dot: { width: 5, height: 5, borderRadius: RADIUS.full, backgroundColor: palette.accentMark },
}));
