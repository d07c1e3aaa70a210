import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { useText } from '@/hooks/useText';
import type { TimePickerProps } from '@/services/appServices';

import { TimeLabel } from './TimeLabel';

/** The iOS time wheel, or a button that opens Android's time dialog. */
export function PlatformTimePicker({ time, onChange }: TimePickerProps): ReactNode {
  const { t } = useText();
  // The picker works in UTC, because the zone of a Hermes `Date` can differ from the device's.
  const pickerProps = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2000-01-15T${time}:00Z`),
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString().slice(11, 16)),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <Stack isCentered>
        <DateTimePicker
          {...pickerProps}
          display="spinner"
          accessibilityLabel={t('reminders.time')}
        />
      </Stack>
    );
  }
  return (
    <Touchable
      label={t('reminders.changeTime')}
      aria-valuetext={time}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    >
      <Card>
        <Row isSpread>
          <TimeLabel time={time} />
          <Icon name="pencil" />
        </Row>
      </Card>
    </Touchable>
  );
}
