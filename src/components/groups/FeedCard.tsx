import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Stack';
import { useAccount } from '@/hooks/useAccount';
import { useServerAction } from '@/hooks/useServerAction';
import { useShowToast } from '@/hooks/useShowToast';
import { useText } from '@/hooks/useText';
import type { GroupFigures } from '@/services/groups/groupFigures';
import { callServer } from '@/stores/account/serverActions';

export function FeedCard({
  groupId,
  figures,
}: {
  groupId: string;
  figures: GroupFigures;
}): ReactNode {
  const { t } = useText();
  const account = useAccount();
  const showToast = useShowToast();
  const { rows, cheerCount, hasCheered } = figures;
  const cheer = useServerAction(() => callServer(account, 'sendCheer', { groupId }), {
    onError: showToast,
  });
  return (
    <Card style={styles.card}>
      <Stack accessible style={styles.text}>
        <AppText variant="strong">
          {t('groups.feed', {
            count: rows.filter(({ count }) => count > 0).length,
            total: rows.length,
          })}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {t('groups.cheers', { count: cheerCount })}
        </AppText>
      </Stack>
      <Button
        label={t(hasCheered ? 'groups.cheered' : 'groups.cheer')}
        icon={hasCheered ? 'flower' : 'flower-outline'}
        variant="secondary"
        isSmall
        isBusy={cheer.isPending}
        disabled={hasCheered}
        onPress={() => cheer.runAction()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 12,
  },
  text: { flexBasis: 120, flexGrow: 1 },
});
