import { useState, type ReactNode } from 'react';
import { StyleSheet, type LayoutRectangle } from 'react-native';

import { Stack } from './Stack';

interface MeasuredAreaProps {
  renderContent: (size: LayoutRectangle) => ReactNode;
}

/** Takes the remaining space and centres content that is sized to fit it. */
export function MeasuredArea({ renderContent }: MeasuredAreaProps): ReactNode {
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  return (
    <Stack
      isFlexible
      testID="measured-area"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Stack isCentered style={StyleSheet.absoluteFill}>
        {size && renderContent(size)}
      </Stack>
    </Stack>
  );
}
