import type { ReactNode } from 'react';

import { BottomSheet, SheetBody } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAccount, useAccountData } from '@/hooks/useAccount';
import { useEnvironment } from '@/hooks/useAppStores';
import type { SheetState } from '@/hooks/useSheet';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useText } from '@/hooks/useText';
import { retrySync } from '@/stores/account/serverActions';

function SyncDetail(): ReactNode {
  const { t } = useText();
  const account = useAccount();
  const { isSynced, icon, summary, explanation } = useSyncStatus();
  const isSyncing = useAccountData((data) => data.isSyncing);
  const canRetry = useEnvironment('isOnline') && !isSynced;
  return (
    <SheetBody
      footer={
        canRetry && (
          <Button
            label={t('sync.now')}
            isBusy={isSyncing}
            onPress={() => void retrySync(account)}
          />
        )
      }
    >
      <Notice icon={icon} title={summary} body={explanation} />
    </SheetBody>
  );
}

export function SyncSheet({ sheet }: { sheet: SheetState }): ReactNode {
  const { t } = useText();
  return (
    <BottomSheet sheet={sheet} title={t('sync.title')}>
      <SyncDetail />
    </BottomSheet>
  );
}
