import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { HeroCard, ListCard } from '@/components/ui/Card';
import { ScreenHeader, SectionTitle } from '@/components/ui/Headings';
import { InfoRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { FieldError } from '@/components/ui/TextField';
import { useAccount, useView } from '@/hooks/useAccount';
import { useServerAction } from '@/hooks/useServerAction';
import { useText } from '@/hooks/useText';
import { joinGroup, type InvitePreview } from '@/stores/account/groupActions';

interface JoinPreviewProps {
  preview: InvitePreview;
  onOpenGroup: (groupId: string) => void;
  onChangeCode: () => void;
}

export function JoinPreview({
  preview: { inviteCode, groupName, joinedGroupId },
  onOpenGroup,
  onChangeCode,
}: JoinPreviewProps): ReactNode {
  const { t } = useText();
  const account = useAccount();
  const { profile } = useView();
  const join = useServerAction(() => joinGroup(account, inviteCode), { onSuccess: onOpenGroup });
  return (
    <Screen
      header={<ScreenHeader title={t('join.title')} />}
      footer={
        <>
          <FieldError message={join.errorMessage} />
          {joinedGroupId ? (
            <Button label={t('join.open')} onPress={() => onOpenGroup(joinedGroupId)} />
          ) : (
            <Button
              label={t('join.confirm')}
              isBusy={join.isPending}
              onPress={() => join.runAction()}
            />
          )}
        </>
      }
    >
      <HeroCard style={styles.hero}>
        <AppText color="onGradient" isCentered>
          {t(joinedGroupId ? 'join.alreadyMember' : 'join.invitedTo')}
        </AppText>
        <AppText
          variant="title"
          size={groupName.length > 20 ? 22 : 30}
          color="onGradient"
          maxFontSizeMultiplier={1.3}
          isCentered
        >
          {groupName}
        </AppText>
      </HeroCard>
      <SectionTitle title={t('join.visibleTitle')} />
      <ListCard>
        <InfoRow icon="person-outline" title={t('join.visibleName')} value={profile.displayName} />
        <InfoRow icon="today-outline" title={t('join.visibleCount')} />
        <InfoRow icon="time-outline" title={t('join.visibleRollover')} />
      </ListCard>
      <Notice icon="lock-closed-outline" body={t('join.private')} />
      <Button label={t('join.otherCode')} variant="text" isSmall onPress={onChangeCode} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { paddingVertical: 20 },
});
