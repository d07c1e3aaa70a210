import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII, SCREEN_PADDING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export function Toast({ message }: { message: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="status" style={[styles.toast, { backgroundColor: colors.text }]}>
      <AppText color="background" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: SCREEN_PADDING,
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderRadius: RADII.card,
  },
});
