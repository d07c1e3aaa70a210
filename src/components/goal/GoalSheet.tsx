import { MAX_GOAL_TARGETS, NO_GOAL, type Goal } from '@core';
import type { ReactNode } from 'react';

import { AmountEditor } from '@/components/ui/AmountEditor';
import { BottomSheet, SheetBody } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { useAccount, useGoal } from '@/hooks/useAccount';
import { useAmountInput } from '@/hooks/useAmountInput';
import type { SheetState } from '@/hooks/useSheet';
import { useText } from '@/hooks/useText';
import { saveGoal } from '@/stores/account/practiceActions';

const GOAL_UNITS = {
  names: {
    maxAmount: MAX_GOAL_TARGETS.names,
    defaultAmount: 1_008,
    presets: [108, 1_008, 5_100, 11_000],
  },
  malas: { maxAmount: MAX_GOAL_TARGETS.malas, defaultAmount: 1, presets: [1, 5, 11, 16, 64] },
  minutes: { maxAmount: MAX_GOAL_TARGETS.minutes, defaultAmount: 15, presets: [5, 10, 15, 30, 60] },
};

function GoalForm({ onSaved }: { onSaved: () => void }): ReactNode {
  const { t } = useText();
  const account = useAccount();
  const { type, target } = useGoal();
  const input = useAmountInput(GOAL_UNITS, type === 'none' ? 'malas' : type, target || undefined);

  function applyGoal(goal: Goal): void {
    saveGoal(account, goal);
    onSaved();
  }

  return (
    <SheetBody
      footer={
        <>
          <Button
            label={t('goal.save')}
            onPress={() =>
              input.submitAmount((amount) => applyGoal({ type: input.unit, target: amount }))
            }
          />
          <Button
            label={t('goal.clear')}
            variant="text"
            isSmall
            onPress={() => applyGoal(NO_GOAL)}
          />
        </>
      }
    >
      <AmountEditor input={input} label={t('goal.target')} />
    </SheetBody>
  );
}

export function GoalSheet({ sheet }: { sheet: SheetState }): ReactNode {
  const { t } = useText();
  return (
    <BottomSheet sheet={sheet} title={t('goal.title')} subtitle={t('goal.subtitle')}>
      <GoalForm onSaved={sheet.closeSheet} />
    </BottomSheet>
  );
}
