import { ISO_WEEKDAYS, type Reminder } from '@core';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet, SheetBody } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Confirmation } from '@/components/ui/ConfirmSheet';
import { FieldError } from '@/components/ui/TextField';
import { useAccount } from '@/hooks/useAccount';
import { useAppStores } from '@/hooks/useAppStores';
import type { SheetState } from '@/hooks/useSheet';
import { useText } from '@/hooks/useText';
import { deleteReminder, saveReminder } from '@/stores/account/reminderActions';

import { WeekdayChips } from './WeekdayChips';

interface ReminderSheetProps {
  sheet: SheetState;
  /** Null to add a reminder. */
  reminder: Reminder | null;
}

function ReminderForm({ sheet, reminder }: ReminderSheetProps): ReactNode {
  const { t } = useText();
  const account = useAccount();
  const { reminders, services } = useAppStores();
  const { TimePicker, system } = services;
  const [draft, setDraft] = useState(
    () => reminder ?? { id: system.createId(), time: '06:00', weekdays: ISO_WEEKDAYS },
  );
  const [isDeleting, setIsDeleting] = useState(false);
  const hasWeekday = draft.weekdays.length > 0;

  function saveDraft(): void {
    saveReminder(account, { ...draft, enabled: true });
    if (reminders.getState().permission !== 'granted') {
      void reminders.requestPermission();
    }
    sheet.closeSheet();
  }

  function deleteDraft(): void {
    deleteReminder(account, draft.id);
    sheet.closeSheet();
  }

  if (isDeleting) {
    return (
      <Confirmation
        body={t('reminders.deleteBody')}
        confirmLabel={t('reminders.delete')}
        onConfirm={deleteDraft}
        onCancel={() => setIsDeleting(false)}
      />
    );
  }
  return (
    <SheetBody
      footer={
        <>
          <Button label={t('common.save')} disabled={!hasWeekday} onPress={saveDraft} />
          {reminder && (
            <Button
              label={t('reminders.delete')}
              variant="dangerText"
              isSmall
              onPress={() => setIsDeleting(true)}
            />
          )}
        </>
      }
    >
      <TimePicker time={draft.time} onChange={(time) => setDraft({ ...draft, time })} />
      <AppText variant="strong">{t('reminders.repeat')}</AppText>
      <WeekdayChips
        weekdays={draft.weekdays}
        onChange={(weekdays) => setDraft({ ...draft, weekdays })}
      />
      <FieldError message={hasWeekday ? undefined : t('reminders.noWeekday')} />
    </SheetBody>
  );
}

export function ReminderSheet({ sheet, reminder }: ReminderSheetProps): ReactNode {
  const { t } = useText();
  return (
    <BottomSheet sheet={sheet} title={t(reminder ? 'reminders.editTitle' : 'reminders.newTitle')}>
      <ReminderForm sheet={sheet} reminder={reminder} />
    </BottomSheet>
  );
}
