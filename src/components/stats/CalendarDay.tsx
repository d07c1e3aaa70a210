import { getDayOfMonth, type DayStatus, type LocalDate } from '@core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE } from '@/constants/theme';
import { useEnvironment } from '@/hooks/useAppStores';
import { useIsCompact } from '@/hooks/useIsCompact';

import { DayMarker } from './DayMarker';

interface CalendarDayProps extends TouchableProps {
  date: LocalDate;
  status: DayStatus;
}

export function CalendarDay({ date, status, ...touchableProps }: CalendarDayProps): ReactNode {
  const today = useEnvironment('today');
  const isCompact = useIsCompact();
  return (
    <Touchable {...touchableProps} testID={`day-${date}`} style={styles.day}>
      <DayMarker status={status} isToday={date === today} size={isCompact ? 33 : 38}>
        <AppText color={status === 'goalMet' ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.15}>
          {getDayOfMonth(date)}
        </AppText>
      </DayMarker>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: MIN_TARGET_SIZE,
  },
});
