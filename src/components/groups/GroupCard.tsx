import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeroCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row, Stack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { useTodayTally } from '@/hooks/useAccount';
import { useText } from '@/hooks/useText';
import type { GroupSummary } from '@/services/groups/groupModels';

export function GroupCard({ group }: { group: GroupSummary }): ReactNode {
  const { t, formatNumber } = useText();
  const navigation = useNavigation();
  const ownTally = useTodayTally();
  const total = formatNumber(
    ownTally.count + (group.date === ownTally.date ? group.othersCount : 0),
  );
  return (
    <Touchable
      label={`${group.name}, ${t('groups.together')}: ${total}`}
      onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
    >
      <HeroCard style={styles.card}>
        <Row>
          <Stack isFlexible>
            <AppText variant="heading" color="onGradient" maxFontSizeMultiplier={1.5}>
              {group.name}
            </AppText>
            <AppText variant="caption" color="onGradient">
              {t('amounts.members', { count: group.memberCount })}
            </AppText>
          </Stack>
          <Icon name="chevron-forward" color="onGradient" size={18} />
        </Row>
        <Row gap={4} isSpread isWrapping>
          <AppText color="onGradient">{t('groups.together')}</AppText>
          <AppText variant="number" size={36} color="paleGold">
            {total}
          </AppText>
        </Row>
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingHorizontal: 20 },
});
