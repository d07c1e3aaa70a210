import {
  countCompletedMalas,
  getDayStatus,
  isManualEntryDate,
  type ManualEntry,
  type Tally,
} from '@core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { BottomSheet, SheetBody } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Confirmation } from '@/components/ui/ConfirmSheet';
import { SectionTitle } from '@/components/ui/Headings';
import { InfoRow } from '@/components/ui/ListRow';
import { Row, Stack } from '@/components/ui/Stack';
import { FieldError } from '@/components/ui/TextField';
import { useAccount, useAccountData, useView } from '@/hooks/useAccount';
import { useEnvironment } from '@/hooks/useAppStores';
import type { SheetState } from '@/hooks/useSheet';
import { useText } from '@/hooks/useText';
import { formatMalas } from '@/i18n/formatters';
import { removeManualEntry } from '@/stores/account/practiceActions';

import { FigureRow } from './FigureRow';

function ManualEntryRow({
  entry,
  onRemove,
}: {
  entry: ManualEntry;
  onRemove: () => void;
}): ReactNode {
  const { t } = useText();
  const amount = t('amounts.names', { count: entry.count });
  return (
    <Row>
      <Stack isFlexible>
        <InfoRow title={amount} caption={formatMalas(entry.count, t)} />
      </Stack>
      <Button
        label={t('addJap.removeLabel', { amount })}
        text={t('addJap.remove')}
        variant="dangerText"
        isSmall
        onPress={onRemove}
      />
    </Row>
  );
}

interface DaySheetProps {
  sheet: SheetState;
  tally: Tally;
}

function DayDetail({ sheet, tally: { date, count, minutes } }: DaySheetProps): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const account = useAccount();
  const isOnline = useEnvironment('isOnline');
  const isEditable = isManualEntryDate(date, useEnvironment('today'));
  const entries = useView().manualEntries.filter((entry) => entry.date === date);
  const syncedEntries = useAccountData(({ state }) => state.snapshot.manualEntries);
  const [selectedEntry, setSelectedEntry] = useState<ManualEntry | null>(null);
  const isRemovalBlocked =
    !isOnline && syncedEntries.some(({ sessionId }) => sessionId === selectedEntry?.sessionId);

  function openAddJap(): void {
    sheet.closeSheet();
    navigation.navigate('AddJap', { date });
  }

  if (selectedEntry && !isRemovalBlocked) {
    return (
      <Confirmation
        body={t('addJap.removeBody', {
          amount: t('amounts.names', { count: selectedEntry.count }),
        })}
        confirmLabel={t('addJap.remove')}
        onConfirm={() => {
          removeManualEntry(account, selectedEntry);
          setSelectedEntry(null);
        }}
        onCancel={() => setSelectedEntry(null)}
      />
    );
  }
  return (
    <SheetBody
      footer={
        isEditable && (
          <Button label={t('addJap.title')} icon="add" variant="secondary" onPress={openAddJap} />
        )
      }
    >
      <FigureRow
        figures={[
          { value: count, caption: t('units.names') },
          { value: countCompletedMalas(count), caption: t('units.malas') },
          { value: minutes, caption: t('units.minutes') },
        ]}
      />
      {isEditable && entries.length > 0 && (
        <>
          <SectionTitle title={t('addJap.entries')} />
          <ListCard>
            {entries.map((entry) => (
              <ManualEntryRow
                key={entry.sessionId}
                entry={entry}
                onRemove={() => setSelectedEntry(entry)}
              />
            ))}
          </ListCard>
        </>
      )}
      <FieldError message={isRemovalBlocked ? t('addJap.needsConnection') : undefined} />
    </SheetBody>
  );
}

export function DaySheet({ sheet, tally }: DaySheetProps): ReactNode {
  const { t, formatDate } = useText();
  return (
    <BottomSheet
      sheet={sheet}
      title={formatDate(tally.date, 'weekdayDayMonth')}
      subtitle={t(`home.dayStatus.${getDayStatus(tally)}`)}
    >
      <DayDetail sheet={sheet} tally={tally} />
    </BottomSheet>
  );
}
