import { PRESET_DEITY_IDS, type CustomDeity, type PresetDeityId } from '@core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ActionRow } from '@/components/ui/ListRow';
import { OptionCard, OptionRow } from '@/components/ui/OptionCard';
import { Row, Stack } from '@/components/ui/Stack';
import { getPresetDeity } from '@/hooks/useDeity';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useText } from '@/hooks/useText';

import { Emblem } from './Emblem';

interface PresetCardProps {
  id: PresetDeityId;
  isSelected: boolean;
  onPress: () => void;
}

function PresetCard({ id, isSelected, onPress }: PresetCardProps): ReactNode {
  const { t } = useText();
  const isCompact = useIsCompact();
  const deity = getPresetDeity(id, t);
  return (
    <OptionCard label={deity.name} isSelected={isSelected} onPress={onPress} style={styles.preset}>
      <Emblem deity={deity} size={isCompact ? 60 : 100} />
      <AppText
        variant={isCompact ? 'strong' : 'label'}
        maxFontSizeMultiplier={1.4}
        isCentered
        style={styles.name}
      >
        {deity.name}
      </AppText>
      <AppText
        variant="sacred"
        size={isCompact ? 14 : 16}
        color="mutedText"
        maxFontSizeMultiplier={1.4}
        isCentered
      >
        {t(`presets.${id}.caption`)}
      </AppText>
      <View style={styles.check}>{isSelected && <Icon name="checkmark-circle" />}</View>
    </OptionCard>
  );
}

interface DeityPickerProps {
  customDeities: CustomDeity[];
  selectedId: string | null;
  onSelect: (deityId: string) => void;
  onEdit: (deity: CustomDeity) => void;
  /** Omit to hide "Add your own". */
  onAdd?: () => void;
}

export function DeityPicker({
  customDeities,
  selectedId,
  onSelect,
  onEdit,
  onAdd,
}: DeityPickerProps): ReactNode {
  const { t } = useText();
  return (
    <Stack gap={12} role="radiogroup">
      <Row isWrapping style={styles.grid}>
        {PRESET_DEITY_IDS.map((id) => (
          <PresetCard
            key={id}
            id={id}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </Row>
      {customDeities.map((deity) => (
        <Row key={deity.id} gap={8}>
          <Stack isFlexible>
            <OptionRow
              label={deity.name}
              caption={deity.chantText}
              leading={<Emblem deity={deity} size={44} />}
              isSelected={deity.id === selectedId}
              onPress={() => onSelect(deity.id)}
            />
          </Stack>
          <IconButton
            icon="pencil"
            label={t('deity.edit', { name: deity.name })}
            onPress={() => onEdit(deity)}
          />
        </Row>
      ))}
      {onAdd && (
        <ListCard>
          <ActionRow icon="add" title={t('deity.add')} onPress={onAdd} />
        </ListCard>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  preset: {
    flexBasis: '40%',
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingTop: 12,
  },
  name: { marginTop: 6 },
  check: { position: 'absolute', top: 6, right: 6 },
});
