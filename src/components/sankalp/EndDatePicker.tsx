import { addDays, getMonthStart, type LocalDate } from '@core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CalendarDay } from '@/components/stats/CalendarDay';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { MonthGrid, MonthSwitcher } from '@/components/ui/MonthCalendar';
import { Row } from '@/components/ui/Stack';
import { useEnvironment } from '@/hooks/useAppStores';
import { useText } from '@/hooks/useText';

const SUGGESTED_DAY_COUNTS = [21, 40, 108, 365];

interface EndDatePickerProps {
  endDate: LocalDate | null;
  onChange: (endDate: LocalDate | null) => void;
}

/** Offers no end date, common durations that start today, and a calendar. */
export function EndDatePicker({ endDate, onChange }: EndDatePickerProps): ReactNode {
  const { t, formatDate } = useText();
  const today = useEnvironment('today');
  const [calendarMonthStart, setCalendarMonthStart] = useState<LocalDate | null>(null);
  const options = [
    { label: t('sankalp.noEndDate'), date: null },
    ...SUGGESTED_DAY_COUNTS.map((count) => ({
      label: t('amounts.days', { count }),
      date: addDays(today, count - 1),
    })),
  ];

  function renderDay(date: LocalDate): ReactNode {
    return (
      <CalendarDay
        role="radio"
        aria-checked={date === endDate}
        date={date}
        status={date === endDate ? 'goalMet' : 'empty'}
        label={formatDate(date, 'dayMonthYear')}
        disabled={date < today}
        onPress={() => onChange(date)}
      />
    );
  }

  return (
    <>
      <Row role="radiogroup" gap={6} isWrapping>
        {options.map(({ label, date }) => (
          <Chip
            key={label}
            label={label}
            isSelected={!calendarMonthStart && date === endDate}
            onPress={() => {
              setCalendarMonthStart(null);
              onChange(date);
            }}
            style={styles.chip}
          />
        ))}
        <Chip
          label={t('sankalp.pickDate')}
          isSelected={calendarMonthStart !== null}
          onPress={() => setCalendarMonthStart(getMonthStart(endDate ?? today))}
          style={styles.chip}
        />
      </Row>
      {calendarMonthStart && (
        <Card>
          <MonthSwitcher
            monthStart={calendarMonthStart}
            minDate={today}
            onChange={setCalendarMonthStart}
          />
          <MonthGrid monthStart={calendarMonthStart} renderDay={renderDay} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { minWidth: '28%' },
});
