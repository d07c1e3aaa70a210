import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { BUTTON_HEIGHT, FONTS, RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

interface TextFieldProps extends TextInputProps {
  label: string;
  isInvalid: boolean;
}

export function TextField({ label, isInvalid, style, ...inputProps }: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.border;
  return (
    <TextInput
      {...inputProps}
      aria-label={label}
      maxFontSizeMultiplier={1.5}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      placeholderTextColor={colors.mutedText}
      cursorColor={colors.accent}
      style={[
        styles.input,
        {
          color: colors.text,
          backgroundColor: colors.card,
          borderColor: isInvalid ? colors.danger : validBorderColor,
        },
        style,
      ]}
    />
  );
}

/** Renders nothing without a `message`. */
export function FieldError({ message }: { message: string | undefined }): ReactNode {
  if (!message) {
    return null;
  }
  return (
    <Row gap={6} role="alert" aria-live="assertive">
      <Icon name="alert-circle" color="danger" size={18} />
      <AppText color="danger" style={styles.error}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.field,
    borderWidth: 1.5,
    fontFamily: FONTS.regular,
    fontSize: 18,
  },
  error: { flex: 1 },
});
