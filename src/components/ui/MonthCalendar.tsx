import { addMonths, ISO_WEEKDAYS, type LocalDate } from '@core';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { useText } from '@/hooks/useText';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row, Stack } from './Stack';

type RenderDay = (date: LocalDate) => ReactNode;

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const MONDAY = 1;

/** The library memoizes its day cells, so current data reaches them through context. */
const RenderDayContext = createContext<RenderDay>(() => null);

function DayCell({ date }: { date?: DateData }): ReactNode {
  const renderDay = use(RenderDayContext);
  return date && renderDay(date.dateString);
}

function WeekdayHeader(): ReactNode {
  const { formatWeekday } = useText();
  return (
    <Row gap={0} aria-hidden>
      {ISO_WEEKDAYS.map((weekday) => (
        <Stack key={weekday} isFlexible>
          <AppText variant="caption" color="mutedText" maxFontSizeMultiplier={1.3} isCentered>
            {formatWeekday(weekday, 'narrowWeekday')}
          </AppText>
        </Stack>
      ))}
    </Row>
  );
}

export function MonthGrid({
  monthStart,
  renderDay,
}: {
  monthStart: LocalDate;
  renderDay: RenderDay;
}): ReactNode {
  return (
    <RenderDayContext value={renderDay}>
      <Calendar
        key={monthStart}
        initialDate={monthStart}
        firstDay={MONDAY}
        hideExtraDays
        customHeader={WeekdayHeader}
        dayComponent={DayCell}
        theme={CALENDAR_THEME}
        style={styles.grid}
      />
    </RenderDayContext>
  );
}

interface MonthSwitcherProps {
  monthStart: LocalDate;
  minDate: LocalDate;
  maxDate?: LocalDate;
  onChange: (monthStart: LocalDate) => void;
}

export function MonthSwitcher({
  monthStart,
  minDate,
  maxDate,
  onChange,
}: MonthSwitcherProps): ReactNode {
  const { t, formatDate } = useText();
  const nextMonthStart = addMonths(monthStart, 1);
  return (
    <Row gap={0} style={styles.switcher}>
      <Stack isFlexible>
        <AppText role="heading" variant="strong">
          {formatDate(monthStart, 'monthYear')}
        </AppText>
      </Stack>
      <IconButton
        icon="chevron-back"
        variant="text"
        label={t('common.previousMonth')}
        disabled={monthStart <= minDate}
        onPress={() => onChange(addMonths(monthStart, -1))}
      />
      <IconButton
        icon="chevron-forward"
        variant="text"
        label={t('common.nextMonth')}
        disabled={maxDate !== undefined && nextMonthStart > maxDate}
        onPress={() => onChange(nextMonthStart)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { paddingLeft: 0, paddingRight: 0, marginHorizontal: -6 },
  switcher: { marginVertical: -10, marginRight: -10 },
});
