import { emailSchema } from '@core';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { PageTitle, ScreenHeader } from '@/components/ui/Headings';
import { Screen } from '@/components/ui/Screen';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAppStores } from '@/hooks/useAppStores';
import { useServerAction } from '@/hooks/useServerAction';
import { useText } from '@/hooks/useText';
import { useTextForm } from '@/hooks/useTextForm';

interface EmailScreenProps {
  initialEmail: string;
  onBack: () => void;
}

/** Sends a sign-in link or, if one was opened without a pending address, asks whose it is. */
export function EmailScreen({ initialEmail, onBack }: EmailScreenProps): ReactNode {
  const { t } = useText();
  const { auth, device } = useAppStores();
  const hasLink = useStore(auth, ({ signInToken }) => signInToken !== null);
  const send = useServerAction(auth.sendSignInLink);
  const { fieldProps, submitForm } = useTextForm(emailSchema, initialEmail, (email) =>
    hasLink ? device.setState({ pendingEmail: email }) : send.runAction(email),
  );
  const sendLabel = t(send.failureReason ? 'common.retry' : 'onboarding.sendLink');
  useAndroidBack(onBack);

  return (
    <Screen
      header={<ScreenHeader onBack={onBack} />}
      footer={
        <Button
          label={hasLink ? t('common.continue') : sendLabel}
          isBusy={send.isPending}
          onPress={submitForm}
        />
      }
    >
      <PageTitle
        icon="shield-checkmark-outline"
        title={t(hasLink ? 'onboarding.confirmEmailTitle' : 'onboarding.emailTitle')}
        body={t(hasLink ? 'onboarding.confirmEmailBody' : 'onboarding.emailBody')}
      />
      <FormTextField
        {...fieldProps}
        label={t('onboarding.emailLabel')}
        invalidMessage={t('fieldErrors.email')}
        serverError={send.errorMessage}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <AppText variant="caption" color="mutedText">
        {t('onboarding.emailPrivacy')}
      </AppText>
    </Screen>
  );
}
