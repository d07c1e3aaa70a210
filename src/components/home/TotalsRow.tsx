import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconSquare, type IconName } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Stack';
import { useStreaks, useView } from '@/hooks/useAccount';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useText } from '@/hooks/useText';

interface TotalCardProps {
  icon: IconName;
  value: string;
  caption: string;
  testID: string;
}

function TotalCard({ icon, value, caption, testID }: TotalCardProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Card accessible style={styles.card}>
      <IconSquare name={icon} size={isCompact ? 32 : 40} />
      <Stack>
        <AppText
          testID={testID}
          variant={isCompact ? 'strong' : 'heading'}
          maxFontSizeMultiplier={1.6}
        >
          {value}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {caption}
        </AppText>
      </Stack>
    </Card>
  );
}

export function TotalsRow(): ReactNode {
  const { t, formatNumber } = useText();
  const { currentStreak } = useStreaks();
  const { lifetimeTotal } = useView();
  return (
    <Row isWrapping>
      <TotalCard
        testID="streak"
        icon="flame"
        value={t('amounts.days', { count: currentStreak })}
        caption={t('home.streak')}
      />
      <TotalCard
        testID="lifetime-total"
        icon="infinite"
        value={formatNumber(lifetimeTotal)}
        caption={t('home.lifetime')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minWidth: '47%',
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
});
