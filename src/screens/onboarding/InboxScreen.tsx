import { LINK_LIFETIME_MINUTES, parseSignInToken } from '@core';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { PageTitle, ScreenHeader } from '@/components/ui/Headings';
import { ActionRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { FieldError } from '@/components/ui/TextField';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAppStores } from '@/hooks/useAppStores';
import { useServerAction } from '@/hooks/useServerAction';
import { useShowToast } from '@/hooks/useShowToast';
import { useText } from '@/hooks/useText';

interface InboxScreenProps {
  email: string;
  onChangeEmail: () => void;
}

export function InboxScreen({ email, onChangeEmail }: InboxScreenProps): ReactNode {
  const { t } = useText();
  const { auth, services } = useAppStores();
  const showToast = useShowToast();
  const signInToken = useStore(auth, (state) => state.signInToken);
  const signIn = useServerAction((token: string) => auth.signInWithLink(email, token));
  const resend = useServerAction(() => auth.sendSignInLink(email), {
    onSuccess() {
      signIn.resetAction();
      showToast(t('onboarding.resent'));
    },
  });

  const redeemToken = useEffectEvent(signIn.runAction);
  useEffect(() => {
    if (signInToken) {
      redeemToken(signInToken);
    }
  }, [signInToken]);

  function changeEmail(): void {
    auth.setState({ signInToken: null });
    onChangeEmail();
  }
  useAndroidBack(changeEmail);

  async function pasteLink(): Promise<void> {
    const token = parseSignInToken(await services.sharing.readClipboard());
    if (token) {
      auth.setState({ signInToken: token });
    } else {
      showToast(t('onboarding.noLinkCopied'));
    }
  }

  function renderMainAction(): ReactNode {
    if (signIn.isPending) {
      return <Button label={t('onboarding.signingIn')} isBusy />;
    }
    if (signInToken && signIn.failureReason === 'unreachable') {
      return <Button label={t('common.retry')} onPress={() => signIn.runAction(signInToken)} />;
    }
    return (
      <Button
        label={t('onboarding.resend')}
        variant={signIn.failureReason ? 'primary' : 'secondary'}
        isBusy={resend.isPending}
        onPress={() => resend.runAction()}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader onBack={changeEmail} />}
      footer={
        <>
          <FieldError message={resend.errorMessage ?? signIn.errorMessage} />
          {renderMainAction()}
        </>
      }
    >
      <PageTitle
        icon="mail-unread-outline"
        title={t('onboarding.inboxTitle')}
        body={t('onboarding.inboxBody', { email, minutes: LINK_LIFETIME_MINUTES })}
      />
      <Notice icon="search-outline" body={t('onboarding.spamHint')} />
      <ListCard>
        <ActionRow
          icon="clipboard-outline"
          title={t('onboarding.pasteLink')}
          caption={t('onboarding.pasteHint')}
          onPress={() => void pasteLink()}
        />
        <ActionRow icon="pencil" title={t('onboarding.changeEmail')} onPress={changeEmail} />
      </ListCard>
    </Screen>
  );
}
