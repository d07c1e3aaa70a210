import type { ReactNode } from 'react';

import { DeityPicker } from '@/components/deity/DeityPicker';
import { AppText } from '@/components/ui/AppText';
import { ScreenHeader } from '@/components/ui/Headings';
import { Screen } from '@/components/ui/Screen';
import { useAccount, useView } from '@/hooks/useAccount';
import { useDeity } from '@/hooks/useDeity';
import { useText } from '@/hooks/useText';
import type { MainScreenProps } from '@/navigation/routes';

export function DeityScreen({ navigation }: MainScreenProps<'Deity'>): ReactNode {
  const { t } = useText();
  const account = useAccount();
  const { deities } = useView();
  const selectedDeity = useDeity();
  return (
    <Screen header={<ScreenHeader title={t('deity.title')} />}>
      <AppText color="mutedText">{t('deity.countsStay')}</AppText>
      <DeityPicker
        customDeities={deities}
        selectedId={selectedDeity.id}
        onSelect={(value) => account.submitChange({ kind: 'deityId', value })}
        onEdit={(deity) => navigation.navigate('CustomDeity', { deity })}
        onAdd={() => navigation.navigate('CustomDeity', {})}
      />
    </Screen>
  );
}
