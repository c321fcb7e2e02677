import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Calendar, type CalendarProps, LocaleConfig } from 'react-native-calendars';

import { BottomSheet } from '@/components/overlays/BottomSheet';
import { useOverlay } from '@/components/overlays/OverlayProvider';
import { ActionButton } from '@/components/ui/ActionButton';
import { CircleButton } from '@/components/ui/CircleButton';
import { Icon } from '@/components/ui/Icon';
import { sessionMonthQuery } from '@/features/scheduling/queries';
import { useAccountCalendar } from '@/sync/useAccount';
import { useServerQuery } from '@/sync/useServerQuery';
import { FONT_FAMILY, type Palette, usePalette } from '@/theme';
import { formatDate } from '@/utils/dateFormatting';
import { addMonths, getMonth, getWeekDates, type PlainDate } from '@/utils/plainDates';
import { capitalizeText } from '@/utils/text';

type MonthPickerProps = { selectedDate: PlainDate; onSelect: (date: PlainDate) => void };

/** The calendar reads its names from a global, which must follow the current language. */
function configureCalendarLocale(): void {
  const weekDates = getWeekDates('2000-01-01');
  const monthNames = Array.from({ length: 12 }, (_, index) =>
    capitalizeText(formatDate(addMonths('2000-01', index), 'month')),
  );
  const names = {
    monthNames,
    monthNamesShort: monthNames,
    dayNames: weekDates.map((date) => formatDate(date, 'weekday')),
    dayNamesShort: weekDates.map((date) => formatDate(date, 'shortWeekday').toUpperCase()),
  };
  Object.assign(LocaleConfig, { locales: { app: names }, defaultLocale: 'app' });
}

function buildCalendarTheme(palette: Palette): CalendarProps['theme'] {
  return {
    calendarBackground: palette.sheet,
    monthTextColor: palette.text,
    dayTextColor: palette.text,
    textSectionTitleColor: palette.textSecondary,
    todayTextColor: palette.accentText,
    selectedDayBackgroundColor: palette.primary,
    selectedDayTextColor: palette.onPrimary,
    dotColor: palette.accentMark,
    todayDotColor: palette.accentMark,
    textMonthFontFamily: FONT_FAMILY.semibold,
    textMonthFontWeight: 'normal',
    textDayFontFamily: FONT_FAMILY.medium,
    textDayFontWeight: 'normal',
    textDayHeaderFontFamily: FONT_FAMILY.semibold,
    textDayHeaderFontSize: 11,
  };
}

function MonthCalendar({ selectedDate, onSelect }: MonthPickerProps): ReactNode {
  const { toLocal } = useAccountCalendar();
  const [month, setMonth] = useState(getMonth(selectedDate));
  const sessions = useServerQuery(sessionMonthQuery, month).data ?? [];
  const bookedDates = sessions
    .filter(({ status }) => status !== 'cancelled')
    .map(({ start }) => toLocal(start).date);
  return (
    <Calendar
      testID="month-picker"
      current={selectedDate}
      markedDates={{
        ...Object.fromEntries(bookedDates.map((date) => [date, { marked: true }])),
        [selectedDate]: { selected: true },
      }}
      theme={buildCalendarTheme(usePalette())}
      renderArrow={(direction) => (
        <Icon name={direction === 'left' ? 'chevron-back' : 'chevron-forward'} size={24} />
      )}
      enableSwipeMonths
      hideExtraDays
      onMonthChange={({ dateString }) => setMonth(getMonth(dateString))}
      onDayPress={({ dateString }) => onSelect(dateString)}
    />
  );
}

export function MonthPickerButton({ selectedDate, onSelect }: MonthPickerProps): ReactNode {
  const { t } = useTranslation(['agenda', 'common']);
  const navigation = useNavigation();
  const openOverlay = useOverlay();
  const { currentDate } = useAccountCalendar();

  async function openMonthPicker(): Promise<void> {
    configureCalendarLocale();
    const date = await openOverlay<PlainDate>((close) => (
      <BottomSheet title={t('monthPicker.title')} onDismiss={close}>
        <MonthCalendar selectedDate={selectedDate} onSelect={close} />
        <ActionButton label={t('common:relativeDays.today')} onPress={() => close(currentDate)} />
        <ActionButton
          variant="plain"
          icon="airplane-outline"
          label={t('monthPicker.timeOff')}
          onPress={() => {
            close();
            navigation.navigate('TimeOff', { startDate: selectedDate });
          }}
        />
      </BottomSheet>
    ));
    onSelect(date ?? selectedDate);
  }

  return <CircleButton icon="calendar-outline" label={t('monthPicker.title')} onPress={openMonthPicker} />;
}
