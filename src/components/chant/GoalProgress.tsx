import { countCompletedMalas, getGoalFraction, type Goal } from '@core';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stack } from '@/components/ui/Stack';
import { useAccountData } from '@/hooks/useAccount';
import { useEnvironment } from '@/hooks/useAppStores';
import { useText } from '@/hooks/useText';
import { COUNT_PLACEHOLDER, formatDuration, formatGoal } from '@/i18n/formatters';
import { getLiveAmount } from '@/stores/account/accountStore';

interface GoalProgressProps {
  goal: Goal;
  isOnGradient?: boolean;
}

/** Selects whole percents, so most taps do not render it. */
function GoalBar({ goal, isOnGradient }: GoalProgressProps): ReactNode {
  const today = useEnvironment('today');
  const percent = useAccountData((data) => {
    const count = getLiveAmount(data, today, 'count');
    const minutes = getLiveAmount(data, today, 'seconds') / 60;
    return Math.floor(100 * getGoalFraction(goal, { count, minutes }));
  });
  return <ProgressBar percent={percent} isOnGradient={isOnGradient} />;
}

function GoalCaption({ goal, isOnGradient }: GoalProgressProps): ReactNode {
  const { t, formatNumber } = useText();
  const today = useEnvironment('today');
  const achieved = useAccountData((data) => {
    const amount = getLiveAmount(data, today, goal.type === 'minutes' ? 'seconds' : 'count');
    return goal.type === 'malas' ? countCompletedMalas(amount) : amount;
  });

  const isTimer = goal.type === 'minutes';
  const countKey = achieved >= goal.target ? 'home.goalMet' : 'chant.progress';
  const key = isTimer ? 'chant.timer' : countKey;
  const template = useMemo(
    () => t(key, { achieved: COUNT_PLACEHOLDER, goal: formatGoal(goal, t) }),
    [goal, key, t],
  );

  return (
    <AppText
      color={isOnGradient ? 'onGradient' : 'mutedText'}
      maxFontSizeMultiplier={1.2}
      isCentered
      style={styles.caption}
    >
      {template.replace(
        COUNT_PLACEHOLDER,
        isTimer ? formatDuration(achieved) : formatNumber(achieved),
      )}
    </AppText>
  );
}

/** Live progress toward `goal`. For a minutes goal it is the timer. */
export function GoalProgress(props: GoalProgressProps): ReactNode {
  return (
    <Stack gap={6}>
      <Stack style={styles.bar}>
        <GoalBar {...props} />
      </Stack>
      <GoalCaption {...props} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { width: 220, alignSelf: 'center' },
  caption: { fontVariant: ['tabular-nums'] },
});
