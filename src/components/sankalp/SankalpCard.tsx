import { convertFromNames } from '@core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, IconSquare } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row, Stack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { useText } from '@/hooks/useText';
import type { SankalpProgress } from '@/services/account/sankalpProgress';

import { formatSankalpTarget } from './formatSankalp';

const TITLE_KEYS = {
  active: 'sankalp.title',
  overdue: 'sankalp.overdueTitle',
  completed: 'sankalp.completed',
} as const;

export function SankalpCard({
  progress: { sankalp, status, count },
}: {
  progress: SankalpProgress;
}): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const title = t(TITLE_KEYS[status]);
  const summary = t('sankalp.progress', {
    achieved: convertFromNames(count, sankalp.unit),
    target: formatSankalpTarget(sankalp, t),
  });
  return (
    <Touchable label={`${title}, ${summary}`} onPress={() => navigation.navigate('Sankalp')}>
      <Card>
        <Row>
          <IconSquare name={status === 'completed' ? 'checkmark-circle' : 'leaf-outline'} />
          <Stack isFlexible>
            <AppText variant="strong">{title}</AppText>
            <AppText variant="caption" color="mutedText">
              {summary}
            </AppText>
          </Stack>
          <Icon name="chevron-forward" color="mutedText" size={18} />
        </Row>
        <ProgressBar percent={(100 * count) / sankalp.targetCount} />
      </Card>
    </Touchable>
  );
}
