import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Stack';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useText } from '@/hooks/useText';

export function FigureRow({
  figures,
}: {
  figures: { value: number; caption: string }[];
}): ReactNode {
  const { formatNumber } = useText();
  const isCompact = useIsCompact();
  return (
    <Card style={styles.card}>
      {figures.map(({ value, caption }) => (
        <Stack
          key={caption}
          accessible
          role="group"
          aria-label={`${caption}: ${formatNumber(value)}`}
          isCentered
          style={styles.figure}
        >
          <AppText variant="number" size={isCompact ? 22 : 26}>
            {formatNumber(value)}
          </AppText>
          <AppText variant="caption" color="mutedText">
            {caption}
          </AppText>
        </Stack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 12,
  },
  figure: { flexGrow: 1 },
});
