import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { QueryList } from '@/components/data/QueryList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ActionButton } from '@/components/ui/ActionButton';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { SectionLabel } from '@/components/ui/RowGroup';
import type { TitleText } from '@/components/ui/SplitTitle';
import { Column } from '@/components/ui/Stack';
import { NotificationsButton } from '@/features/notifications/components/NotificationsButton';
import { usePatientsById } from '@/features/patients/queries';
import { useHolidays } from '@/features/scheduling/useHolidays';
import type { TabScreenProps } from '@/routes';
import { useAccountCalendar } from '@/sync/useAccount';
import { formatDate, formatRelativeDate } from '@/utils/dateFormatting';
import { addDays, getWeekStart, type PlainDate } from '@/utils/plainDates';
import { capitalizeText } from '@/utils/text';
import { useCurrentTime } from '@/utils/useCurrentTime';

import {
  type AgendaPeriod,
  type AgendaRow,
  buildAgendaRows,
  findNextSession,
  type StatusFilter,
} from '../agendaRows';
import { AgendaEmptyState } from '../components/list/AgendaEmptyState';
import { AgendaFilters } from '../components/list/AgendaFilters';
import { AgendaNotices } from '../components/list/AgendaNotices';
import { HolidayBanner } from '../components/list/HolidayBanner';
import { MonthPickerButton } from '../components/list/MonthPickerButton';
import { SessionCard } from '../components/list/SessionCard';
import { UpcomingSessionCard } from '../components/list/UpcomingSessionCard';
import { WeekStepper } from '../components/list/WeekStepper';
import { WeekStrip } from '../components/list/WeekStrip';
import { useWeekSessions } from '../useWeekSessions';

// The gutters and the two header buttons, and the mean width of a title character, in points.
const HEADER_RESERVED_WIDTH = 136;
const TITLE_CHARACTER_WIDTH = 13;

/** Returns the longest form of the date that fits one line. */
function formatTitle(date: PlainDate, screenWidth: number): TitleText {
  const maxLength = (screenWidth - HEADER_RESERVED_WIDTH) / TITLE_CHARACTER_WIDTH;
  const weekday = `${capitalizeText(formatDate(date, 'weekday'))},`;
  const shortDate = formatDate(date, 'shortDayMonth');
  const candidates: [string, string][] = [
    [weekday, formatDate(date, 'dayMonth')],
    [weekday, shortDate],
  ];
  return (
    candidates.find((parts) => parts.join(' ').length <= maxLength) ?? [
      `${capitalizeText(formatDate(date, 'shortWeekday'))},`,
      shortDate,
    ]
  );
}

export function AgendaScreen({ navigation, route }: TabScreenProps<'Agenda'>): ReactNode {
  const { t } = useTranslation('agenda');
  const { currentDate } = useAccountCalendar();
  const currentTime = useCurrentTime();
  const [period, setPeriod] = useState<AgendaPeriod>('day');
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');
  const date = route.params?.date ?? currentDate;
  const selection = { date, period, statusFilter };
  const query = useWeekSessions(getWeekStart(date));
  const holidays = useHolidays(date);
  const patientsById = usePatientsById();
  const rows = query.data && buildAgendaRows(query.data, selection, holidays);
  const nextSession = findNextSession(
    query.data?.find((day) => day.date === currentDate)?.sessions ?? [],
    currentTime,
  );

  function selectDate(newDate: PlainDate): void {
    // Without a date, the agenda moves on at midnight.
    navigation.setParams({ date: newDate === currentDate ? undefined : newDate });
  }

  /** The week list starts at the selected date, so it enters another week on its first day. */
  function moveByWeeks(weekCount: number): void {
    const newDate = addDays(date, weekCount * 7);
    const weekStart = getWeekStart(newDate);
    const firstDate = weekStart === getWeekStart(currentDate) ? currentDate : weekStart;
    selectDate(period === 'day' ? newDate : firstDate);
  }

  function renderRow(row: AgendaRow): ReactElement {
    if (row.kind === 'earlierDays') {
      return (
        <ActionButton
          variant="link"
          icon="chevron-up"
          label={t('week.showEarlierDays')}
          onPress={() => selectDate(getWeekStart(date))}
        />
      );
    }
    if (row.kind === 'heading') {
      return (
        <Column gap="sm">
          <SectionLabel text={formatRelativeDate(row.date, currentDate)} />
          <HolidayBanner holiday={holidays.get(row.date)} />
        </Column>
      );
    }
    const CardComponent = row.session === nextSession ? UpcomingSessionCard : SessionCard;
    return <CardComponent session={row.session} patientName={patientsById.get(row.session.patient)?.name} />;
  }

  return (
    <Screen>
      <ScreenHeader title={formatTitle(date, useWindowDimensions().width)}>
        <NotificationsButton />
        <MonthPickerButton selectedDate={date} onSelect={selectDate} />
      </ScreenHeader>
      <WeekStrip
        selectedDate={date}
        days={query.data}
        holidays={holidays}
        onSelect={selectDate}
        onWeekStep={moveByWeeks}
      />
      <QueryList
        key={`${period}-${date}`}
        query={{ ...query, data: rows }}
        layout="cards"
        header={
          <>
            {patientsById.size > 0 && (
              <AgendaFilters
                period={period}
                statusFilter={statusFilter}
                onPeriodChange={setPeriod}
                onStatusFilterChange={setStatusFilter}
              />
            )}
            <AgendaNotices />
            {(period === 'day' || rows?.length === 0) && <HolidayBanner holiday={holidays.get(date)} />}
            {period === 'day' && date === currentDate && (
              <HolidayBanner holiday={holidays.get(addDays(date, 1))} isTomorrow />
            )}
          </>
        }
        renderRow={renderRow}
        emptyState={<AgendaEmptyState selection={selection} onClearFilter={() => setStatusFilter('all')} />}
      />
      {(period === 'week' || date !== currentDate) && (
        <WeekStepper onWeekStep={moveByWeeks} onTodayPress={() => selectDate(currentDate)} />
      )}
      {patientsById.size > 0 && (
        <FloatingButton label={t('newSession')} onPress={() => navigation.navigate('NewSession', { date })} />
      )}
    </Screen>
  );
}
