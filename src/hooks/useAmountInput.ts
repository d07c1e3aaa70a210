import { createIntegerInputSchema, parseNonNegativeInteger } from '@core';
import { useState } from 'react';

import { useText } from './useText';

export type AmountUnit = 'names' | 'malas' | 'minutes';

interface UnitOptions {
  maxAmount: number;
  defaultAmount: number;
  presets: number[];
}

export interface AmountInput<Unit extends AmountUnit> extends UnitOptions {
  units: Unit[];
  unit: Unit;
  text: string;
  /** Null while `text` is not a whole number from 1 to `maxAmount`. */
  amount: number | null;
  errorMessage: string | undefined;
  selectUnit: (unit: Unit) => void;
  setText: (text: string) => void;
  setAmount: (amount: number) => void;
  /** Calls `onValid`, or shows the allowed range. */
  submitAmount: (onValid: (amount: number) => void) => void;
}

/** The state of an `AmountEditor`. Each unit keeps its own text. */
export function useAmountInput<Unit extends AmountUnit>(
  optionsByUnit: Record<Unit, UnitOptions>,
  initialUnit: NoInfer<Unit>,
  initialAmount = optionsByUnit[initialUnit].defaultAmount,
): AmountInput<Unit> {
  const { t, formatNumber } = useText();

  /** A region that groups digits with full stops gets none, because they would not parse back. */
  function formatAmount(value: number): string {
    const groupedText = formatNumber(value);
    return parseNonNegativeInteger(groupedText) === value ? groupedText : String(value);
  }

  const [unit, selectUnit] = useState(initialUnit);
  const [textsByUnit, setTextsByUnit] = useState({ [initialUnit]: formatAmount(initialAmount) });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const options = optionsByUnit[unit];
  const text = textsByUnit[unit] ?? formatAmount(options.defaultAmount);
  const amount = createIntegerInputSchema(options.maxAmount).safeParse(text).data ?? null;

  return {
    ...options,
    units: Object.keys(optionsByUnit) as Unit[],
    unit,
    text,
    amount,
    errorMessage:
      isSubmitted && amount === null
        ? t('fieldErrors.range', { max: options.maxAmount })
        : undefined,
    selectUnit,
    setText: (nextText) => setTextsByUnit({ ...textsByUnit, [unit]: nextText }),
    setAmount: (value) => setTextsByUnit({ ...textsByUnit, [unit]: formatAmount(value) }),
    submitAmount(onValid) {
      setIsSubmitted(true);
      if (amount !== null) {
        onValid(amount);
      }
    },
  };
}
