import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH, PRESET_DEITY_IDS } from '@core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { PageTitle } from '@/components/ui/Headings';
import { Screen } from '@/components/ui/Screen';
import { useAppStores } from '@/hooks/useAppStores';
import { useText } from '@/hooks/useText';
import { useTextForm } from '@/hooks/useTextForm';
import type { ProfileSetupScreenProps } from '@/navigation/routes';

export function NameScreen({ navigation, route }: ProfileSetupScreenProps<'Name'>): ReactNode {
  const { t } = useText();
  const { auth } = useAppStores();
  const { fieldProps, submitForm } = useTextForm(displayNameSchema, '', (displayName) =>
    navigation.navigate('DeityChoice', {
      ...route.params,
      displayName,
      deityId: PRESET_DEITY_IDS[0],
    }),
  );
  return (
    <Screen
      header={
        <Button
          label={t('onboarding.useAnotherEmail')}
          variant="text"
          isSmall
          onPress={() => void auth.signOut()}
          style={styles.signOut}
        />
      }
      footer={<Button label={t('common.continue')} onPress={submitForm} />}
    >
      <PageTitle
        icon="person-outline"
        title={t('onboarding.nameTitle')}
        body={t('onboarding.nameBody')}
      />
      <FormTextField
        {...fieldProps}
        label={t('onboarding.nameLabel')}
        maxGraphemes={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  signOut: { alignSelf: 'flex-end', marginRight: -12 },
});
