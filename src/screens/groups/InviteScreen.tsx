import { createInviteLink, formatInviteCode, MAX_GROUP_MEMBERS } from '@core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GroupScreenFrame } from '@/components/groups/GroupScreenFrame';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HeroCard, ListCard } from '@/components/ui/Card';
import { ScreenHeader } from '@/components/ui/Headings';
import { HeroFigure } from '@/components/ui/HeroFigure';
import { ActionRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/hooks/useAppStores';
import { useGroup } from '@/hooks/useGroup';
import { useShowToast } from '@/hooks/useShowToast';
import { useText } from '@/hooks/useText';
import type { MainScreenProps } from '@/navigation/routes';
import type { GroupDetail } from '@/services/groups/groupModels';

export function InviteScreen({ route }: MainScreenProps<'Invite'>): ReactNode {
  const { groupId, revokedCode } = route.params;
  const { t } = useText();
  const { linkBaseUrl, sharing } = useServices();
  const showToast = useShowToast();
  const liveGroup = useGroup(groupId);
  // The cache can hold the revoked code for a moment, and that code must not be shared.
  const group = liveGroup.group?.inviteCode === revokedCode ? undefined : liveGroup.group;

  async function copyText(text: string): Promise<void> {
    await sharing.copyText(text);
    showToast(t('invite.copied'));
  }

  function shareInvite({ name, inviteCode }: GroupDetail): void {
    const link = createInviteLink(linkBaseUrl, inviteCode);
    void sharing.shareText(t('invite.message', { name, link, code: formatInviteCode(inviteCode) }));
  }

  function renderInvite({ name, inviteCode, members }: GroupDetail): ReactNode {
    const code = formatInviteCode(inviteCode);
    const link = createInviteLink(linkBaseUrl, inviteCode);
    return (
      <>
        {revokedCode !== undefined && <Notice icon="refresh" body={t('invite.renewed')} />}
        {members.length >= MAX_GROUP_MEMBERS && (
          <Notice icon="people-outline" body={t('invite.full', { max: MAX_GROUP_MEMBERS })} />
        )}
        <HeroCard style={styles.hero}>
          <HeroFigure
            testID="invite-code"
            heading={t('invite.code')}
            figure={code}
            caption={name}
            fullSizeLength={6.5}
          />
        </HeroCard>
        <ListCard>
          <ActionRow
            icon="keypad-outline"
            title={t('invite.copyCode')}
            trailingIcon="copy-outline"
            onPress={() => void copyText(code)}
          />
          <ActionRow
            icon="link-outline"
            title={t('invite.copyLink')}
            caption={link}
            trailingIcon="copy-outline"
            onPress={() => void copyText(link)}
          />
        </ListCard>
        <AppText color="mutedText" isCentered>
          {t('invite.body')}
        </AppText>
      </>
    );
  }

  return (
    <GroupScreenFrame
      liveGroup={{ ...liveGroup, group }}
      header={<ScreenHeader title={t('invite.title')} />}
      footer={
        group && (
          <Button
            label={t('invite.share')}
            icon="share-social-outline"
            onPress={() => shareInvite(group)}
          />
        )
      }
      renderContent={renderInvite}
    />
  );
}

const styles = StyleSheet.create({
  hero: { paddingVertical: 28 },
});
