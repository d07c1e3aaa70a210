import { useId, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import garlandImage from '@/assets/images/garland.webp';
import shrineImage from '@/assets/images/shrine.webp';
import { useTheme } from '@/hooks/useTheme';

import { getEmblemSource } from './Emblem';

// The ratios and the emblem's frame follow the view boxes in artwork/.
export const SHRINE_ASPECT_RATIO = 390 / 484;
const GARLAND_ASPECT_RATIO = 390 / 236;

function Halo(): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <Svg viewBox="0 0 390 484" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={colors.halo} stopOpacity={0.9} />
          <Stop offset={1} stopColor={colors.halo} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={195} cy={300} r={152} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

interface ShrineProps {
  deityId: string;
  width: number;
  /** The garland spans the screen even where the shrine is narrower. */
  garlandWidth?: number;
  children?: ReactNode;
}

export function Shrine({ deityId, width, garlandWidth = width, children }: ShrineProps): ReactNode {
  return (
    <View aria-hidden style={{ width, height: width / SHRINE_ASPECT_RATIO }}>
      <Halo />
      <Image source={shrineImage} style={styles.shrine} />
      <Image source={getEmblemSource(deityId)} style={styles.emblem} />
      <Image
        source={garlandImage}
        style={[
          styles.garland,
          { width: garlandWidth, height: garlandWidth / GARLAND_ASPECT_RATIO },
        ]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  shrine: { width: '100%', height: '100%' },
  emblem: {
    position: 'absolute',
    top: '36.36%',
    left: '16.67%',
    width: '66.67%',
    height: '53.72%',
  },
  garland: { position: 'absolute', top: 0, alignSelf: 'center' },
});
