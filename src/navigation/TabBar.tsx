import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { COLUMN_STYLE } from '@/constants/theme';
import { useServices } from '@/hooks/useAppStores';
import { useText } from '@/hooks/useText';

const TABS = [
  { name: 'Home', icon: 'home' },
  { name: 'Groups', icon: 'people' },
  { name: 'Stats', icon: 'stats-chart' },
  { name: 'Settings', icon: 'settings' },
] as const;

/** Unlike the library's fixed-height bar, this one grows with Devanagari and large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useText();
  const { haptics } = useServices();
  return (
    <Row role="tablist" gap={0} style={[COLUMN_STYLE, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'accent' : 'mutedText';
        return (
          <Touchable
            key={name}
            role="tab"
            label={t(`tabs.${name}`)}
            aria-selected={isSelected}
            onPress={() => {
              haptics.playSelection();
              navigation.navigate(name);
            }}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size={24} />
            <AppText
              variant={isSelected ? 'strong' : 'body'}
              size={14}
              color={color}
              maxFontSizeMultiplier={1.3}
            >
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', paddingVertical: 5 },
});
