import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector, type ManualGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface TapAreaProps extends Pick<ViewProps, 'accessibilityHint' | 'children' | 'style'> {
  /** Receives a monotonic timestamp, taken on the UI thread so that a busy JS thread cannot skew it. */
  onTouch: (timestamp: number) => void;
}

/**
 * Reports the release of every pointer. `Gesture.Tap` would miss long presses and overlapping
 * thumbs. A cancelled touch, such as a system edge swipe, has no release.
 */
function createReleaseGesture(onTouch: TapAreaProps['onTouch']): ManualGesture {
  return Gesture.Manual()
    .withTestId('tap-gesture')
    .onTouchesUp((event, stateManager) => {
      'worklet';
      const timestamp = performance.now();
      event.changedTouches.forEach(() => scheduleOnRN(onTouch, timestamp));
      if (event.numberOfTouches === 0) {
        stateManager.end();
      }
    });
}

/** On Android the gesture also receives a nested button's touches, so `children` has no control. */
export function TapArea({ onTouch, style, ...viewProps }: TapAreaProps): ReactNode {
  const gesture = useMemo(() => createReleaseGesture(onTouch), [onTouch]);

  function handleActivation(): void {
    onTouch(performance.now());
  }

  return (
    <GestureDetector gesture={gesture}>
      {/* Without a label of its own, a screen reader reads the count inside it. */}
      <View
        {...viewProps}
        testID="tap-area"
        accessible
        role="button"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleActivation}
        onAccessibilityTap={handleActivation}
        style={[styles.area, style]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, pointerEvents: 'box-only' },
});
