import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/Card';
import { InfoRow } from '@/components/ui/ListRow';
import { useText } from '@/hooks/useText';

/** States exactly what opting in makes public. */
export function LeaderboardDisclosure(): ReactNode {
  const { t } = useText();
  return (
    <ListCard>
      <InfoRow
        icon="eye-outline"
        title={t('leaderboard.publicTitle')}
        caption={t('leaderboard.publicBody')}
      />
      <InfoRow
        icon="lock-closed-outline"
        title={t('leaderboard.privateTitle')}
        caption={t('leaderboard.privateBody')}
      />
      <InfoRow
        icon="exit-outline"
        title={t('leaderboard.leaveTitle')}
        caption={t('leaderboard.leaveBody')}
      />
    </ListCard>
  );
}
