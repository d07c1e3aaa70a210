import { MAX_GROUPS_PER_USER } from '@core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GroupCard } from '@/components/groups/GroupCard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PageTitle } from '@/components/ui/Headings';
import { MissingData, StaleDataNotice } from '@/components/ui/LoadStates';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { useAccount, useAccountData } from '@/hooks/useAccount';
import { useEnvironment } from '@/hooks/useAppStores';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useText } from '@/hooks/useText';
import type { TabScreenProps } from '@/navigation/routes';
import { refreshGroups } from '@/stores/account/groupActions';

export function GroupsScreen({ navigation, route }: TabScreenProps<'Groups'>): ReactNode {
  const { t } = useText();
  const account = useAccount();
  const groups = useAccountData(({ groupCache }) => groupCache.summaries);
  const isOnline = useEnvironment('isOnline');
  const { isError, isFetching, refetch } = useQuery({
    queryKey: ['groups'],
    queryFn: () => refreshGroups(account),
    enabled: useIsScreenActive() && isOnline,
  });
  const loadState = { hasFailed: isError && !isFetching, onRetry: () => void refetch() };
  const isEmpty = groups?.length === 0;

  function renderActions(): ReactNode {
    if (groups && groups.length >= MAX_GROUPS_PER_USER) {
      return (
        <AppText color="mutedText" maxFontSizeMultiplier={1.3} isCentered>
          {t('errors.group-limit-reached')}
        </AppText>
      );
    }
    const style = isEmpty ? styles.wideAction : styles.action;
    return (
      <Row isWrapping>
        <Button
          label={t('groups.create')}
          text={t(isEmpty ? 'groups.create' : 'groups.createShort')}
          icon="add"
          onPress={() => navigation.navigate('CreateGroup')}
          style={style}
        />
        <Button
          label={t('groups.join')}
          text={t(isEmpty ? 'groups.join' : 'groups.joinShort')}
          icon="enter-outline"
          variant="secondary"
          onPress={() => navigation.navigate('JoinGroup')}
          style={style}
        />
      </Row>
    );
  }

  return (
    <Screen isTab footer={renderActions()}>
      <PageTitle title={t('tabs.Groups')} />
      {route.params?.hasLostAccess && (
        <Notice
          icon="information-circle-outline"
          body={t('groups.lostAccess')}
          actions={[
            {
              label: t('common.close'),
              onPress: () => navigation.setParams({ hasLostAccess: false }),
            },
          ]}
        />
      )}
      {groups ? (
        <StaleDataNotice {...loadState} />
      ) : (
        <MissingData {...loadState} skeletonHeights={[140, 140]} />
      )}
      {isEmpty && <EmptyState title={t('groups.emptyTitle')} body={t('groups.emptyBody')} />}
      {groups?.map((group) => (
        <GroupCard key={group.id} group={group} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
  wideAction: { width: '100%' },
});
