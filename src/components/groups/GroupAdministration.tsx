import { MAX_GROUP_NAME_LENGTH } from '@core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { ListCard, LongListCard } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SectionTitle } from '@/components/ui/Headings';
import { ActionRow } from '@/components/ui/ListRow';
import { PersonRow } from '@/components/ui/PersonRow';
import { RenameSheet } from '@/components/ui/RenameSheet';
import { useAccount } from '@/hooks/useAccount';
import { useServerAction } from '@/hooks/useServerAction';
import { useSheet } from '@/hooks/useSheet';
import { useText } from '@/hooks/useText';
import type { GroupDetail } from '@/services/groups/groupModels';
import { callServer } from '@/stores/account/serverActions';

/** The admin's controls: rename, a new invite and removal of members. */
export function GroupAdministration({ group }: { group: GroupDetail }): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const account = useAccount();
  const renameSheet = useSheet();
  const regenerateSheet = useSheet();
  const removeSheet = useSheet();
  const [selectedMember, setSelectedMember] = useState({ id: '', displayName: '' });
  const groupId = group.id;

  function showNewInvite(): void {
    regenerateSheet.closeSheet();
    removeSheet.closeSheet();
    navigation.navigate('Invite', { groupId, revokedCode: group.inviteCode });
  }

  const rename = useServerAction(
    (name: string) => callServer(account, 'renameGroup', { groupId, name }),
    { onSuccess: renameSheet.closeSheet },
  );
  const regenerate = useServerAction(
    () => callServer(account, 'regenerateInviteCode', { groupId }),
    { onSuccess: showNewInvite },
  );
  const remove = useServerAction(
    (memberId: string) => callServer(account, 'removeMember', { groupId, memberId }),
    { onSuccess: showNewInvite },
  );

  return (
    <>
      <ListCard>
        <ActionRow
          icon="pencil"
          title={t('groupSettings.rename')}
          caption={group.name}
          onPress={renameSheet.openSheet}
        />
        <ActionRow
          icon="refresh"
          title={t('groupSettings.regenerate')}
          onPress={regenerateSheet.openSheet}
        />
      </ListCard>
      <SectionTitle title={t('amounts.members', { count: group.members.length })} />
      <LongListCard>
        {group.members.map((member) => (
          <PersonRow key={member.id} name={member.displayName} isOwn={member.id === account.userId}>
            {member.id === account.userId ? (
              <AppText variant="caption" color="mutedText" maxFontSizeMultiplier={1.3}>
                {t('groupSettings.admin')}
              </AppText>
            ) : (
              <IconButton
                icon="person-remove-outline"
                variant="outline"
                label={t('groupSettings.removeLabel', { name: member.displayName })}
                onPress={() => {
                  setSelectedMember(member);
                  removeSheet.openSheet();
                }}
              />
            )}
          </PersonRow>
        ))}
      </LongListCard>

      <RenameSheet
        sheet={renameSheet}
        title={t('groupSettings.rename')}
        label={t('groups.nameLabel')}
        currentName={group.name}
        maxGraphemes={MAX_GROUP_NAME_LENGTH}
        status={rename}
        onSave={rename.runAction}
      />
      <ConfirmSheet
        sheet={regenerateSheet}
        title={t('groupSettings.regenerateTitle')}
        body={t('groupSettings.regenerateBody')}
        confirmLabel={t('groupSettings.regenerate')}
        variant="primary"
        status={regenerate}
        onConfirm={regenerate.runAction}
      />
      <ConfirmSheet
        sheet={removeSheet}
        title={t('groupSettings.removeTitle', { name: selectedMember.displayName })}
        body={t('groupSettings.removeBody')}
        confirmLabel={t('groupSettings.remove')}
        status={remove}
        onConfirm={() => remove.runAction(selectedMember.id)}
      />
    </>
  );
}
