import { ISO_WEEKDAYS } from '@core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Stack';
import { useText } from '@/hooks/useText';

interface WeekdayChipsProps {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayChips({ weekdays, onChange }: WeekdayChipsProps): ReactNode {
  const { formatWeekday } = useText();

  function toggleWeekday(weekday: number): void {
    const otherWeekdays = weekdays.filter((other) => other !== weekday);
    onChange(weekdays.includes(weekday) ? otherWeekdays : [...weekdays, weekday].sort());
  }

  return (
    <Row gap={6} isWrapping>
      {ISO_WEEKDAYS.map((weekday) => (
        <Chip
          key={weekday}
          role="checkbox"
          label={formatWeekday(weekday, 'shortWeekday')}
          isSelected={weekdays.includes(weekday)}
          onPress={() => toggleWeekday(weekday)}
          style={styles.chip}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 0, minWidth: '23.3%' },
});
