import {
  convertToNames,
  countCompletedMalas,
  getRemainingManualCount,
  isManualEntryDate,
  listDatesEndingOn,
  MAX_MANUAL_COUNT_PER_DAY,
  MAX_MANUAL_ENTRY_AGE_DAYS,
} from '@core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AmountEditor } from '@/components/ui/AmountEditor';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ScreenHeader, SectionTitle } from '@/components/ui/Headings';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { FieldError } from '@/components/ui/TextField';
import { useAccount, useView } from '@/hooks/useAccount';
import { useAmountInput } from '@/hooks/useAmountInput';
import { useEnvironment } from '@/hooks/useAppStores';
import { useShowToast } from '@/hooks/useShowToast';
import { useText } from '@/hooks/useText';
import { formatMalas } from '@/i18n/formatters';
import type { MainScreenProps } from '@/navigation/routes';
import { addManualEntry } from '@/stores/account/practiceActions';

const MANUAL_UNITS = {
  malas: {
    maxAmount: countCompletedMalas(MAX_MANUAL_COUNT_PER_DAY),
    defaultAmount: 1,
    presets: [1, 5, 11, 16, 64],
  },
  names: {
    maxAmount: MAX_MANUAL_COUNT_PER_DAY,
    defaultAmount: 108,
    presets: [108, 1_008, 5_100, 11_000],
  },
};

export function AddJapScreen({ navigation, route }: MainScreenProps<'AddJap'>): ReactNode {
  const { t, formatDate } = useText();
  const account = useAccount();
  const showToast = useShowToast();
  const today = useEnvironment('today');
  const [date, setDate] = useState(route.params.date);
  const input = useAmountInput(MANUAL_UNITS, 'malas');
  const count = convertToNames(input.amount ?? 0, input.unit);
  const dayEntries = useView().manualEntries.filter((entry) => entry.date === date);
  const isDayFull = count > getRemainingManualCount(dayEntries);
  const isDateValid = isManualEntryDate(date, today);
  const isValid = count > 0 && !isDayFull && isDateValid;
  const names = t('amounts.names', { count });

  function saveEntry(): void {
    // A second press can arrive while the screen is closing.
    if (isValid && navigation.isFocused()) {
      addManualEntry(account, date, count);
      showToast(t('addJap.added', { amount: names }));
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={<ScreenHeader title={t('addJap.title')} />}
      footer={<Button label={t('common.save')} onPress={() => input.submitAmount(saveEntry)} />}
    >
      <AppText color="mutedText">{t('addJap.body')}</AppText>
      <AmountEditor input={input} label={t('addJap.amount')} />
      <FieldError
        message={isDayFull ? t('addJap.dayFull', { max: MAX_MANUAL_COUNT_PER_DAY }) : undefined}
      />
      <SectionTitle title={t('addJap.day')} />
      <Row role="radiogroup" gap={6} isWrapping>
        {listDatesEndingOn(today, MAX_MANUAL_ENTRY_AGE_DAYS + 1)
          .reverse()
          .map((option) => (
            <Chip
              key={option}
              label={option === today ? t('common.today') : formatDate(option, 'dayMonth')}
              isSelected={option === date}
              onPress={() => setDate(option)}
              style={styles.day}
            />
          ))}
      </Row>
      <FieldError
        message={
          isDateValid ? undefined : t('addJap.dateRange', { max: MAX_MANUAL_ENTRY_AGE_DAYS })
        }
      />
      {isValid && (
        <Notice
          icon="add-circle-outline"
          title={`${formatMalas(count, t)} · ${names}`}
          body={formatDate(date, 'weekdayDayMonth')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  day: { minWidth: '23%' },
});
