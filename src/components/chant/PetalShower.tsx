import { memo, useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { PETAL_COLORS } from '@/constants/theme';
import { CELEBRATION_DURATION_MS } from '@/hooks/useChanting';

const PETAL_COUNT = 40;

/** Evenly spaced columns. The fraction of a large square root scatters height and size. */
const PETALS = Array.from({ length: PETAL_COUNT }, (_, index) => ({
  x: index / PETAL_COUNT,
  delayFraction: (1_000 * Math.sqrt(index + 2)) % 1,
  size: 11 + 9 * ((1_000 * Math.sqrt(index + 50)) % 1),
  turnDegrees: (index % 2 === 0 ? 1 : -1) * (160 + 9 * index),
  color: PETAL_COLORS[index % PETAL_COLORS.length],
}));

/** With Reduce Motion the petals rest at this point of their fall and only fade. */
const RESTING_PROGRESS = 0.4;

interface PetalProps {
  petal: (typeof PETALS)[number];
  progress: SharedValue<number>;
}

const Petal = memo(function Petal({ petal, progress }: PetalProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const fallStyle = useAnimatedStyle(() => {
    const fall = isMotionReduced ? RESTING_PROGRESS : progress.get();
    return {
      transform: [
        { translateX: petal.x * width + 20 * Math.sin(7 * (fall + petal.delayFraction)) },
        { translateY: (1.45 * fall - 0.5 * petal.delayFraction) * height },
        { rotate: `${fall * petal.turnDegrees}deg` },
      ],
    };
  });
  const shape = { width: petal.size, height: 0.85 * petal.size, backgroundColor: petal.color };
  return <Animated.View style={[styles.petal, shape, fallStyle]} />;
});

/** Plays on the UI thread each time `malaCount` changes to a number. Its views stay mounted. */
export function PetalShower({ malaCount }: { malaCount: number | null }): ReactNode {
  const progress = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.12, 0.7, 1], [0, 1, 1, 0]),
  }));

  useEffect(() => {
    if (malaCount !== null) {
      progress.set(0);
      progress.set(
        withTiming(1, {
          duration: CELEBRATION_DURATION_MS,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
    }
  }, [malaCount, progress]);

  return (
    <Animated.View
      testID="petal-shower"
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.overlay, fadeStyle]}
    >
      {PETALS.map((petal) => (
        <Petal key={petal.x} petal={petal} progress={progress} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { overflow: 'hidden', pointerEvents: 'none' },
  petal: {
    position: 'absolute',
    borderTopLeftRadius: 1,
    borderTopRightRadius: 14,
    borderBottomRightRadius: 7,
    borderBottomLeftRadius: 14,
  },
});
