import { addDays, type Sankalp } from '@core';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet, SheetBody } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { useAccount } from '@/hooks/useAccount';
import { useEnvironment } from '@/hooks/useAppStores';
import type { SheetState } from '@/hooks/useSheet';
import { useText } from '@/hooks/useText';
import { changeSankalpEndDate } from '@/stores/account/practiceActions';

import { EndDatePicker } from './EndDatePicker';

const DEFAULT_EXTENSION_DAYS = 21;

interface EndDateSheetProps {
  sheet: SheetState;
  sankalp: Sankalp;
}

function EndDateForm({ sheet, sankalp }: EndDateSheetProps): ReactNode {
  const { t, formatDate } = useText();
  const account = useAccount();
  const today = useEnvironment('today');
  const hasPassed = sankalp.endDate !== null && sankalp.endDate < today;
  const [endDate, setEndDate] = useState(
    hasPassed ? addDays(today, DEFAULT_EXTENSION_DAYS - 1) : sankalp.endDate,
  );

  function saveEndDate(): void {
    changeSankalpEndDate(account, sankalp, endDate);
    sheet.closeSheet();
  }

  return (
    <SheetBody footer={<Button label={t('common.save')} onPress={saveEndDate} />}>
      <AppText variant="heading" color="accent" isCentered>
        {endDate ? formatDate(endDate, 'dayMonthYear') : t('sankalp.noEndDate')}
      </AppText>
      <EndDatePicker endDate={endDate} onChange={setEndDate} />
    </SheetBody>
  );
}

export function EndDateSheet({ sheet, sankalp }: EndDateSheetProps): ReactNode {
  const { t } = useText();
  return (
    <BottomSheet sheet={sheet} title={t('sankalp.endDate')}>
      <EndDateForm sheet={sheet} sankalp={sankalp} />
    </BottomSheet>
  );
}
