import {
  getAchievedAmount,
  getGoalFraction,
  getRequiredAmount,
  isGoalMet,
  MALA_SIZE,
  type Goal,
  type Tally,
} from '@core';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GoalSheet } from '@/components/goal/GoalSheet';
import { SyncSheet } from '@/components/settings/SyncSheet';
import { Button, IconButton } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { HeroFigure } from '@/components/ui/HeroFigure';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Stack } from '@/components/ui/Stack';
import { useGoal, useTodayTally } from '@/hooks/useAccount';
import { useSheet } from '@/hooks/useSheet';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useText } from '@/hooks/useText';
import { formatGoal, formatMalas } from '@/i18n/formatters';

function formatGoalStatus(goal: Goal, tally: Tally, t: TFunction): string {
  if (goal.type === 'none') {
    return t('home.setGoal');
  }
  if (isGoalMet(goal, tally)) {
    return t('home.goalMet', { goal: formatGoal(goal, t) });
  }
  const count = getRequiredAmount(goal) - getAchievedAmount(goal, tally);
  const remaining = t(goal.type === 'minutes' ? 'amounts.minutes' : 'amounts.names', { count });
  return t('home.goalLeft', { goal: formatGoal(goal, t), remaining });
}

function formatCountCaption(count: number, t: TFunction): string {
  if (count === 0) {
    return t('home.firstName');
  }
  return count < MALA_SIZE ? t('chant.beadPosition', { position: count }) : formatMalas(count, t);
}

export function TodayCard(): ReactNode {
  const { t, formatNumber } = useText();
  const goal = useGoal();
  const tally = useTodayTally();
  const syncStatus = useSyncStatus();
  const goalSheet = useSheet();
  const syncSheet = useSheet();
  const figure = (
    <HeroFigure
      testID="today-count"
      heading={t('common.today')}
      figure={formatNumber(tally.count)}
      caption={formatCountCaption(tally.count, t)}
    />
  );

  return (
    <HeroCard>
      {goal.type === 'none' ? (
        <Stack style={styles.plainFigure}>{figure}</Stack>
      ) : (
        <ProgressRing label={t('home.goalProgress')} fraction={getGoalFraction(goal, tally)}>
          {figure}
        </ProgressRing>
      )}
      <Button
        label={formatGoalStatus(goal, tally, t)}
        icon={isGoalMet(goal, tally) ? 'checkmark-circle' : 'flag-outline'}
        variant="onGradient"
        isSmall
        onPress={goalSheet.openSheet}
        style={styles.goalButton}
      />
      {syncStatus.unsyncedCount > 0 && (
        <IconButton
          icon={syncStatus.icon}
          label={syncStatus.summary}
          variant="onGradient"
          onPress={syncSheet.openSheet}
          style={styles.syncButton}
        />
      )}
      <GoalSheet sheet={goalSheet} />
      <SyncSheet sheet={syncSheet} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  plainFigure: { paddingVertical: 16 },
  goalButton: { alignSelf: 'center', maxWidth: '100%', marginTop: 12 },
  syncButton: { position: 'absolute', top: 10, right: 10 },
});
