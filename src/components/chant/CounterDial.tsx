import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useText } from '@/hooks/useText';

import { LiveCount } from './LiveCount';
import { MalaRing } from './MalaRing';
import { Tassel } from './Tassel';

const MAX_DIAMETER = 420;
const SIDE_MARGIN = 32;
/** The room below the ring for the tassel and above it for the current bead, per unit of diameter. */
const TASSEL_RATIO = 0.19;
const HEADROOM_RATIO = 0.06;

/** The mala with today's count inside it, as large as `width` and `height` allow. */
export function CounterDial({ width, height }: { width: number; height: number }): ReactNode {
  const { t } = useText();
  const diameter = Math.min(
    MAX_DIAMETER,
    width - 2 * SIDE_MARGIN,
    height / (1 + TASSEL_RATIO + HEADROOM_RATIO),
  );
  const frame = {
    width: diameter,
    height: diameter,
    marginTop: HEADROOM_RATIO * diameter,
    marginBottom: TASSEL_RATIO * diameter,
  };
  return (
    <View style={[styles.dial, frame]}>
      <MalaRing diameter={diameter} />
      <Tassel height={TASSEL_RATIO * diameter} />
      <AppText color="mutedText" maxFontSizeMultiplier={1.15} isCentered>
        {t('common.today')}
      </AppText>
      <LiveCount size={0.28 * diameter} color="text" detailColor="mutedText" />
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { justifyContent: 'center' },
});
