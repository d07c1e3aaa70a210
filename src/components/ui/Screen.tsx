import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_STYLE, SCREEN_PADDING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { FormScrollView } from './FormScrollView';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Pinned above the keyboard, the tab bar or the home indicator. */
  footer?: ReactNode;
  /** The tab bar already covers the bottom inset. */
  isTab?: boolean;
  /** The content starts under the status bar and supplies its own side padding. */
  isFullBleed?: boolean;
}

export function Screen({ header, footer, isTab, isFullBleed, children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: isFullBleed ? 0 : insets.top,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.fill, safeArea, { backgroundColor: colors.background }]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, COLUMN_STYLE]}>
        {header && <View style={styles.bar}>{header}</View>}
        <FormScrollView style={[styles.content, !isFullBleed && styles.padded]}>
          {children}
        </FormScrollView>
        <LinearGradient
          colors={[`${colors.background}00`, colors.background]}
          style={styles.fade}
        />
        {footer && <View style={[styles.bar, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: 4 },
  // Overlaps the content's bottom padding, so that scrolled content fades out instead of being cut.
  fade: { height: 12, marginTop: -12, pointerEvents: 'none' },
  footer: { gap: 8, paddingTop: 4, paddingBottom: 12 },
  content: { flexGrow: 1, gap: 12, paddingBottom: 12 },
  padded: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8 },
});
