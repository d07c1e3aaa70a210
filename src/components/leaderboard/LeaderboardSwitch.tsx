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

/** Unless the screen already shows the disclosure, opting in shows it first. */
export function LeaderboardSwitch({
  isDisclosureShown,
}: {
  isDisclosureShown?: boolean;
}): ReactNode {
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
        onChange={(isOn) =>
          isOn && !isDisclosureShown ? sheet.openSheet() : action.runAction(isOn)
        }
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
