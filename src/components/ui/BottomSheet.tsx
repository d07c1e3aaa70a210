import type { ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { ReactNativeModal } from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_STYLE, RADII, SCREEN_PADDING } from '@/constants/theme';
import type { SheetState } from '@/hooks/useSheet';
import { useText } from '@/hooks/useText';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { FormScrollView } from './FormScrollView';
import { Row, Stack } from './Stack';

interface BottomSheetProps {
  sheet: SheetState;
  title: string;
  subtitle?: string;
  onHidden?: () => void;
  /** A `SheetBody`. It is mounted only while the sheet shows, so its state starts fresh each time. */
  children: ReactNode;
}

export function BottomSheet({
  sheet,
  title,
  subtitle,
  onHidden,
  children,
}: BottomSheetProps): ReactNode {
  const { t } = useText();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  const surface = {
    backgroundColor: colors.background,
    borderColor: colors.border,
    marginTop: insets.top + 8,
    paddingBottom: insets.bottom,
  };
  return (
    <ReactNativeModal
      isVisible={sheet.isVisible}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      backdropOpacity={0.55}
      deviceHeight={frame.height}
      statusBarTranslucent
      useNativeDriver
      onBackButtonPress={sheet.closeSheet}
      // A stray touch while typing hides the keyboard and keeps the text.
      onBackdropPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : sheet.closeSheet())}
      onModalHide={() => onHidden?.()}
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View
          onAccessibilityEscape={sheet.closeSheet}
          style={[styles.sheet, COLUMN_STYLE, surface]}
        >
          <Row style={styles.header}>
            <Stack isFlexible>
              <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.2}>
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText color="mutedText" maxFontSizeMultiplier={1.2}>
                  {subtitle}
                </AppText>
              )}
            </Stack>
            <IconButton icon="close" label={t('common.close')} onPress={sheet.closeSheet} />
          </Row>
          {children}
        </View>
      </KeyboardAvoidingView>
    </ReactNativeModal>
  );
}

/** Scrolling content above a pinned `footer`. */
export function SheetBody({
  footer,
  children,
}: {
  footer?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <>
      <FormScrollView style={styles.content}>{children}</FormScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
    borderTopWidth: 1,
  },
  header: { paddingHorizontal: SCREEN_PADDING, paddingTop: 16, paddingBottom: 4 },
  content: { gap: 12, paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: 12 },
  footer: { gap: 4, paddingHorizontal: SCREEN_PADDING, paddingTop: 4, paddingBottom: 12 },
});
