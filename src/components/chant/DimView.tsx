import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Stack } from '@/components/ui/Stack';
import { useText } from '@/hooks/useText';
import { useTheme } from '@/hooks/useTheme';
import type { Milestone } from '@/stores/chantController';

import { LiveCount } from './LiveCount';
import { TapArea } from './TapArea';

/** Longer than a slow chant's press. */
const HOLD_DURATION_MS = 1_200;

interface DimViewProps {
  milestone: Milestone | null;
  onTouch: (timestamp: number) => void;
  onLeave: () => void;
}

/** A black screen on which every touch counts, a short touch on the exit control included. */
export function DimView({ milestone, onTouch, onLeave }: DimViewProps): ReactNode {
  const { t } = useText();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Stack isFlexible style={{ backgroundColor: colors.dimBackground }}>
      <StatusBar hidden />
      <TapArea onTouch={onTouch} accessibilityHint={t('chant.countAction')} style={styles.area}>
        <LiveCount size={72} color="dimText" detailColor="dimText" milestone={milestone} />
      </TapArea>
      {/* Its opaque background keeps Android's gesture handler from also counting its touches. */}
      <Button
        label={t('chant.leaveDim')}
        icon="sunny-outline"
        variant="dim"
        isSmall
        delayLongPress={HOLD_DURATION_MS}
        onLongPress={onLeave}
        onPress={() => onTouch(performance.now())}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onLeave}
        onAccessibilityTap={onLeave}
        style={[styles.exit, { top: insets.top + 16 }]}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  area: { justifyContent: 'center' },
  exit: { position: 'absolute', alignSelf: 'center' },
});
