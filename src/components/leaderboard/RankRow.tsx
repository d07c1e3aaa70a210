import type { RankedEntry } from '@core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PersonRow } from '@/components/ui/PersonRow';
import { Row, Stack } from '@/components/ui/Stack';
import { useAccount } from '@/hooks/useAccount';
import { useText } from '@/hooks/useText';

export function RankRow({
  entry: { userId, displayName, lifetimeTotal, rank },
}: {
  entry: RankedEntry;
}): ReactNode {
  const { t, formatNumber } = useText();
  const isOwn = useAccount().userId === userId;
  const label = t('leaderboard.row', {
    rank,
    name: displayName,
    total: t('amounts.names', { count: lifetimeTotal }),
  });
  return (
    <Row accessible role="group" aria-label={label} gap={8}>
      <AppText
        variant="number"
        size={16}
        color={isOwn ? 'accent' : 'mutedText'}
        maxFontSizeMultiplier={1.3}
        style={styles.rank}
      >
        {formatNumber(rank)}
      </AppText>
      <Stack isFlexible>
        <PersonRow name={displayName} isOwn={isOwn} count={lifetimeTotal} />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 24 },
});
