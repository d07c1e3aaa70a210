import { getTextLength } from '@core';
import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { useText } from '@/hooks/useText';

import { AppText } from './AppText';
import { Row, Stack } from './Stack';
import { FieldError, TextField } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Shown as a counter. Longer text is refused on submit and is never cut off. */
  maxGraphemes?: number;
  /** Replaces the messages for empty and overlong text. */
  invalidMessage?: string;
  serverError?: string;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  label,
  maxGraphemes,
  invalidMessage,
  serverError,
  ...inputProps
}: FormTextFieldProps<Values>): ReactNode {
  const { t } = useText();
  const { field, fieldState } = useController({ control, name });
  const length = getTextLength(field.value);
  const lengthMessage =
    fieldState.error?.message === 'text-too-long'
      ? t('fieldErrors.tooLong', { max: maxGraphemes })
      : t('fieldErrors.empty');
  return (
    <Stack gap={8}>
      <Row>
        <Stack isFlexible>
          <AppText variant="strong">{label}</AppText>
        </Stack>
        {maxGraphemes !== undefined && (
          <AppText variant="caption" color={length > maxGraphemes ? 'danger' : 'mutedText'}>
            {`${length}/${maxGraphemes}`}
          </AppText>
        )}
      </Row>
      <TextField
        {...inputProps}
        label={label}
        isInvalid={fieldState.invalid}
        value={field.value}
        onChangeText={field.onChange}
      />
      <FieldError message={fieldState.invalid ? (invalidMessage ?? lengthMessage) : serverError} />
    </Stack>
  );
}
