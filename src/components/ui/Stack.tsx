import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
  isCentered?: boolean;
}

/** Lays its children out vertically. */
export function Stack({ gap, isFlexible, isCentered, style, ...viewProps }: StackProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[{ gap }, isFlexible && styles.flexible, isCentered && styles.centeredStack, style]}
    />
  );
}

interface RowProps extends StackProps {
  isWrapping?: boolean;
  /** Moves the first and last child to the edges. */
  isSpread?: boolean;
}

/** Lays its children out horizontally, centred on the cross axis. */
export function Row({
  gap = 12,
  isCentered,
  isWrapping,
  isSpread,
  style,
  ...stackProps
}: RowProps): ReactNode {
  return (
    <Stack
      {...stackProps}
      gap={gap}
      style={[
        styles.row,
        isCentered && styles.centeredRow,
        isWrapping && styles.wrapping,
        isSpread && styles.spread,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  centeredStack: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  centeredRow: { justifyContent: 'center' },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
