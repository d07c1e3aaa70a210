import { normalizeToAscii } from '@core';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { ScreenHeader } from '@/components/ui/Headings';
import { InfoRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/useAccount';
import { useAppStores } from '@/hooks/useAppStores';
import { useServerAction } from '@/hooks/useServerAction';
import { useText } from '@/hooks/useText';
import { useTextForm } from '@/hooks/useTextForm';

const confirmationSchema = z
  .string()
  .refine((text) => normalizeToAscii(text).toUpperCase() === 'DELETE');

export function DeleteAccountScreen(): ReactNode {
  const { t } = useText();
  const { auth } = useAppStores();
  const { userId } = useAccount();
  const deletion = useServerAction(() => auth.deleteAccount(userId));
  const { fieldProps, submitForm } = useTextForm(confirmationSchema, '', () =>
    deletion.runAction(),
  );
  return (
    <Screen
      header={<ScreenHeader title={t('deleteAccount.title')} />}
      footer={
        <Button
          label={t('deleteAccount.confirm')}
          variant="danger"
          isBusy={deletion.isPending}
          onPress={submitForm}
        />
      }
    >
      <AppText color="mutedText">{t('deleteAccount.body')}</AppText>
      <ListCard>
        <InfoRow icon="stats-chart-outline" title={t('deleteAccount.erasesCounts')} />
        <InfoRow icon="alarm-outline" title={t('deleteAccount.erasesSettings')} />
        <InfoRow icon="people-outline" title={t('deleteAccount.leavesGroups')} />
      </ListCard>
      <FormTextField
        {...fieldProps}
        label={t('deleteAccount.confirmLabel')}
        invalidMessage={t('deleteAccount.mismatch')}
        serverError={deletion.errorMessage}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Screen>
  );
}
