import { isPresetDeityId, type CustomDeity } from '@core';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import customEmblem from '@/assets/images/emblem-custom.webp';
import krishnaEmblem from '@/assets/images/emblem-krishna.webp';
import radhaEmblem from '@/assets/images/emblem-radha.webp';
import ramEmblem from '@/assets/images/emblem-ram.webp';
import sambSadashivEmblem from '@/assets/images/emblem-samb-sadashiv.webp';
import { getGradient } from '@/constants/theme';

const PRESET_EMBLEMS = {
  radha: radhaEmblem,
  ram: ramEmblem,
  krishna: krishnaEmblem,
  'samb-sadashiv': sambSadashivEmblem,
};

export function getEmblemSource(deityId: string): number {
  return isPresetDeityId(deityId) ? PRESET_EMBLEMS[deityId] : customEmblem;
}

/** A deity's emblem on a disc of its gradient. */
export function Emblem({ deity, size }: { deity: CustomDeity; size: number }): ReactNode {
  return (
    <LinearGradient
      aria-hidden
      colors={getGradient(deity.themeKey)}
      style={[styles.disc, { width: size, height: size, borderRadius: size / 2 }]}
    >
      <Image source={getEmblemSource(deity.id)} style={styles.image} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  image: { width: '88%', height: '88%' },
});
