import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type ViewProps } from 'react-native';

import dawnImage from '@/assets/images/ghat-dawn.webp';
import nightImage from '@/assets/images/ghat-night.webp';
import { useTheme } from '@/hooks/useTheme';

const IMAGE_ASPECT_RATIO = 390 / 400;

interface GhatArtworkProps extends Pick<ViewProps, 'style'> {
  /** A wider ratio than the image's crops the sky. */
  aspectRatio: number;
}

export function GhatArtwork({ aspectRatio, style }: GhatArtworkProps): ReactNode {
  const { isDark } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, { aspectRatio }, style]}>
      <Image
        source={isDark ? nightImage : dawnImage}
        style={[styles.image, { height: `${(100 * aspectRatio) / IMAGE_ASPECT_RATIO}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', overflow: 'hidden' },
  image: { position: 'absolute', bottom: 0, width: '100%' },
});
