import { getMalaNumber, getMalaPosition, MALA_SIZE } from '@core';
import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useLiveCount } from '@/hooks/useAccount';
import { useTheme } from '@/hooks/useTheme';

/** The sumeru bead takes this many bead widths at the bottom of the ring. */
const SUMERU_SLOTS = 2;
const SLOT_COUNT = MALA_SIZE + SUMERU_SLOTS;
const BEADS_PER_SEGMENT = 12;
const SEGMENT_OFFSETS = Array.from(
  { length: MALA_SIZE / BEADS_PER_SEGMENT },
  (_, index) => index * BEADS_PER_SEGMENT,
);

/** Returns the frame of the bead at the 1-based `position`, enlarged by `scale`. */
function getBeadFrame(position: number, diameter: number, scale: number): ViewStyle {
  const angle = (2 * Math.PI * (position + (SUMERU_SLOTS - 1) / 2)) / SLOT_COUNT;
  const size = (scale * 0.88 * Math.PI * diameter) / SLOT_COUNT;
  return {
    left: (diameter * (1 + Math.sin(angle)) - size) / 2,
    top: (diameter * (1 + Math.cos(angle)) - size) / 2,
    width: size,
    height: size,
  };
}

interface BeadProps {
  position: number;
  diameter: number;
  color: string;
  scale?: number;
  children?: ReactNode;
}

const Bead = memo(function Bead({
  position,
  diameter,
  color,
  scale = 1,
  children,
}: BeadProps): ReactNode {
  return (
    <View
      style={[styles.bead, getBeadFrame(position, diameter, scale), { backgroundColor: color }]}
    >
      {children}
    </View>
  );
});

interface BeadSegmentProps {
  offset: number;
  countedBeadCount: number;
  diameter: number;
}

/** Beads are memoized in segments, so that a tap renders one segment and one of its beads. */
const BeadSegment = memo(function BeadSegment({
  offset,
  countedBeadCount,
  diameter,
}: BeadSegmentProps): ReactNode {
  const { colors } = useTheme();
  return Array.from({ length: BEADS_PER_SEGMENT }, (_, index) => (
    <Bead
      key={index}
      position={offset + index + 1}
      diameter={diameter}
      color={index < countedBeadCount ? colors.accent : colors.inactive}
    />
  ));
});

/** Every second mala runs the other way: a practitioner never crosses the sumeru bead. */
export function MalaRing({ diameter }: { diameter: number }): ReactNode {
  const { colors } = useTheme();
  const count = useLiveCount();
  const position = getMalaPosition(count);
  const currentBeadCore = useMemo(
    () => <View style={[styles.bead, styles.core, { backgroundColor: colors.accent }]} />,
    [colors],
  );
  return (
    <View
      testID="mala-ring"
      style={[StyleSheet.absoluteFill, getMalaNumber(count) % 2 === 0 && styles.reversed]}
    >
      {SEGMENT_OFFSETS.map((offset) => (
        <BeadSegment
          key={offset}
          offset={offset}
          diameter={diameter}
          countedBeadCount={Math.max(0, Math.min(BEADS_PER_SEGMENT, position - offset))}
        />
      ))}
      {position > 0 && (
        <Bead position={position} diameter={diameter} color={colors.softAccent} scale={3.4}>
          {currentBeadCore}
        </Bead>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bead: { position: 'absolute', borderRadius: 32 },
  core: { top: '20%', left: '20%', width: '60%', height: '60%' },
  reversed: { transform: [{ scaleX: -1 }] },
});
