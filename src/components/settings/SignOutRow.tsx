import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ActionRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useAccount } from '@/hooks/useAccount';
import { useAppStores } from '@/hooks/useAppStores';
import { useServerAction } from '@/hooks/useServerAction';
import { useSheet } from '@/hooks/useSheet';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useText } from '@/hooks/useText';

/** Tries to sync first, and then warns of whatever is still unsynced. */
export function SignOutRow(): ReactNode {
  const { t } = useText();
  const { auth } = useAppStores();
  const { worker } = useAccount();
  const { isSynced, icon, summary } = useSyncStatus();
  const sheet = useSheet();
  const sync = useServerAction(worker.syncOutbox, { onSuccess: sheet.openSheet });
  const signOut = useServerAction(auth.signOut);
  return (
    <>
      <ActionRow
        icon="log-out-outline"
        title={t('settings.signOut')}
        isBusy={sync.isPending}
        onPress={() => (isSynced ? sheet.openSheet() : sync.runAction())}
      />
      <ConfirmSheet
        sheet={sheet}
        title={t('settings.signOutTitle')}
        body={isSynced ? t('settings.signOutBody') : undefined}
        confirmLabel={t('settings.signOut')}
        variant="primary"
        // Signing out fails only if unsaved data cannot be written to the phone.
        status={{ ...signOut, errorMessage: signOut.failureReason && t('errors.storage') }}
        onConfirm={signOut.runAction}
      >
        {!isSynced && <Notice icon={icon} title={summary} body={t('settings.signOutWarning')} />}
      </ConfirmSheet>
    </>
  );
}
