import { LANGUAGES } from '@core';
import type { ReactNode } from 'react';

import { OptionRow } from '@/components/ui/OptionCard';
import { Stack } from '@/components/ui/Stack';
import { useAppStores, useDeviceSetting } from '@/hooks/useAppStores';
import { useText } from '@/hooks/useText';

export function LanguageOptions({ onSelected }: { onSelected?: () => void }): ReactNode {
  const { t } = useText();
  const { device } = useAppStores();
  const currentLanguage = useDeviceSetting('language');
  return (
    <Stack gap={12} role="radiogroup">
      {LANGUAGES.map((language) => (
        <OptionRow
          key={language}
          label={t(`languages.${language}.name`)}
          caption={t(`languages.${language}.hint`)}
          isSelected={language === currentLanguage}
          onPress={() => {
            device.setState({ language });
            onSelected?.();
          }}
        />
      ))}
    </Stack>
  );
}
