import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GoalSheet } from '@/components/goal/GoalSheet';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useGoal } from '@/hooks/useAccount';
import { useAppStores, useDeviceSetting } from '@/hooks/useAppStores';
import { useSheet } from '@/hooks/useSheet';
import { useText } from '@/hooks/useText';
import { useTheme } from '@/hooks/useTheme';
import type { DeviceState } from '@/stores/deviceStore';

type CounterMode = DeviceState['counterMode'];

/** Returns the remembered mode, or `free` while there is no goal to show. */
export function useCounterMode(): CounterMode {
  const rememberedMode = useDeviceSetting('counterMode');
  return useGoal().type === 'none' ? 'free' : rememberedMode;
}

export function CounterModeToggle(): ReactNode {
  const { t } = useText();
  const { colors } = useTheme();
  const { device } = useAppStores();
  const goal = useGoal();
  const mode = useCounterMode();
  const goalSheet = useSheet();

  function selectMode(counterMode: CounterMode): void {
    device.setState({ counterMode });
    if (counterMode === 'goal' && goal.type === 'none') {
      goalSheet.openSheet();
    }
  }

  return (
    <>
      <SegmentedControl
        options={[
          { value: 'free', label: t('chant.free') },
          { value: 'goal', label: t('chant.goal') },
        ]}
        selectedValue={mode}
        onSelect={selectMode}
        style={[styles.toggle, { backgroundColor: colors.background, borderColor: colors.border }]}
      />
      <GoalSheet sheet={goalSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'center', borderWidth: 1 },
});
