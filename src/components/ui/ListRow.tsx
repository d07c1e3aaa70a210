import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, IconSquare, type IconName } from './Icon';
import { Stack } from './Stack';
import { SwitchIndicator } from './SwitchIndicator';
import { Touchable } from './Touchable';

/** Beyond this, a long word no longer fits between an icon and a switch at 320 wide. */
const MAX_FONT_SCALE = 1.5;

interface RowContentProps {
  title: string;
  icon?: IconName;
  caption?: string;
  value?: string;
  isDestructive?: boolean;
}

function RowContent({ title, icon, caption, value, isDestructive }: RowContentProps): ReactNode {
  return (
    <>
      {icon && <IconSquare name={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <Stack isFlexible>
        <View style={styles.titleLine}>
          <AppText
            size={17}
            color={isDestructive ? 'danger' : 'text'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          {value !== undefined && (
            <AppText color="mutedText" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.value}>
              {value}
            </AppText>
          )}
        </View>
        {caption !== undefined && (
          <AppText variant="caption" color="mutedText" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {caption}
          </AppText>
        )}
      </Stack>
    </>
  );
}

export function InfoRow(props: RowContentProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <RowContent {...props} />
    </View>
  );
}

interface ActionRowProps extends RowContentProps {
  onPress: () => void;
  isBusy?: boolean;
  trailingIcon?: IconName;
}

export function ActionRow({
  onPress,
  isBusy,
  trailingIcon = 'chevron-forward',
  ...content
}: ActionRowProps): ReactNode {
  const { colors } = useTheme();
  const label = content.value ? `${content.title}, ${content.value}` : content.title;
  return (
    <Touchable
      label={label}
      accessibilityHint={content.caption}
      disabled={isBusy}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
      {isBusy ? (
        <ActivityIndicator color={colors.accent} />
      ) : (
        <Icon name={trailingIcon} color="mutedText" size={18} />
      )}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isBusy?: boolean;
}

export function SwitchRow({ isOn, onChange, isBusy, ...content }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      label={content.title}
      accessibilityHint={content.caption}
      aria-checked={isOn}
      disabled={isBusy}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...content} />
      {isBusy ? <ActivityIndicator color={colors.accent} /> : <SwitchIndicator isOn={isOn} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 58, paddingVertical: 9 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  title: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});
