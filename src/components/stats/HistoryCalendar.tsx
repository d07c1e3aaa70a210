import {
  addDays,
  createEmptyTally,
  getDayStatus,
  getMonthStart,
  MAX_MANUAL_ENTRY_AGE_DAYS,
  type LocalDate,
  type Tally,
} from '@core';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { MissingData } from '@/components/ui/LoadStates';
import { MonthGrid, MonthSwitcher } from '@/components/ui/MonthCalendar';
import { useView } from '@/hooks/useAccount';
import { useEnvironment } from '@/hooks/useAppStores';
import { useMonthTallies } from '@/hooks/useMonthTallies';
import { useText } from '@/hooks/useText';
import { getFirstDate } from '@/services/account/snapshot';

import { CalendarDay } from './CalendarDay';

function MonthSummary({ tallies }: { tallies: Tally[] }): ReactNode {
  const { t } = useText();
  const goalDayCount = tallies.filter(({ goalMet }) => goalMet).length;
  const chantDays = t('stats.chantDays', {
    count: tallies.filter(({ count }) => count > 0).length,
  });
  return (
    <AppText variant="caption" color="mutedText" isCentered>
      {goalDayCount > 0
        ? `${chantDays} · ${t('stats.goalDays', { count: goalDayCount })}`
        : chantDays}
    </AppText>
  );
}

export function HistoryCalendar({
  onSelectDay,
}: {
  onSelectDay: (tally: Tally) => void;
}): ReactNode {
  const { t, formatDate } = useText();
  const today = useEnvironment('today');
  const firstDate = getFirstDate(useView());
  const [browsedMonthStart, setBrowsedMonthStart] = useState<LocalDate | null>(null);
  const monthStart = browsedMonthStart ?? getMonthStart(today);
  const { tallies, hasFailed, retryLoading } = useMonthTallies(monthStart);
  const firstEditableDate = addDays(today, -MAX_MANUAL_ENTRY_AGE_DAYS);

  function renderDay(date: LocalDate): ReactNode {
    const tally = tallies?.[date] ?? createEmptyTally(date);
    const status = getDayStatus(tally);
    return (
      <CalendarDay
        date={date}
        status={status}
        label={`${formatDate(date, 'weekdayDayMonth')}: ${t(`home.dayStatus.${status}`)}`}
        disabled={date > today}
        onPress={() => onSelectDay(tally)}
      />
    );
  }

  return (
    <Card>
      <MonthSwitcher
        monthStart={monthStart}
        minDate={firstDate < firstEditableDate ? firstDate : firstEditableDate}
        maxDate={today}
        onChange={setBrowsedMonthStart}
      />
      {tallies ? (
        <>
          <MonthGrid monthStart={monthStart} renderDay={renderDay} />
          <MonthSummary
            tallies={Object.values(tallies).filter(
              ({ date }) => getMonthStart(date) === monthStart,
            )}
          />
        </>
      ) : (
        <MissingData hasFailed={hasFailed} onRetry={retryLoading} skeletonHeights={[294]} />
      )}
    </Card>
  );
}
