import { MAX_REMINDERS, type Reminder } from '@core';
import { useState, type ReactNode } from 'react';

import { DeliveryNotice } from '@/components/reminders/DeliveryNotice';
import { ReminderCard } from '@/components/reminders/ReminderCard';
import { ReminderSheet } from '@/components/reminders/ReminderSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenHeader } from '@/components/ui/Headings';
import { ActionRow, SwitchRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useAccount, useAccountData } from '@/hooks/useAccount';
import { useSheet } from '@/hooks/useSheet';
import { useText } from '@/hooks/useText';
import { setSkipAfterGoal } from '@/stores/account/reminderActions';

function ReminderOptions(): ReactNode {
  const { t } = useText();
  const account = useAccount();
  const shouldSkip = useAccountData(({ state }) => state.shouldSkipRemindersAfterGoal);
  const { openExactAlarmSettings } = account.services.notifications;
  return (
    <ListCard>
      <SwitchRow
        icon="flag-outline"
        title={t('reminders.skip')}
        isOn={shouldSkip}
        onChange={(isOn) => setSkipAfterGoal(account, isOn)}
      />
      {openExactAlarmSettings && (
        <ActionRow
          icon="time-outline"
          title={t('reminders.exactAlarm')}
          caption={t('reminders.exactAlarmHint')}
          trailingIcon="open-outline"
          onPress={() => void openExactAlarmSettings()}
        />
      )}
    </ListCard>
  );
}

export function RemindersScreen(): ReactNode {
  const { t } = useText();
  const reminders = useAccountData(({ state }) => state.reminders);
  const sheet = useSheet();
  const [editedReminder, setEditedReminder] = useState<Reminder | null>(null);

  function openEditor(reminder: Reminder | null): void {
    setEditedReminder(reminder);
    sheet.openSheet();
  }

  return (
    <Screen
      header={
        <ScreenHeader title={t('reminders.title')}>
          {reminders.length > 0 && (
            <AppText color="mutedText" maxFontSizeMultiplier={1.3}>
              {t('reminders.usage', { used: reminders.length, max: MAX_REMINDERS })}
            </AppText>
          )}
        </ScreenHeader>
      }
      footer={
        reminders.length < MAX_REMINDERS ? (
          <Button label={t('reminders.add')} icon="add" onPress={() => openEditor(null)} />
        ) : (
          <AppText color="mutedText" maxFontSizeMultiplier={1.3} isCentered>
            {t('reminders.limit', { max: MAX_REMINDERS })}
          </AppText>
        )
      }
    >
      {reminders.length === 0 ? (
        <EmptyState title={t('reminders.emptyTitle')} body={t('reminders.emptyBody')} />
      ) : (
        <>
          <DeliveryNotice />
          {reminders.map((reminder) => (
            <ReminderCard
              key={reminder.id}
              reminder={reminder}
              onEdit={() => openEditor(reminder)}
            />
          ))}
          <ReminderOptions />
        </>
      )}
      <ReminderSheet sheet={sheet} reminder={editedReminder} />
    </Screen>
  );
}
