import { INVITE_CODE_LENGTH, parsePartialInviteCode } from '@core';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { CodeField, type RenderCellOptions } from 'react-native-confirmation-code-field';

import { AppText } from '@/components/ui/AppText';
import { Stack } from '@/components/ui/Stack';
import { RADII } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { useTheme } from '@/hooks/useTheme';

interface InviteCodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

export function InviteCodeField({
  code,
  isInvalid,
  onChange,
  onSubmit,
}: InviteCodeFieldProps): ReactNode {
  const { t } = useText();
  const { colors } = useTheme();
  const restingBorderColor = isInvalid ? colors.danger : colors.border;

  function renderCell({ index, symbol, isFocused }: RenderCellOptions): ReactNode {
    const surface = {
      backgroundColor: colors.card,
      borderColor: isFocused ? colors.accent : restingBorderColor,
    };
    return (
      <Stack
        key={index}
        aria-hidden
        isFlexible
        isCentered
        style={[styles.cell, index === INVITE_CODE_LENGTH / 2 && styles.secondHalf, surface]}
      >
        <AppText variant="heading" size={22} maxFontSizeMultiplier={1.1}>
          {symbol}
        </AppText>
      </Stack>
    );
  }

  return (
    <CodeField
      aria-label={t('invite.code')}
      value={code}
      onChangeText={(text) => onChange(parsePartialInviteCode(text))}
      onSubmitEditing={onSubmit}
      cellCount={INVITE_CODE_LENGTH}
      // The library's default would cut a pasted message off before it is parsed.
      maxLength={undefined}
      // These types show a Latin keyboard even if the user's default keyboard is Devanagari.
      keyboardType={Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'}
      autoComplete="off"
      renderCell={renderCell}
      rootStyle={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  cell: { height: 56, borderRadius: RADII.icon, borderWidth: 1.5 },
  secondHalf: { marginLeft: 8 },
});
