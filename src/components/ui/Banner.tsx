import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import garlandImage from '@/assets/images/garland.webp';
import { useTheme } from '@/hooks/useTheme';

import { HeroCard } from './Card';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';

/** An icon under a marigold garland, above the title of a short form. */
export function Banner({ icon }: { icon: IconName }): ReactNode {
  const { colors } = useTheme();
  return (
    <HeroCard aria-hidden style={styles.banner}>
      <Image source={garlandImage} style={styles.garland} />
      <Stack
        isCentered
        style={[styles.disc, { backgroundColor: colors.gradientSurface, borderColor: colors.gold }]}
      >
        <Icon name={icon} color="paleGold" size={34} />
      </Stack>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', justifyContent: 'center', aspectRatio: 390 / 160, padding: 0 },
  // The image is 390 by 236, so its side strands run past the bottom edge.
  garland: { position: 'absolute', top: 0, width: '100%', height: '147.5%' },
  disc: { width: 72, height: 72, marginTop: 32, borderRadius: 36, borderWidth: 1.5 },
});
