import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SwitchRow } from '@/components/ui/ListRow';
import { useAccount, useView } from '@/hooks/useAccount';
import { useEnvironment } from '@/hooks/useAppStores';
import { useServerAction } from '@/hooks/useServerAction';
import { useSheet } from '@/hooks/useSheet';
import { useText } from '@/hooks/useText';
import { setLeaderboardOptIn } from '@/stores/account/serverActions';

import { LeaderboardDisclosure } from './LeaderboardDisclosure';

/** Opting in asks for confirmation with the disclosure. Opting out is immediate. */
export function LeaderboardSwitch(): ReactNode {
  const { t } = useText();
  const account = useAccount();
  const { profile } = useView();
  const isOnline = useEnvironment('isOnline');
  const sheet = useSheet();
  const action = useServerAction((isOn: boolean) => setLeaderboardOptIn(account, isOn), {
    onSuccess: sheet.closeSheet,
  });
  return (
    <>
      <SwitchRow
        icon="earth-outline"
        title={t('leaderboard.optIn')}
        caption={isOnline ? action.errorMessage : t('leaderboard.needsConnection')}
        isOn={profile.leaderboardOptIn}
        isBusy={action.isPending}
        onChange={(isOn) => (isOn ? sheet.openSheet() : action.runAction(isOn))}
      />
      <ConfirmSheet
        sheet={sheet}
        title={t('leaderboard.optIn')}
        confirmLabel={t('leaderboard.confirm')}
        variant="primary"
        status={action}
        onConfirm={() => action.runAction(true)}
      >
        <LeaderboardDisclosure />
      </ConfirmSheet>
    </>
  );
}
