import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View, type ViewProps } from 'react-native';

/** Room below a field for two lines of its error. */
const ERROR_HEIGHT = 64;

/** A scroll view that brings its focused field into view once the keyboard has shrunk it. */
export function FormScrollView({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  const revealFocusedField = useCallback(() => {
    if (Keyboard.isVisible() && contentRef.current) {
      // The callback is skipped for a field that is not inside this view.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) => {
          const overflow = top + height + ERROR_HEIGHT - viewportHeightRef.current;
          scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(top, overflow)) });
        },
      );
    }
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedField);
    return () => subscription.remove();
  }, [revealFocusedField]);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => {
        viewportHeightRef.current = nativeEvent.layout.height;
        revealFocusedField();
      }}
    >
      <View ref={contentRef} style={[styles.content, style]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
