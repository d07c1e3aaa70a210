import { convertToNames, parseNonNegativeInteger } from '@core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FONTS, RADII } from '@/constants/theme';
import type { AmountInput, AmountUnit } from '@/hooks/useAmountInput';
import { useText } from '@/hooks/useText';
import { formatMalas } from '@/i18n/formatters';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { Chip } from './Chip';
import { SegmentedControl } from './SegmentedControl';
import { Row, Stack } from './Stack';
import { FieldError, TextField } from './TextField';

interface AmountEditorProps<Unit extends AmountUnit> {
  input: AmountInput<Unit>;
  label: string;
  formatPreset?: (amount: number) => string;
}

/** A unit, a typed or stepped amount, its conversion and common values. */
export function AmountEditor<Unit extends AmountUnit>({
  input,
  label,
  formatPreset,
}: AmountEditorProps<Unit>): ReactNode {
  const { t, formatNumber } = useText();
  const { unit, text, amount, maxAmount, setText, setAmount } = input;

  function stepAmount(step: number): void {
    const steppedAmount = (parseNonNegativeInteger(text) ?? 0) + step;
    setAmount(Math.max(1, Math.min(maxAmount, steppedAmount)));
  }

  function describeAmount(): string {
    if (unit === 'minutes') {
      return t('goal.minutesHint');
    }
    if (amount === null) {
      return t(`units.${unit}`);
    }
    return unit === 'malas'
      ? t('amounts.names', { count: convertToNames(amount, unit) })
      : formatMalas(amount, t);
  }

  return (
    <Stack gap={12}>
      <SegmentedControl
        options={input.units.map((value) => ({ value, label: t(`units.${value}`) }))}
        selectedValue={unit}
        onSelect={input.selectUnit}
      />
      <Stack gap={4}>
        <Row gap={16} isCentered>
          <IconButton icon="remove" label={t('common.decrease')} onPress={() => stepAmount(-1)} />
          <TextField
            label={label}
            isInvalid={input.errorMessage !== undefined}
            value={text}
            onChangeText={setText}
            inputMode="numeric"
            selectTextOnFocus
            allowFontScaling={false}
            style={[styles.field, text.length > 6 && styles.longField]}
          />
          <IconButton icon="add" label={t('common.increase')} onPress={() => stepAmount(1)} />
        </Row>
        {input.errorMessage ? (
          <FieldError message={input.errorMessage} />
        ) : (
          <AppText color="mutedText" isCentered>
            {describeAmount()}
          </AppText>
        )}
      </Stack>
      <Row role="radiogroup" gap={4} isWrapping>
        {input.presets.map((preset) => (
          <Chip
            key={preset}
            label={(formatPreset ?? formatNumber)(preset)}
            isSelected={preset === amount}
            onPress={() => setAmount(preset)}
          />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minWidth: 0,
    maxWidth: 176,
    height: 72,
    paddingHorizontal: 4,
    paddingVertical: 0,
    borderRadius: RADII.card,
    fontFamily: FONTS.semibold,
    fontSize: 40,
    textAlign: 'center',
  },
  longField: { fontSize: 26 },
});
