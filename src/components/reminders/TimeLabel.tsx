import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ColorName } from '@/constants/theme';
import { useDeviceSetting } from '@/hooks/useAppStores';
import { useText } from '@/hooks/useText';
import { formatTime } from '@/i18n/formatters';

/** Shows "5:30 am", or "सुबह 5:30": Hindi names the part of the day first. */
export function TimeLabel({ time, color }: { time: string; color?: ColorName }): ReactNode {
  const { t } = useText();
  const isPeriodFirst = useDeviceSetting('language') === 'hi';
  const { digits, period } = formatTime(time, t);
  const periodText = <AppText color={color}>{period}</AppText>;
  return (
    <View style={styles.label}>
      {isPeriodFirst && periodText}
      <AppText variant="number" size={38} color={color}>
        {digits}
      </AppText>
      {!isPeriodFirst && periodText}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
});
