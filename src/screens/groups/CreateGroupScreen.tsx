import { groupNameSchema, MAX_GROUP_NAME_LENGTH } from '@core';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { PageTitle, ScreenHeader } from '@/components/ui/Headings';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/useAccount';
import { useServerAction } from '@/hooks/useServerAction';
import { useText } from '@/hooks/useText';
import { useTextForm } from '@/hooks/useTextForm';
import { resetToGroup } from '@/navigation/resetToGroup';
import type { MainScreenProps } from '@/navigation/routes';
import { createGroup } from '@/stores/account/groupActions';

export function CreateGroupScreen({ navigation }: MainScreenProps<'CreateGroup'>): ReactNode {
  const { t } = useText();
  const account = useAccount();
  // One id for every attempt, so that a retry after a lost response creates no second group.
  const [groupId] = useState(account.services.system.createId);
  const create = useServerAction((name: string) => createGroup(account, groupId, name), {
    onSuccess: () => navigation.dispatch(resetToGroup(groupId, ['GroupDetail', 'Invite'])),
  });
  const { fieldProps, submitForm } = useTextForm(groupNameSchema, '', create.runAction);
  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button label={t('groups.createShort')} isBusy={create.isPending} onPress={submitForm} />
      }
    >
      <PageTitle icon="people-outline" title={t('groups.create')} body={t('groups.createBody')} />
      <FormTextField
        {...fieldProps}
        label={t('groups.nameLabel')}
        placeholder={t('groups.namePlaceholder')}
        maxGraphemes={MAX_GROUP_NAME_LENGTH}
        serverError={create.errorMessage}
        autoCapitalize="words"
      />
    </Screen>
  );
}
