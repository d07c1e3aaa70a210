import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';

import { GroupAdministration } from '@/components/groups/GroupAdministration';
import { GroupScreenFrame } from '@/components/groups/GroupScreenFrame';
import { ListCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ScreenHeader } from '@/components/ui/Headings';
import { ActionRow, InfoRow } from '@/components/ui/ListRow';
import { useAccount } from '@/hooks/useAccount';
import { useGroup } from '@/hooks/useGroup';
import { useServerAction } from '@/hooks/useServerAction';
import { useSheet } from '@/hooks/useSheet';
import { useText } from '@/hooks/useText';
import type { MainScreenProps } from '@/navigation/routes';
import type { GroupDetail } from '@/services/groups/groupModels';
import { deleteGroup, leaveGroup } from '@/stores/account/groupActions';

function describeLeaving(group: GroupDetail, userId: string, t: TFunction): string {
  const successor = group.members.find(({ id }) => id !== userId);
  if (!successor) {
    return t('groupSettings.leaveAsLast');
  }
  return group.adminId === userId
    ? t('groupSettings.leaveAsAdmin', { name: successor.displayName })
    : t('groupSettings.leaveBody');
}

function GroupFacts({ group }: { group: GroupDetail }): ReactNode {
  const { t, formatNumber } = useText();
  const admin = group.members.find(({ id }) => id === group.adminId);
  return (
    <ListCard>
      <InfoRow icon="home-outline" title={t('groups.nameLabel')} value={group.name} />
      <InfoRow icon="person-outline" title={t('groupSettings.admin')} value={admin?.displayName} />
      <InfoRow
        icon="people-outline"
        title={t('groups.members')}
        value={formatNumber(group.members.length)}
      />
    </ListCard>
  );
}

export function GroupSettingsScreen({
  navigation,
  route,
}: MainScreenProps<'GroupSettings'>): ReactNode {
  const { groupId } = route.params;
  const { t } = useText();
  const account = useAccount();
  const leaveSheet = useSheet();
  const deleteSheet = useSheet();
  const exit = useServerAction((exitGroup: typeof leaveGroup) => exitGroup(account, groupId), {
    onSuccess: () => navigation.popTo('Tabs', { screen: 'Groups' }),
  });
  // Paused during the user's own exit, which would otherwise be reported as a removal.
  const liveGroup = useGroup(groupId, exit.isPending || exit.isSuccess);

  function renderSettings(group: GroupDetail): ReactNode {
    const isAdmin = group.adminId === account.userId;
    return (
      <>
        {isAdmin ? <GroupAdministration group={group} /> : <GroupFacts group={group} />}
        <ListCard>
          <ActionRow
            icon="exit-outline"
            title={t('groupSettings.leave')}
            isDestructive
            onPress={leaveSheet.openSheet}
          />
          {isAdmin && (
            <ActionRow
              icon="trash-outline"
              title={t('groupSettings.delete')}
              isDestructive
              onPress={deleteSheet.openSheet}
            />
          )}
        </ListCard>
        <ConfirmSheet
          sheet={leaveSheet}
          title={t('groupSettings.leaveTitle', { name: group.name })}
          body={describeLeaving(group, account.userId, t)}
          confirmLabel={t('groupSettings.leave')}
          status={exit}
          onConfirm={() => exit.runAction(leaveGroup)}
        />
        <ConfirmSheet
          sheet={deleteSheet}
          title={t('groupSettings.deleteTitle', { name: group.name })}
          body={t('groupSettings.deleteBody')}
          confirmLabel={t('groupSettings.delete')}
          status={exit}
          onConfirm={() => exit.runAction(deleteGroup)}
        />
      </>
    );
  }

  return (
    <GroupScreenFrame
      liveGroup={liveGroup}
      header={<ScreenHeader title={t('groupSettings.title')} />}
      renderContent={renderSettings}
    />
  );
}
