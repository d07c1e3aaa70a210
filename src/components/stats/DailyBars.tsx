import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { MeasuredArea } from '@/components/ui/MeasuredArea';
import { useTheme } from '@/hooks/useTheme';

const CHART_HEIGHT = 112;
const BAR_WIDTH_RATIO = 0.68;

interface DailyBarsProps {
  bars: { count: number; isHighlighted: boolean }[];
  /** The count at which to draw the goal line, or 0 for none. */
  goalCount: number;
}

export function DailyBars({ bars, goalCount }: DailyBarsProps): ReactNode {
  const { colors } = useTheme();
  const maxValue = Math.max(1, goalCount, ...bars.map(({ count }) => count));
  // A day without a count keeps a dot on the baseline.
  const minValue = (3 * maxValue) / CHART_HEIGHT;
  const data = bars.map(({ count, isHighlighted }) => ({
    value: Math.max(count, minValue),
    frontColor: isHighlighted ? colors.accent : colors.softAccent,
  }));

  function renderChart({ width }: { width: number }): ReactNode {
    const barWidth = (BAR_WIDTH_RATIO * width) / bars.length;
    const spacing = width / bars.length - barWidth;
    return (
      <View style={StyleSheet.absoluteFill}>
        <BarChart
          data={data}
          maxValue={maxValue}
          width={width}
          height={CHART_HEIGHT}
          barWidth={barWidth}
          barBorderRadius={barWidth / 2}
          spacing={spacing}
          initialSpacing={spacing / 2}
          endSpacing={0}
          disablePress
          disableScroll
          hideRules
          hideYAxisText
          yAxisLabelWidth={0}
          yAxisExtraHeight={0}
          yAxisThickness={0}
          xAxisThickness={0}
          showReferenceLine1={goalCount > 0}
          referenceLine1Position={goalCount}
          referenceLine1Config={{
            color: colors.mutedText,
            thickness: 1,
            dashWidth: 3,
            dashGap: 3,
            width,
          }}
        />
      </View>
    );
  }

  return (
    <View style={styles.chart}>
      <MeasuredArea renderContent={renderChart} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT + 2, marginTop: 8, overflow: 'hidden' },
});
