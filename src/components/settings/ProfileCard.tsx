import { MAX_DISPLAY_NAME_LENGTH } from '@core';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { RenameSheet } from '@/components/ui/RenameSheet';
import { Row, Stack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount, useView } from '@/hooks/useAccount';
import { useSheet } from '@/hooks/useSheet';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useText } from '@/hooks/useText';

export function ProfileCard(): ReactNode {
  const { t } = useText();
  const account = useAccount();
  const { displayName } = useView().profile;
  const syncStatus = useSyncStatus();
  const sheet = useSheet();

  function saveName(value: string): void {
    account.submitChange({ kind: 'displayName', value });
    sheet.closeSheet();
  }

  return (
    <>
      <Touchable label={`${t('settings.editName')}, ${displayName}`} onPress={sheet.openSheet}>
        <Card>
          <Row>
            <Avatar name={displayName} size={56} />
            <Stack isFlexible>
              <AppText variant="heading" maxFontSizeMultiplier={1.4}>
                {displayName}
              </AppText>
              <Row gap={6}>
                <Icon name={syncStatus.icon} color="mutedText" size={16} />
                <Stack isFlexible>
                  <AppText variant="caption" color="mutedText" maxFontSizeMultiplier={1.4}>
                    {syncStatus.summary}
                  </AppText>
                </Stack>
              </Row>
            </Stack>
            <Icon name="pencil" color="mutedText" size={20} />
          </Row>
        </Card>
      </Touchable>
      <RenameSheet
        sheet={sheet}
        title={t('settings.editName')}
        label={t('onboarding.nameLabel')}
        currentName={displayName}
        maxGraphemes={MAX_DISPLAY_NAME_LENGTH}
        onSave={saveName}
      />
    </>
  );
}
