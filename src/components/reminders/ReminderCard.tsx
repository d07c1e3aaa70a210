import { ISO_WEEKDAYS, type Reminder } from '@core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row, Stack } from '@/components/ui/Stack';
import { SwitchIndicator } from '@/components/ui/SwitchIndicator';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/hooks/useAccount';
import { useText } from '@/hooks/useText';
import { useTheme } from '@/hooks/useTheme';
import { saveReminder } from '@/stores/account/reminderActions';

import { TimeLabel } from './TimeLabel';

const WEEKDAY_COLORS = {
  enabled: { background: 'accent', text: 'onAccent' },
  disabled: { background: 'tint', text: 'accent' },
  unselected: { background: 'background', text: 'mutedText' },
} as const;

function WeekdayDot({ weekday, reminder }: { weekday: number; reminder: Reminder }): ReactNode {
  const { formatWeekday } = useText();
  const { colors } = useTheme();
  const selectedState = reminder.enabled ? 'enabled' : 'disabled';
  const { background, text } =
    WEEKDAY_COLORS[reminder.weekdays.includes(weekday) ? selectedState : 'unselected'];
  return (
    <Stack isFlexible isCentered style={[styles.dot, { backgroundColor: colors[background] }]}>
      <AppText variant="strong" color={text} maxFontSizeMultiplier={1.1}>
        {formatWeekday(weekday, 'narrowWeekday')}
      </AppText>
    </Stack>
  );
}

export function ReminderCard({
  reminder,
  onEdit,
}: {
  reminder: Reminder;
  onEdit: () => void;
}): ReactNode {
  const { t, formatWeekday } = useText();
  const account = useAccount();
  const { time, weekdays, enabled } = reminder;
  const schedule =
    weekdays.length === ISO_WEEKDAYS.length
      ? t('reminders.everyDay')
      : weekdays.map((weekday) => formatWeekday(weekday, 'shortWeekday')).join(', ');
  return (
    <View>
      <Touchable
        label={t('reminders.edit', { time })}
        accessibilityHint={schedule}
        onPress={onEdit}
      >
        <Card>
          <Stack>
            <TimeLabel time={time} color={enabled ? 'text' : 'mutedText'} />
            <AppText color="mutedText">{schedule}</AppText>
          </Stack>
          <Row gap={6} isSpread>
            {ISO_WEEKDAYS.map((weekday) => (
              <WeekdayDot key={weekday} weekday={weekday} reminder={reminder} />
            ))}
          </Row>
        </Card>
      </Touchable>
      <Touchable
        role="switch"
        label={t('reminders.toggle', { time })}
        aria-checked={enabled}
        onPress={() => saveReminder(account, { ...reminder, enabled: !enabled })}
        style={styles.toggle}
      >
        <SwitchIndicator isOn={enabled} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { maxWidth: 44, aspectRatio: 1, borderRadius: 22 },
  toggle: { position: 'absolute', top: 8, right: 0, padding: 16 },
});
