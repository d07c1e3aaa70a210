import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useRef, type ReactNode } from 'react';
import { StyleSheet, type LayoutRectangle } from 'react-native';

import { ChantLayout } from '@/components/chant/ChantLayout';
import { ChantTitle } from '@/components/chant/ChantTitle';
import { GoalProgress } from '@/components/chant/GoalProgress';
import { LiveCount } from '@/components/chant/LiveCount';
import { Offerings, type OfferingHandle } from '@/components/chant/Offerings';
import { Shrine, SHRINE_ASPECT_RATIO } from '@/components/deity/Shrine';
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

/** On a wide screen a full-width garland would dwarf the shrine. */
const MAX_GARLAND_RATIO = 1.5;

function AltarFootnote({ isGoalReached }: { isGoalReached: boolean }): ReactNode {
  const { t } = useText();
  const goal = useGoal();
  if (goal.type === 'minutes' && !isGoalReached) {
    return <GoalProgress goal={goal} isOnGradient />;
  }
  return (
    <AppText
      variant={isGoalReached ? 'label' : 'caption'}
      color="onGradient"
      maxFontSizeMultiplier={1.2}
      isCentered
    >
      {t(isGoalReached ? 'chant.goalReached' : 'chant.altarHint')}
    </AppText>
  );
}

export function AltarScreen(): ReactNode {
  const { gradient } = useTheme();
  const deity = useDeity();
  const isCompact = useIsCompact();
  const isFocused = useIsFocused();
  const offeringsRef = useRef<OfferingHandle>(null);
  const { handleTouch, milestone } = useChanting('altar');

  const offerName = useCallback(
    (timestamp: number) => {
      if (handleTouch(timestamp)) {
        offeringsRef.current?.playOffering();
      }
    },
    [handleTouch],
  );

  function renderShrine({ width, height }: LayoutRectangle): ReactNode {
    const shrineWidth = Math.min(width, height * SHRINE_ASPECT_RATIO);
    return (
      <Shrine
        deityId={deity.id}
        width={shrineWidth}
        garlandWidth={Math.min(width, MAX_GARLAND_RATIO * shrineWidth)}
      >
        <Offerings ref={offeringsRef} text={deity.chantText} shrineWidth={shrineWidth} />
      </Shrine>
    );
  }

  return (
    <ChantLayout
      gradient={gradient}
      buttonVariant="onGradient"
      milestone={milestone}
      onTouch={offerName}
    >
      {isFocused && <StatusBar style="light" />}
      <MeasuredArea renderContent={renderShrine} />
      <ChantTitle
        text={deity.chantText}
        size={isCompact ? 30 : 38}
        color="paleGold"
        isCentered
        style={styles.title}
      />
      <LiveCount
        size={isCompact ? 44 : 58}
        color="onGradient"
        detailColor="onGradient"
        milestone={milestone}
      />
      <Stack style={styles.footnote}>
        <AltarFootnote isGoalReached={milestone?.isGoalReached ?? false} />
      </Stack>
    </ChantLayout>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 4, paddingHorizontal: SCREEN_PADDING },
  footnote: { justifyContent: 'center', height: 52 },
});
