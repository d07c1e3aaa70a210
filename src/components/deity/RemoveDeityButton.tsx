import { PRESET_DEITY_IDS, type CustomDeity } from '@core';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { OptionRow } from '@/components/ui/OptionCard';
import { Stack } from '@/components/ui/Stack';
import { useAccount, useView } from '@/hooks/useAccount';
import { getPresetDeity } from '@/hooks/useDeity';
import { useSheet } from '@/hooks/useSheet';
import { useText } from '@/hooks/useText';
import { removeById } from '@/services/account/collections';

import { Emblem } from './Emblem';

interface RemoveDeityButtonProps {
  deity: CustomDeity;
  onRemoved: () => void;
}

export function RemoveDeityButton({ deity, onRemoved }: RemoveDeityButtonProps): ReactNode {
  const { t } = useText();
  const account = useAccount();
  const { profile, deities } = useView();
  const sheet = useSheet();
  const [replacementId, setReplacementId] = useState<string>(PRESET_DEITY_IDS[0]);
  const isSelected = profile.deityId === deity.id;
  const replacements = [
    ...PRESET_DEITY_IDS.map((id) => getPresetDeity(id, t)),
    ...removeById(deities, deity.id),
  ];

  function removeDeity(): void {
    if (isSelected) {
      account.submitChange({ kind: 'deityId', value: replacementId });
    }
    account.submitChange({ kind: 'deityRemoval', deityId: deity.id });
    onRemoved();
  }

  return (
    <>
      <Button label={t('deity.remove')} variant="dangerText" isSmall onPress={sheet.openSheet} />
      <ConfirmSheet
        sheet={sheet}
        title={t('deity.removeTitle', { name: deity.name })}
        body={t('deity.removeBody')}
        confirmLabel={t('deity.remove')}
        onConfirm={removeDeity}
      >
        {isSelected && (
          <Stack gap={8} role="radiogroup">
            <AppText variant="strong">{t('deity.replacement')}</AppText>
            {replacements.map((option) => (
              <OptionRow
                key={option.id}
                label={option.name}
                leading={<Emblem deity={option} size={36} />}
                isSelected={option.id === replacementId}
                onPress={() => setReplacementId(option.id)}
              />
            ))}
          </Stack>
        )}
      </ConfirmSheet>
    </>
  );
}
