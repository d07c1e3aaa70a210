import { useEffect, useState } from 'react';

import type { ReceivedNudge } from '@/services/groups/groupModels';

import { useAccount, useAccountData } from './useAccount';
import { useEnvironment } from './useAppStores';
import { useIsScreenActive } from './useIsScreenActive';

interface ReceivedNudges {
  senderNames: string[];
  dismissNudges: () => void;
}

/** Returns today's nudges that came after the last chant and the last dismissal. */
export function useReceivedNudges(): ReceivedNudges {
  const { gateway, store } = useAccount();
  const dayStartsAt = useEnvironment('dayStartsAt');
  const isListening = useIsScreenActive();
  const clearedAt = useAccountData(({ state }) =>
    Math.max(state.lastChantedAt ?? 0, state.lastDismissedNudgeAt ?? 0),
  );
  const [nudges, setNudges] = useState<ReceivedNudge[]>([]);

  useEffect(() => {
    if (isListening) {
      return gateway.listenToReceivedNudges(dayStartsAt, {
        onValue: setNudges,
        onError: () => setNudges([]),
      });
    }
  }, [dayStartsAt, gateway, isListening]);

  const unreadNudges = nudges.filter(({ sentAt }) => sentAt >= dayStartsAt && sentAt > clearedAt);
  // A sender in another time zone can nudge on two of their dates within one of the recipient's.
  const namesBySenderId = new Map(unreadNudges.map(({ fromId, fromName }) => [fromId, fromName]));
  return {
    senderNames: [...namesBySenderId.values()],
    dismissNudges() {
      const lastDismissedNudgeAt = Math.max(clearedAt, ...nudges.map(({ sentAt }) => sentAt));
      store.updateState((state) => ({ ...state, lastDismissedNudgeAt }));
    },
  };
}
