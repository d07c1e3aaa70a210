import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Touchable, type TouchableProps } from './Touchable';

interface OptionCardProps extends TouchableProps {
  isSelected: boolean;
}

/** A card that acts as a radio button. */
export function OptionCard({ isSelected, style, ...touchableProps }: OptionCardProps): ReactNode {
  const { colors } = useTheme();
  const surface = {
    backgroundColor: colors.card,
    borderColor: isSelected ? colors.accent : colors.card,
  };
  return (
    <Touchable
      {...touchableProps}
      role="radio"
      aria-checked={isSelected}
      style={[styles.card, surface, style]}
    />
  );
}

interface OptionRowProps extends OptionCardProps {
  caption?: string;
  leading?: ReactNode;
}

export function OptionRow({ caption, leading, ...cardProps }: OptionRowProps): ReactNode {
  const { label, isSelected } = cardProps;
  return (
    <OptionCard {...cardProps}>
      <Row>
        {leading}
        <Stack isFlexible>
          <AppText variant="label" maxFontSizeMultiplier={1.4}>
            {label}
          </AppText>
          {caption !== undefined && (
            <AppText variant="caption" color="mutedText" maxFontSizeMultiplier={1.3}>
              {caption}
            </AppText>
          )}
        </Stack>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'accent' : 'mutedText'}
          size={26}
        />
      </Row>
    </OptionCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADII.card, borderWidth: 2 },
});
