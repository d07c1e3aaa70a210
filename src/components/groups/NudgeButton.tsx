import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useServerAction } from '@/hooks/useServerAction';
import { useShowToast } from '@/hooks/useShowToast';
import { useText } from '@/hooks/useText';
import type { MemberRow } from '@/services/groups/groupFigures';
import { callServer } from '@/stores/account/serverActions';

export function NudgeButton({
  groupId,
  member,
}: {
  groupId: string;
  member: MemberRow;
}): ReactNode {
  const { t } = useText();
  const account = useAccount();
  const showToast = useShowToast();
  const name = member.displayName;
  const nudge = useServerAction(
    () => callServer(account, 'sendNudge', { groupId, toId: member.id }),
    {
      onSuccess: ({ pushResult }) =>
        showToast(
          t(pushResult === 'delivered' ? 'groups.nudgeDelivered' : 'groups.nudgeStored', { name }),
        ),
      onError: showToast,
    },
  );

  if (member.isNudged) {
    return (
      <Touchable
        label={t('groups.nudgedLabel', { name })}
        onPress={() => showToast(t('errors.already-nudged'))}
        style={styles.nudged}
      >
        <AppText variant="caption" color="mutedText" maxFontSizeMultiplier={1} isCentered>
          {t('groups.nudged')}
        </AppText>
      </Touchable>
    );
  }
  return (
    <IconButton
      icon="notifications-outline"
      variant="outline"
      label={t('groups.nudge', { name })}
      isBusy={nudge.isPending}
      onPress={() => nudge.runAction()}
    />
  );
}

const styles = StyleSheet.create({
  nudged: {
    justifyContent: 'center',
    width: MIN_TARGET_SIZE + 8,
    minHeight: MIN_TARGET_SIZE,
    marginHorizontal: -4,
  },
});
