import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { getFailureReason } from '@/services/backend/backendError';
import type { GroupDetail } from '@/services/groups/groupModels';
import { watchGroup } from '@/stores/account/groupActions';

import { useAccount, useAccountData } from './useAccount';
import { useEnvironment } from './useAppStores';
import { useIsScreenActive } from './useIsScreenActive';

/** Listeners wait silently on a dead connection, so their first result has a timeout. */
const FIRST_RESULT_TIMEOUT_MS = 15_000;

export interface LiveGroup {
  /** The last known detail, which can be from an earlier launch. */
  group: GroupDetail | undefined;
  hasFailed: boolean;
  retryLoading: () => void;
}

/** Listens to a group while the screen is focused, and returns to Groups if access ends. */
export function useGroup(groupId: string, isPaused = false): LiveGroup {
  const account = useAccount();
  const navigation = useNavigation();
  const today = useEnvironment('today');
  const isListening = useIsScreenActive() && !isPaused;
  const group = useAccountData(({ groupCache }) =>
    groupCache.details.find(({ id }) => id === groupId),
  );
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!isListening) {
      return;
    }
    const timer = setTimeout(() => setHasFailed(true), FIRST_RESULT_TIMEOUT_MS);
    const stopWatching = watchGroup(account, groupId, today, {
      onValue() {
        clearTimeout(timer);
        setHasFailed(false);
      },
      onError(error) {
        if (getFailureReason(error) === 'refused') {
          navigation.navigate(
            'Tabs',
            { screen: 'Groups', params: { hasLostAccess: true } },
            { pop: true },
          );
        } else {
          setHasFailed(true);
        }
      },
    });
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [account, attemptCount, groupId, isListening, navigation, today]);

  function retryLoading(): void {
    setHasFailed(false);
    setAttemptCount(attemptCount + 1);
  }

  return { group, hasFailed, retryLoading };
}
