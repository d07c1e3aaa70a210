import type { Tally } from '@core';
import { useState, type ReactNode } from 'react';

import { DaySheet } from '@/components/stats/DaySheet';
import { FigureRow } from '@/components/stats/FigureRow';
import { HistoryCalendar } from '@/components/stats/HistoryCalendar';
import { HistoryChart } from '@/components/stats/HistoryChart';
import { ListCard } from '@/components/ui/Card';
import { PageTitle } from '@/components/ui/Headings';
import { ActionRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useStreaks, useTodayTally, useView } from '@/hooks/useAccount';
import { useSheet } from '@/hooks/useSheet';
import { useText } from '@/hooks/useText';
import type { TabScreenProps } from '@/navigation/routes';
import { getTally } from '@/services/account/snapshot';

export function StatsScreen({ navigation }: TabScreenProps<'Stats'>): ReactNode {
  const { t } = useText();
  const view = useView();
  const { currentStreak, longestStreak } = useStreaks();
  const daySheet = useSheet();
  const [selectedTally, setSelectedTally] = useState(useTodayTally());
  const isArchived = selectedTally.date < view.talliesStartDate;

  function showDay(tally: Tally): void {
    setSelectedTally(tally);
    daySheet.openSheet();
  }

  return (
    <Screen isTab>
      <PageTitle title={t('tabs.Stats')} />
      <FigureRow
        figures={[
          { value: currentStreak, caption: t('stats.streak') },
          { value: longestStreak, caption: t('stats.longest') },
          { value: view.lifetimeTotal, caption: t('home.lifetime') },
        ]}
      />
      <HistoryChart onSelectDate={(date) => showDay(getTally(view, date))} />
      <HistoryCalendar onSelectDay={showDay} />
      <ListCard>
        <ActionRow
          icon="podium-outline"
          title={t('leaderboard.title')}
          caption={view.profile.leaderboardOptIn ? undefined : t('leaderboard.hint')}
          onPress={() => navigation.navigate('Leaderboard')}
        />
      </ListCard>
      <DaySheet
        sheet={daySheet}
        tally={isArchived ? selectedTally : getTally(view, selectedTally.date)}
      />
    </Screen>
  );
}
