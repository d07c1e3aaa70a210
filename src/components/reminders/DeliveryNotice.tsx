import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { useAppStores } from '@/hooks/useAppStores';
import { useText } from '@/hooks/useText';

/** Explains why saved reminders cannot be delivered, and offers the remedy. */
export function DeliveryNotice(): ReactNode {
  const { t } = useText();
  const { reminders, services } = useAppStores();
  const { permission, hasScheduleFailure } = useStore(reminders);

  if (permission === 'denied' || permission === 'undetermined') {
    const action =
      permission === 'denied'
        ? {
            label: t('reminders.openSettings'),
            onPress: () => void services.notifications.openSettings(),
          }
        : { label: t('reminders.allow'), onPress: () => void reminders.requestPermission() };
    return (
      <Notice
        icon="notifications-off-outline"
        title={t('reminders.deniedTitle')}
        body={t('reminders.deniedBody')}
        actions={[action]}
      />
    );
  }
  if (hasScheduleFailure) {
    return (
      <Notice
        icon="alert-circle-outline"
        body={t('reminders.scheduleFailed')}
        actions={[{ label: t('common.retry'), onPress: reminders.reconcileSchedule }]}
      />
    );
  }
  return null;
}
