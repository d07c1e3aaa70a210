import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface ScreenProps extends Pick<ScrollViewProps, 'refreshControl' | 'children'> {
  header?: ReactNode;
  /** Pinned above the keyboard, the tab bar or the home indicator. */
  footer?: ReactNode;
  /** The tab bar already covers the bottom inset. */
  isTab?: boolean;
  /** The content starts under the status bar and supplies its own side padding. */
  isFullBleed?: boolean;
}

export function Screen({
  header,
  footer,
  isTab,
  isFullBleed,
  ...scrollProps
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: isFullBleed ? 0 : insets.top,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.fill, safeArea, { backgroundColor: colors.background }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header && <View style={styles.bar}>{header}</View>}
        <ScrollView
          {...scrollProps}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !isFullBleed && styles.padded]}
        />
        {footer && <View style={[styles.bar, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: 4 },
  footer: { gap: 8, paddingBottom: 12 },
  content: { flexGrow: 1, gap: 12, paddingBottom: 12 },
  padded: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8 },
});
