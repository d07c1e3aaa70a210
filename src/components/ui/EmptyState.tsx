import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII } from '@/constants/theme';
import { useIsCompact } from '@/hooks/useIsCompact';

import { AppText } from './AppText';
import { GhatArtwork } from './GhatArtwork';
import { Stack } from './Stack';

interface EmptyStateProps {
  title: string;
  body: string;
  /** Defaults to the ghat. */
  artwork?: ReactNode;
  children?: ReactNode;
}

export function EmptyState({ title, body, artwork, children }: EmptyStateProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Stack gap={16} style={styles.container}>
      <Stack isCentered>
        {artwork ?? (
          <GhatArtwork
            aspectRatio={1.25}
            style={[styles.artwork, isCompact && styles.compactArtwork]}
          />
        )}
      </Stack>
      <Stack gap={4}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color="mutedText" isCentered>
          {body}
        </AppText>
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center' },
  artwork: { borderRadius: RADII.hero },
  compactArtwork: { width: '60%' },
});
