import { getMalaNumber, getMalaPosition } from '@core';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ColorName } from '@/constants/theme';
import { useLiveCount } from '@/hooks/useAccount';
import { useText } from '@/hooks/useText';
import { COUNT_PLACEHOLDER } from '@/i18n/formatters';
import type { Milestone } from '@/stores/chantController';

interface LiveCountProps {
  size: number;
  color: ColorName;
  detailColor: ColorName;
  /** While a mala is celebrated, its line replaces the bead position. */
  milestone?: Milestone | null;
}

/** Today's count above the mala number and bead position. It renders on every tap. */
export function LiveCount({ size, color, detailColor, milestone }: LiveCountProps): ReactNode {
  const { t, formatNumber } = useText();
  const count = useLiveCount();
  const malaNumber = getMalaNumber(count);
  const figure = formatNumber(count);
  const detailSize = size > 72 ? 20 : 16;
  const positionTemplate = useMemo(
    () => t('chant.beadPosition', { position: COUNT_PLACEHOLDER }),
    [t],
  );
  const malaLabel = useMemo(
    () => (
      <AppText variant="strong" size={detailSize} color={color} maxFontSizeMultiplier={1.15}>
        {t('chant.malaNumber', { number: malaNumber })}
      </AppText>
    ),
    [color, detailSize, malaNumber, t],
  );

  return (
    <>
      <AppText
        testID="live-count"
        style={styles.tabular}
        variant="number"
        color={color}
        size={figure.length > 5 ? 0.7 * size : size}
        maxFontSizeMultiplier={1}
        isCentered
      >
        {figure}
      </AppText>
      <AppText
        color={detailColor}
        size={detailSize}
        maxFontSizeMultiplier={1.15}
        isCentered
        style={styles.tabular}
      >
        {milestone?.malaCount ? (
          t('chant.malasOffered', { count: milestone.malaCount })
        ) : (
          <>
            {malaLabel}
            {` · ${positionTemplate.replace(COUNT_PLACEHOLDER, String(getMalaPosition(count)))}`}
          </>
        )}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  // Digits of equal width keep a changing count from shifting sideways.
  tabular: { fontVariant: ['tabular-nums'] },
});
