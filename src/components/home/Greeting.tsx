import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ChantTitle } from '@/components/chant/ChantTitle';
import { Emblem } from '@/components/deity/Emblem';
import { AppText } from '@/components/ui/AppText';
import { Row, Stack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { useView } from '@/hooks/useAccount';
import { useEnvironment } from '@/hooks/useAppStores';
import { useDeity } from '@/hooks/useDeity';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useText } from '@/hooks/useText';

export function Greeting(): ReactNode {
  const { t, formatDate } = useText();
  const navigation = useNavigation();
  const deity = useDeity();
  const { profile } = useView();
  const today = useEnvironment('today');
  const isCompact = useIsCompact();
  return (
    <Row>
      <Stack isFlexible>
        <ChantTitle
          role="heading"
          text={deity.greeting}
          size={isCompact ? 28 : 34}
          color="accent"
        />
        <AppText
          color="mutedText"
          maxFontSizeMultiplier={1.3}
        >{`${profile.displayName} · ${formatDate(today, 'weekdayDayMonth')}`}</AppText>
      </Stack>
      <Touchable label={t('deity.change')} onPress={() => navigation.navigate('Deity')}>
        <Emblem deity={deity} size={isCompact ? 52 : 60} />
      </Touchable>
    </Row>
  );
}
