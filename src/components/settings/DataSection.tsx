import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/Headings';
import { ActionRow } from '@/components/ui/ListRow';
import { useAccount } from '@/hooks/useAccount';
import { useServerAction } from '@/hooks/useServerAction';
import { useSheet } from '@/hooks/useSheet';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useText } from '@/hooks/useText';
import { formatHistoryCsv } from '@/services/account/historyCsv';
import { loadAllTallies } from '@/stores/account/serverActions';

import { SyncSheet } from './SyncSheet';

export function DataSection(): ReactNode {
  const { t } = useText();
  const account = useAccount();
  const { icon } = useSyncStatus();
  const syncSheet = useSheet();
  const exportHistory = useServerAction(async () => {
    const csv = formatHistoryCsv(await loadAllTallies(account), t);
    await account.services.sharing.shareHistoryCsv(csv);
  });
  return (
    <>
      <SectionTitle title={t('settings.data')} />
      <ListCard>
        <ActionRow icon={icon} title={t('sync.title')} onPress={syncSheet.openSheet} />
        <ActionRow
          icon="download-outline"
          title={t('settings.export')}
          caption={t(exportHistory.failureReason ? 'settings.exportFailed' : 'settings.exportHint')}
          isBusy={exportHistory.isPending}
          onPress={() => exportHistory.runAction()}
        />
      </ListCard>
      <SyncSheet sheet={syncSheet} />
    </>
  );
}
