import { getRequiredAmount, listDatesEndingOn, sumCounts, addDays, type LocalDate } from '@core';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Stack';
import { useGoal, useView } from '@/hooks/useAccount';
import { useEnvironment } from '@/hooks/useAppStores';
import { useText } from '@/hooks/useText';
import { getFirstDate, getTally } from '@/services/account/snapshot';

import { DailyBars } from './DailyBars';

const CHART_DAYS = 30;

export function HistoryChart({
  onSelectDate,
}: {
  onSelectDate: (date: LocalDate) => void;
}): ReactNode {
  const { t, formatDate } = useText();
  const view = useView();
  const goal = useGoal();
  const today = useEnvironment('today');
  const tallies = listDatesEndingOn(today, CHART_DAYS).map((date) => getTally(view, date));
  const total = sumCounts(tallies);
  // Days before the account existed would lower a new user's average.
  const elapsedDayCount = Math.max(
    1,
    tallies.filter(({ date }) => date >= getFirstDate(view)).length,
  );
  const axisLabels = [
    formatDate(addDays(today, 1 - CHART_DAYS), 'dayMonth'),
    formatDate(addDays(today, 1 - CHART_DAYS / 2), 'dayMonth'),
    t('common.today'),
  ];
  const summary = t('stats.chartSummary', {
    total: t('amounts.names', { count: total }),
    days: t('amounts.days', { count: tallies.filter(({ count }) => count > 0).length }),
    highest: t('amounts.names', { count: Math.max(...tallies.map(({ count }) => count)) }),
  });

  return (
    <Card style={styles.card}>
      <Row gap={4} isSpread isWrapping>
        <AppText role="heading" variant="strong">
          {t('stats.chartTitle')}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {total > 0 && t('stats.average', { average: Math.round(total / elapsedDayCount) })}
        </AppText>
      </Row>
      {/* A screen reader gets the summary here, and each day from the calendar. */}
      <Stack accessible role="img" aria-label={summary}>
        <DailyBars
          bars={tallies.map(({ count, goalMet }) => ({
            count,
            isHighlighted: goal.type === 'none' ? count > 0 : goalMet,
          }))}
          goalCount={goal.type === 'minutes' ? 0 : getRequiredAmount(goal)}
        />
        {total === 0 && (
          <Stack isCentered style={StyleSheet.absoluteFill}>
            <AppText color="mutedText" maxFontSizeMultiplier={1.5} isCentered>
              {t('stats.chartEmpty')}
            </AppText>
          </Stack>
        )}
        <Row gap={0} aria-hidden style={StyleSheet.absoluteFill}>
          {tallies.map(({ date }) => (
            <Pressable
              key={date}
              testID={`bar-${date}`}
              tabIndex={-1}
              onPress={() => onSelectDate(date)}
              style={styles.column}
            />
          ))}
        </Row>
      </Stack>
      <Row aria-hidden isSpread>
        {axisLabels.map((label) => (
          <AppText key={label} variant="caption" color="mutedText" maxFontSizeMultiplier={1.4}>
            {label}
          </AppText>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  column: { flex: 1, alignSelf: 'stretch' },
});
