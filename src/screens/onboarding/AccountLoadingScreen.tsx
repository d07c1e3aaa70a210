import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { MissingData } from '@/components/ui/LoadStates';
import { Screen } from '@/components/ui/Screen';
import { useAppStores, useEnvironment } from '@/hooks/useAppStores';
import { useText } from '@/hooks/useText';
import type { ProfileSetupScreenProps } from '@/navigation/routes';

/** Opens a returning user's account. Onboarding starts only if the server reports no profile. */
export function AccountLoadingScreen({
  navigation,
  route,
}: ProfileSetupScreenProps<'AccountLoading'>): ReactNode {
  const { userId } = route.params;
  const { t } = useText();
  const { auth } = useAppStores();
  const isOnline = useEnvironment('isOnline');
  const {
    data: hasProfile,
    isError,
    refetch,
  } = useQuery({ queryKey: ['account', isOnline], queryFn: () => auth.loadAccount(userId) });

  useEffect(() => {
    if (hasProfile === false) {
      navigation.replace('Name', { userId });
    }
  }, [hasProfile, navigation, userId]);

  return (
    <Screen
      footer={
        isError && (
          <Button
            label={t('onboarding.useAnotherEmail')}
            variant="text"
            onPress={() => void auth.signOut()}
          />
        )
      }
    >
      <MissingData
        hasFailed={isError}
        onRetry={() => void refetch()}
        offlineBody={t('errors.unreachable')}
        skeletonHeights={[72, 296, 72, 76]}
      />
    </Screen>
  );
}
