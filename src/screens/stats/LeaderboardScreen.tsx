import { LEADERBOARD_SIZE } from '@core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { LeaderboardDisclosure } from '@/components/leaderboard/LeaderboardDisclosure';
import { LeaderboardSwitch } from '@/components/leaderboard/LeaderboardSwitch';
import { RankRow } from '@/components/leaderboard/RankRow';
import { IconButton } from '@/components/ui/Button';
import { HeroCard, ListCard, LongListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenHeader, SectionTitle } from '@/components/ui/Headings';
import { HeroFigure } from '@/components/ui/HeroFigure';
import { MissingData, StaleDataNotice } from '@/components/ui/LoadStates';
import { Screen } from '@/components/ui/Screen';
import { useAccount, useView } from '@/hooks/useAccount';
import { useEnvironment } from '@/hooks/useAppStores';
import { useText } from '@/hooks/useText';
import { useTheme } from '@/hooks/useTheme';

function SwitchCard(): ReactNode {
  return (
    <ListCard>
      <LeaderboardSwitch />
    </ListCard>
  );
}

function Introduction(): ReactNode {
  const { t } = useText();
  return (
    <Screen header={<ScreenHeader title={t('leaderboard.title')} />} footer={<SwitchCard />}>
      <EmptyState title={t('leaderboard.introTitle')} body={t('leaderboard.introBody')} />
      <LeaderboardDisclosure />
    </Screen>
  );
}

/** Reads on open and on refresh only, because a rank costs one read per 1,000 higher entries. */
function Ranking(): ReactNode {
  const { t, formatNumber } = useText();
  const { colors } = useTheme();
  const { gateway, userId } = useAccount();
  const isOnline = useEnvironment('isOnline');
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['leaderboard'],
    queryFn: gateway.fetchLeaderboard,
    enabled: isOnline,
  });
  const loadState = { hasFailed: isError && !isFetching, onRetry: () => void refetch() };
  const ownEntry = data?.ownEntry;
  const isListed = data?.topEntries.some((entry) => entry.userId === userId);

  return (
    <Screen
      header={
        <ScreenHeader title={t('leaderboard.title')}>
          <IconButton
            icon="refresh"
            label={t('leaderboard.refresh')}
            isBusy={isFetching}
            disabled={!isOnline}
            onPress={loadState.onRetry}
          />
        </ScreenHeader>
      }
      footer={
        ownEntry &&
        !isListed && (
          <ListCard testID="pinned-rank" style={{ backgroundColor: colors.tint }}>
            <RankRow entry={ownEntry} />
          </ListCard>
        )
      }
    >
      {data && <StaleDataNotice {...loadState} />}
      {ownEntry && (
        <HeroCard>
          <HeroFigure
            testID="own-rank"
            heading={t('leaderboard.ownRank')}
            figure={formatNumber(ownEntry.rank)}
            caption={t('amounts.names', { count: ownEntry.lifetimeTotal })}
            fullSizeLength={9}
          />
        </HeroCard>
      )}
      <SwitchCard />
      {data ? (
        <>
          <SectionTitle title={t('leaderboard.top', { size: LEADERBOARD_SIZE })} />
          <LongListCard>
            {data.topEntries.map((entry) => (
              <RankRow key={entry.userId} entry={entry} />
            ))}
          </LongListCard>
        </>
      ) : (
        <MissingData {...loadState} skeletonHeights={[152, 380]} />
      )}
    </Screen>
  );
}

export function LeaderboardScreen(): ReactNode {
  return useView().profile.leaderboardOptIn ? <Ranking /> : <Introduction />;
}
