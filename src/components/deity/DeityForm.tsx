import {
  customDeityInputSchema,
  MAX_CHANT_TEXT_LENGTH,
  MAX_DEITY_NAME_LENGTH,
  normalizeText,
  type CustomDeity,
} from '@core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ChantTitle } from '@/components/chant/ChantTitle';
import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Card';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FormTextField } from '@/components/ui/FormTextField';
import { ScreenHeader } from '@/components/ui/Headings';
import { Screen } from '@/components/ui/Screen';
import { Row, Stack } from '@/components/ui/Stack';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { useServices } from '@/hooks/useAppStores';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useText } from '@/hooks/useText';

import { Shrine } from './Shrine';
import { ThemePicker } from './ThemePicker';

function AltarPreview({ id, chantText }: Pick<CustomDeity, 'id' | 'chantText'>): ReactNode {
  const { t } = useText();
  const isCompact = useIsCompact();
  return (
    <HeroCard testID="altar-preview">
      <Row>
        <Shrine deityId={id} width={isCompact ? 76 : 136} />
        <Stack isFlexible>
          <ChantTitle
            text={normalizeText(chantText) || t('deity.chantPreview')}
            size={28}
            color="onGradient"
            numberOfLines={5}
            isCentered
          />
        </Stack>
      </Row>
    </HeroCard>
  );
}

interface DeityFormProps {
  /** Omit to add a deity. */
  deity: CustomDeity | undefined;
  onSave: (deity: CustomDeity) => void;
  children?: ReactNode;
}

export function DeityForm({ deity, onSave, children }: DeityFormProps): ReactNode {
  const { t } = useText();
  const { system } = useServices();
  const [defaultValues] = useState<CustomDeity>(
    () => deity ?? { id: system.createId(), name: '', chantText: '', themeKey: 'green' },
  );
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(customDeityInputSchema),
    defaultValues,
  });
  const [chantText, themeKey] = useWatch({ control, name: ['chantText', 'themeKey'] });

  return (
    <ThemeProvider themeKey={themeKey}>
      <Screen
        header={<ScreenHeader title={t(deity ? 'deity.editTitle' : 'deity.add')} />}
        footer={
          <Button
            label={t('common.save')}
            onPress={() => void handleSubmit((values) => onSave(values))()}
          />
        }
      >
        <AltarPreview id={defaultValues.id} chantText={chantText} />
        <FormTextField
          control={control}
          name="name"
          label={t('deity.nameLabel')}
          maxGraphemes={MAX_DEITY_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="chantText"
          label={t('deity.chantLabel')}
          maxGraphemes={MAX_CHANT_TEXT_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <ThemePicker
          selectedKey={themeKey}
          onSelect={(key) => setValue('themeKey', key, { shouldDirty: true })}
        />
        {children}
        <DiscardGuard hasChanges={formState.isDirty} />
      </Screen>
    </ThemeProvider>
  );
}
