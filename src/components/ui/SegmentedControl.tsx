import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE, RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
  style,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" style={[styles.track, { backgroundColor: colors.card }, style]}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={styles.segment}
          >
            <View
              style={[
                styles.pill,
                { backgroundColor: isSelected ? colors.accent : colors.transparent },
              ]}
            >
              <AppText
                variant={isSelected ? 'strong' : 'body'}
                color={isSelected ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={1.2}
                isCentered
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.pill },
  segment: { flexGrow: 1, minWidth: 80, minHeight: MIN_TARGET_SIZE, padding: 4 },
  pill: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
});
