import { isPresetDeityId, PRESET_THEME_KEYS } from '@core';
import type { ReactNode } from 'react';

import { DeityPicker } from '@/components/deity/DeityPicker';
import { Button } from '@/components/ui/Button';
import { PageTitle, ScreenHeader } from '@/components/ui/Headings';
import { Screen } from '@/components/ui/Screen';
import { FieldError } from '@/components/ui/TextField';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { DEFAULT_THEME_KEY } from '@/constants/theme';
import { useAppStores } from '@/hooks/useAppStores';
import { useServerAction } from '@/hooks/useServerAction';
import { useText } from '@/hooks/useText';
import type { ProfileSetupScreenProps } from '@/navigation/routes';

export function DeityChoiceScreen({
  navigation,
  route,
}: ProfileSetupScreenProps<'DeityChoice'>): ReactNode {
  const { userId, ...profile } = route.params;
  const { deityId, customDeity } = profile;
  const { t } = useText();
  const { auth } = useAppStores();
  const create = useServerAction(() => auth.createProfile(userId, profile));
  const themeKey = isPresetDeityId(deityId) ? PRESET_THEME_KEYS[deityId] : customDeity?.themeKey;

  function openDeityForm(): void {
    navigation.navigate('FirstCustomDeity', route.params);
  }

  return (
    <ThemeProvider themeKey={themeKey ?? DEFAULT_THEME_KEY}>
      <Screen
        header={<ScreenHeader />}
        footer={
          <>
            <FieldError message={create.errorMessage} />
            <Button
              label={t('onboarding.begin')}
              isBusy={create.isPending}
              onPress={() => create.runAction()}
            />
          </>
        }
      >
        <PageTitle title={t('onboarding.deityTitle')} body={t('onboarding.deityBody')} />
        <DeityPicker
          customDeities={customDeity ? [customDeity] : []}
          selectedId={deityId}
          onSelect={(id) => navigation.setParams({ deityId: id })}
          onEdit={openDeityForm}
          onAdd={customDeity ? undefined : openDeityForm}
        />
      </Screen>
    </ThemeProvider>
  );
}
