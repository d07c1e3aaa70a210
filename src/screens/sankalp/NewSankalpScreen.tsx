import {
  convertToNames,
  countCompletedMalas,
  getRequiredDailyCount,
  MAX_SANKALP_COUNT,
  type LocalDate,
} from '@core';
import { useState, type ReactNode } from 'react';

import { EndDatePicker } from '@/components/sankalp/EndDatePicker';
import { AmountEditor } from '@/components/ui/AmountEditor';
import { Button } from '@/components/ui/Button';
import { ScreenHeader, SectionTitle } from '@/components/ui/Headings';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { FieldError } from '@/components/ui/TextField';
import { useAccount } from '@/hooks/useAccount';
import { useAmountInput } from '@/hooks/useAmountInput';
import { useEnvironment } from '@/hooks/useAppStores';
import { useText } from '@/hooks/useText';
import type { MainScreenProps } from '@/navigation/routes';
import { takeSankalp } from '@/stores/account/practiceActions';

const LAKH = 100_000;
const CRORE = 100 * LAKH;

const SANKALP_UNITS = {
  names: {
    maxAmount: MAX_SANKALP_COUNT,
    defaultAmount: 125_000,
    presets: [11_000, 125_000, 11 * LAKH, CRORE],
  },
  malas: {
    maxAmount: countCompletedMalas(MAX_SANKALP_COUNT),
    defaultAmount: 1_008,
    presets: [108, 1_008, 1_250, 11_000],
  },
};

export function NewSankalpScreen({ navigation }: MainScreenProps<'NewSankalp'>): ReactNode {
  const { t, formatDate, formatNumber } = useText();
  const account = useAccount();
  const today = useEnvironment('today');
  const input = useAmountInput(SANKALP_UNITS, 'names');
  const [endDate, setEndDate] = useState<LocalDate | null>(null);
  const targetCount = convertToNames(input.amount ?? 0, input.unit);
  const isDateValid = endDate === null || endDate >= today;

  function formatPreset(amount: number): string {
    if (amount % CRORE === 0) {
      return t('sankalp.crore', { amount: amount / CRORE });
    }
    return amount % LAKH === 0
      ? t('sankalp.lakh', { amount: amount / LAKH })
      : formatNumber(amount);
  }

  function saveSankalp(): void {
    // A second press can arrive while the screen is closing.
    if (isDateValid && navigation.isFocused()) {
      takeSankalp(account, { unit: input.unit, targetCount, endDate });
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('sankalp.take')} />}
      footer={<Button label={t('sankalp.begin')} onPress={() => input.submitAmount(saveSankalp)} />}
    >
      <AmountEditor input={input} label={t('sankalp.total')} formatPreset={formatPreset} />
      <SectionTitle title={t('sankalp.endDate')} />
      <EndDatePicker endDate={endDate} onChange={setEndDate} />
      <FieldError message={isDateValid ? undefined : t('sankalp.pastDate')} />
      {endDate !== null && isDateValid && targetCount > 0 && (
        <Notice
          icon="leaf-outline"
          body={t('sankalp.plan', {
            amount: t('amounts.names', {
              count: getRequiredDailyCount(targetCount, today, endDate),
            }),
            date: formatDate(endDate, 'dayMonthYear'),
          })}
        />
      )}
    </Screen>
  );
}
