import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useAccount, useAccountData } from '@/hooks/useAccount';
import { useText } from '@/hooks/useText';

/** Appears after the first session on this phone, until it is answered or a reminder is saved. */
export function ReminderOffer(): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const { store } = useAccount();
  const isDue = useAccountData(
    ({ state }) => state.lastChantedAt !== null && !state.isReminderOfferDismissed,
  );

  function dismissOffer(): void {
    store.updateState((state) => ({ ...state, isReminderOfferDismissed: true }));
  }

  function acceptOffer(): void {
    dismissOffer();
    navigation.navigate('Reminders');
  }

  if (!isDue) {
    return null;
  }
  return (
    <Notice
      icon="alarm-outline"
      title={t('home.reminderOfferTitle')}
      body={t('home.reminderOfferBody')}
      actions={[
        { label: t('home.reminderOfferAction'), onPress: acceptOffer },
        { label: t('common.notNow'), onPress: dismissOffer },
      ]}
    />
  );
}
