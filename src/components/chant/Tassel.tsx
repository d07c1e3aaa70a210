import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

const THREAD_OFFSETS = [-4, -3, -2, -1, 0, 1, 2, 3, 4];

/** The sumeru bead and its tassel, hanging from the bottom edge of the parent. */
export function Tassel({ height }: { height: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg
      viewBox="-15 -10 30 60"
      width={height / 2}
      height={height}
      style={[styles.tassel, { bottom: (-5 * height) / 6 }]}
    >
      {THREAD_OFFSETS.map((offset) => (
        <Path
          key={offset}
          d={`M${offset * 0.6} 13Q${offset * 2.2} 26 ${offset * 2.8} ${48 - Math.abs(offset)}`}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinecap="round"
        />
      ))}
      <Rect x={-4} y={7} width={8} height={8} rx={2} fill={colors.brass} />
      <Circle r={9} fill={colors.brass} />
      <Circle cx={-2.5} cy={-2.5} r={3.5} fill={colors.gold} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  tassel: { position: 'absolute', alignSelf: 'center' },
});
