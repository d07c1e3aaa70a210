import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ChantLayout } from '@/components/chant/ChantLayout';
import { ChantTitle } from '@/components/chant/ChantTitle';
import { CounterDial } from '@/components/chant/CounterDial';
import { CounterModeToggle, useCounterMode } from '@/components/chant/CounterModeToggle';
import { formatMilestone } from '@/components/chant/formatMilestone';
import { GoalProgress } from '@/components/chant/GoalProgress';
import { AppText } from '@/components/ui/AppText';
import { MeasuredArea } from '@/components/ui/MeasuredArea';
import { Stack } from '@/components/ui/Stack';
import { SCREEN_PADDING } from '@/constants/theme';
import { useGoal } from '@/hooks/useAccount';
import { useChanting } from '@/hooks/useChanting';
import { useDeity } from '@/hooks/useDeity';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useText } from '@/hooks/useText';
import { useTheme } from '@/hooks/useTheme';

export function CounterScreen(): ReactNode {
  const { t } = useText();
  const { softGradient } = useTheme();
  const { chantText } = useDeity();
  const goal = useGoal();
  const mode = useCounterMode();
  const isCompact = useIsCompact();
  const { handleTouch, milestone } = useChanting('counter');
  return (
    <ChantLayout
      gradient={softGradient}
      buttonVariant="outline"
      milestone={milestone}
      onTouch={handleTouch}
      extraControls={<CounterModeToggle />}
    >
      <ChantTitle
        text={chantText}
        size={isCompact ? 30 : 40}
        color="accent"
        isCentered
        style={[styles.title, isCompact && styles.compactTitle]}
      />
      <MeasuredArea
        renderContent={({ width, height }) => <CounterDial width={width} height={height} />}
      />
      {mode === 'goal' && <GoalProgress goal={goal} />}
      <Stack isCentered style={isCompact ? styles.compactMessage : styles.message}>
        <AppText
          variant={milestone ? 'strong' : 'body'}
          size={milestone && !isCompact ? 20 : 16}
          color={milestone ? 'accent' : 'mutedText'}
          maxFontSizeMultiplier={1.1}
          isCentered
        >
          {milestone ? formatMilestone(milestone, t) : t('chant.tapHint')}
        </AppText>
      </Stack>
    </ChantLayout>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 24, paddingHorizontal: SCREEN_PADDING },
  compactTitle: { marginTop: 8 },
  // A fixed height for two lines, so that a celebration does not move the ring.
  message: { height: 80 },
  compactMessage: { height: 56 },
});
