import { getDayStatus, listDatesEndingOn } from '@core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DayMarker } from '@/components/stats/DayMarker';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Stack } from '@/components/ui/Stack';
import { useView } from '@/hooks/useAccount';
import { useEnvironment } from '@/hooks/useAppStores';
import { useText } from '@/hooks/useText';
import { getTally } from '@/services/account/snapshot';

export function WeekStrip(): ReactNode {
  const { t, formatDate } = useText();
  const view = useView();
  const today = useEnvironment('today');
  return (
    <Card style={styles.strip}>
      {listDatesEndingOn(today, 7).map((date) => {
        const status = getDayStatus(getTally(view, date));
        return (
          <Stack
            key={date}
            accessible
            role="img"
            aria-label={`${formatDate(date, 'weekday')}: ${t(`home.dayStatus.${status}`)}`}
            gap={4}
            isFlexible
            isCentered
          >
            <AppText
              variant="caption"
              color={date === today ? 'text' : 'mutedText'}
              maxFontSizeMultiplier={1.2}
            >
              {formatDate(date, 'shortWeekday')}
            </AppText>
            <DayMarker status={status} isToday={date === today} size={30} emptyColor="border">
              {status === 'goalMet' && <Icon name="checkmark" color="onAccent" size={18} />}
              {status === 'chanted' && <Icon name="ellipse" size={9} />}
            </DayMarker>
          </Stack>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 0, paddingHorizontal: 8, paddingVertical: 10 },
});
