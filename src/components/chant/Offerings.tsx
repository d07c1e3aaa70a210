import { takeOpeningWords } from '@core';
import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { TEXT_SHADOW_COLOR } from '@/constants/theme';

const FLOAT_DURATION_MS = 1_500;
const MAX_FLOATING_GRAPHEMES = 16;
/** One pooled view per entry: its sideways start as a fraction of the shrine's width. */
const START_OFFSETS = [0, -0.12, 0.1, -0.05, 0.14, -0.15, 0.04, -0.09, 0.12, -0.02, 0.08, -0.13];

export interface OfferingHandle {
  playOffering(): void;
}

interface OfferingsProps {
  ref: Ref<OfferingHandle>;
  text: string;
  shrineWidth: number;
}

function FloatingName({
  ref,
  text,
  shrineWidth,
  startOffset,
}: OfferingsProps & { startOffset: number }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const floatStyle = useAnimatedStyle(() => {
    const travel = isMotionReduced ? 0.25 : progress.get();
    return {
      opacity: interpolate(progress.get(), [0, 0.15, 0.6, 1], [0, 1, 0.9, 0]),
      transform: [
        { translateX: isMotionReduced ? 0 : (1 - travel) * startOffset * shrineWidth },
        { translateY: -0.4 * travel * shrineWidth },
        { scale: 1.05 - 0.35 * travel },
      ],
    };
  });

  useImperativeHandle(ref, () => ({
    playOffering() {
      progress.set(0);
      progress.set(
        withTiming(1, {
          duration: FLOAT_DURATION_MS,
          easing: Easing.out(Easing.sin),
          reduceMotion: ReduceMotion.Never,
        }),
      );
    },
  }));

  return (
    <Animated.View testID="floating-name" aria-hidden style={[styles.name, floatStyle]}>
      <AppText
        variant="sacred"
        color="onGradient"
        size={shrineWidth / 16}
        maxFontSizeMultiplier={1}
        isCentered
        style={styles.text}
      >
        {text}
      </AppText>
    </Animated.View>
  );
}

/** A fixed pool of names that float up into the emblem. An offering causes no React render. */
export function Offerings({ ref, text, shrineWidth }: OfferingsProps): ReactNode {
  const poolRef = useRef<(OfferingHandle | null)[]>([]);
  const nextIndexRef = useRef(0);
  const openingWords = takeOpeningWords(text, MAX_FLOATING_GRAPHEMES);

  useImperativeHandle(ref, () => ({
    playOffering() {
      poolRef.current[nextIndexRef.current]?.playOffering();
      nextIndexRef.current = (nextIndexRef.current + 1) % START_OFFSETS.length;
    },
  }));

  return START_OFFSETS.map((startOffset, index) => (
    <FloatingName
      key={startOffset}
      ref={(handle) => {
        poolRef.current[index] = handle;
      }}
      text={openingWords}
      shrineWidth={shrineWidth}
      startOffset={startOffset}
    />
  ));
}

const styles = StyleSheet.create({
  name: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  text: { textShadowColor: TEXT_SHADOW_COLOR, textShadowRadius: 6 },
});
