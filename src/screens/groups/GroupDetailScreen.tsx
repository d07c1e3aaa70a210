import type { ReactNode } from 'react';

import { FeedCard } from '@/components/groups/FeedCard';
import { GroupScreenFrame } from '@/components/groups/GroupScreenFrame';
import { GroupWeek } from '@/components/groups/GroupWeek';
import { MemberList } from '@/components/groups/MemberList';
import { IconButton } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { ScreenHeader, SectionTitle } from '@/components/ui/Headings';
import { HeroFigure } from '@/components/ui/HeroFigure';
import { Notice } from '@/components/ui/Notice';
import { useAccount, useTodayTally } from '@/hooks/useAccount';
import { useEnvironment } from '@/hooks/useAppStores';
import { useGroup } from '@/hooks/useGroup';
import { useText } from '@/hooks/useText';
import type { MainScreenProps } from '@/navigation/routes';
import { calculateGroupFigures } from '@/services/groups/groupFigures';
import type { GroupDetail } from '@/services/groups/groupModels';

export function GroupDetailScreen({
  navigation,
  route,
}: MainScreenProps<'GroupDetail'>): ReactNode {
  const { groupId } = route.params;
  const { t, formatNumber } = useText();
  const { userId } = useAccount();
  const { date: today, count: ownCount } = useTodayTally();
  const now = useEnvironment('now');
  const liveGroup = useGroup(groupId);

  function openInvite(): void {
    navigation.navigate('Invite', { groupId });
  }

  function renderGroup(group: GroupDetail): ReactNode {
    const figures = calculateGroupFigures(group, { userId, ownCount, today, now });
    return (
      <>
        <HeroCard>
          <HeroFigure
            testID="group-total"
            heading={t('groups.together')}
            figure={formatNumber(figures.todayTotal)}
            caption={t('groups.allTime', { total: figures.allTimeTotal })}
            fullSizeLength={9}
          />
        </HeroCard>
        {group.members.length > 1 ? (
          <FeedCard groupId={groupId} figures={figures} />
        ) : (
          <Notice
            icon="people-outline"
            body={t('groups.aloneBody')}
            actions={[{ label: t('invite.share'), onPress: openInvite }]}
          />
        )}
        <SectionTitle title={t('groups.members')} />
        <MemberList groupId={groupId} rows={figures.rows} />
        <SectionTitle title={t('groups.lastDays')} />
        <GroupWeek days={figures.days} />
      </>
    );
  }

  return (
    <GroupScreenFrame
      liveGroup={liveGroup}
      header={
        <ScreenHeader title={liveGroup.group?.name ?? t('tabs.Groups')}>
          <IconButton icon="person-add-outline" label={t('invite.open')} onPress={openInvite} />
          <IconButton
            icon="settings-outline"
            label={t('groupSettings.title')}
            onPress={() => navigation.navigate('GroupSettings', { groupId })}
          />
        </ScreenHeader>
      }
      renderContent={renderGroup}
    />
  );
}
