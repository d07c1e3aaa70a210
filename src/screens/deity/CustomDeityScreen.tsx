import type { CustomDeity } from '@core';
import type { ReactNode } from 'react';

import { DeityForm } from '@/components/deity/DeityForm';
import { RemoveDeityButton } from '@/components/deity/RemoveDeityButton';
import { useAccount } from '@/hooks/useAccount';
import type { MainScreenProps } from '@/navigation/routes';

export function CustomDeityScreen({
  navigation,
  route,
}: MainScreenProps<'CustomDeity'>): ReactNode {
  const existingDeity = route.params.deity;
  const account = useAccount();

  function saveDeity(deity: CustomDeity): void {
    account.submitChange({ kind: 'deity', deity });
    if (!existingDeity) {
      account.submitChange({ kind: 'deityId', value: deity.id });
    }
    navigation.popTo('Deity');
  }

  return (
    <DeityForm deity={existingDeity} onSave={saveDeity}>
      {existingDeity && (
        <RemoveDeityButton deity={existingDeity} onRemoved={() => navigation.popTo('Deity')} />
      )}
    </DeityForm>
  );
}
