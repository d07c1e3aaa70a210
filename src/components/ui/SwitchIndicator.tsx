import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/hooks/useTheme';

const THUMB_TRAVEL = 20;

/** The picture of a switch. The surrounding control has the role and takes the touch. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.inactive }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: colors.switchThumb }, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, padding: 3, borderRadius: 16 },
  thumb: { width: 26, height: 26, borderRadius: 13 },
});
