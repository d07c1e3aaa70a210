import { countUnsyncedNames } from '@/stores/account/accountState';

import { useAccountData } from './useAccount';
import { useText } from './useText';

interface SyncStatus {
  isSynced: boolean;
  unsyncedCount: number;
  icon: 'cloud-done-outline' | 'cloud-upload-outline' | 'alert-circle-outline';
  summary: string;
  explanation: string;
}

export function useSyncStatus(): SyncStatus {
  const { t } = useText();
  const state = useAccountData((data) => data.state);
  const unsyncedCount = countUnsyncedNames(state);
  if (state.refusedChanges.length > 0) {
    return {
      isSynced: false,
      unsyncedCount,
      icon: 'alert-circle-outline',
      summary: t('sync.refused'),
      explanation: t('sync.refusedBody'),
    };
  }
  if (state.outbox.length > 0) {
    const summary =
      unsyncedCount > 0
        ? t('sync.unsyncedNames', { count: unsyncedCount })
        : t('sync.unsyncedChanges');
    return {
      isSynced: false,
      unsyncedCount,
      icon: 'cloud-upload-outline',
      summary,
      explanation: t('sync.unsyncedBody'),
    };
  }
  return {
    isSynced: true,
    unsyncedCount,
    icon: 'cloud-done-outline',
    summary: t('sync.synced'),
    explanation: t('sync.syncedBody'),
  };
}
