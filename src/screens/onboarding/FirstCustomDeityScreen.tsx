import type { ReactNode } from 'react';

import { DeityForm } from '@/components/deity/DeityForm';
import type { ProfileSetupScreenProps } from '@/navigation/routes';

/** There is no account to save to yet, so the deity returns to the choice screen as a parameter. */
export function FirstCustomDeityScreen({
  navigation,
  route: { params },
}: ProfileSetupScreenProps<'FirstCustomDeity'>): ReactNode {
  return (
    <DeityForm
      deity={params.customDeity}
      onSave={(customDeity) =>
        navigation.popTo('DeityChoice', { ...params, customDeity, deityId: customDeity.id })
      }
    />
  );
}
