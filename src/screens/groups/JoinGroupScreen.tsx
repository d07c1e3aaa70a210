import { parseInviteCode } from '@core';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { InviteCodeField } from '@/components/groups/InviteCodeField';
import { JoinPreview } from '@/components/groups/JoinPreview';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { PageTitle, ScreenHeader } from '@/components/ui/Headings';
import { Screen } from '@/components/ui/Screen';
import { FieldError } from '@/components/ui/TextField';
import { useAccount } from '@/hooks/useAccount';
import { useServerAction } from '@/hooks/useServerAction';
import { useText } from '@/hooks/useText';
import { resetToGroup } from '@/navigation/resetToGroup';
import type { MainScreenProps } from '@/navigation/routes';
import { previewInvite } from '@/stores/account/groupActions';

export function JoinGroupScreen({ navigation, route }: MainScreenProps<'JoinGroup'>): ReactNode {
  const linkedCode = route.params?.inviteCode;
  const { t } = useText();
  const account = useAccount();
  const [code, setCode] = useState(linkedCode ?? '');
  const [inputError, setInputError] = useState<string>();
  const lookup = useServerAction((inviteCode: string) => previewInvite(account, inviteCode));
  const errorMessage = inputError ?? lookup.errorMessage;

  const lookUpLinkedCode = useEffectEvent(lookup.runAction);
  useEffect(() => {
    if (linkedCode) {
      lookUpLinkedCode(linkedCode);
    }
  }, [linkedCode]);

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    setInputError(undefined);
    lookup.resetAction();
  }

  function submitText(text: string, invalidMessage: string): void {
    const inviteCode = parseInviteCode(text);
    setInputError(inviteCode ? undefined : invalidMessage);
    if (inviteCode) {
      setCode(inviteCode);
      lookup.runAction(inviteCode);
    }
  }

  function submitCode(): void {
    submitText(code, t('join.incomplete'));
  }

  async function pasteCode(): Promise<void> {
    submitText(await account.services.sharing.readClipboard(), t('join.nothingCopied'));
  }

  if (lookup.result) {
    return (
      <JoinPreview
        preview={lookup.result}
        onOpenGroup={(groupId) => navigation.dispatch(resetToGroup(groupId, ['GroupDetail']))}
        onChangeCode={() => changeCode('')}
      />
    );
  }
  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button label={t('common.continue')} isBusy={lookup.isPending} onPress={submitCode} />
      }
    >
      <PageTitle icon="enter-outline" title={t('join.title')} body={t('join.body')} />
      <AppText variant="strong">{t('invite.code')}</AppText>
      <InviteCodeField
        code={code}
        isInvalid={errorMessage !== undefined}
        onChange={changeCode}
        onSubmit={submitCode}
      />
      <FieldError message={errorMessage} />
      {lookup.failureReason === 'invite-not-found' && (
        <AppText color="mutedText">{t('join.notFoundHint')}</AppText>
      )}
      <Button
        label={t('common.paste')}
        icon="clipboard-outline"
        variant="secondary"
        isSmall
        onPress={() => void pasteCode()}
      />
    </Screen>
  );
}
