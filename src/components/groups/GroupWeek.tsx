import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row, Stack } from '@/components/ui/Stack';
import { useText } from '@/hooks/useText';
import type { GroupFigures } from '@/services/groups/groupFigures';

/** `days` ends with today. The newest day is listed first. */
export function GroupWeek({ days }: Pick<GroupFigures, 'days'>): ReactNode {
  const { t, formatDate, formatNumber } = useText();
  const maxTotal = Math.max(1, ...days.map(({ total }) => total));
  return (
    <Card>
      {[...days].reverse().map(({ date, total }, index) => (
        <Stack key={date} accessible gap={2}>
          <Row gap={4} isSpread isWrapping>
            <AppText color="mutedText">
              {index === 0 ? t('common.today') : formatDate(date, 'weekday')}
            </AppText>
            <AppText variant="number" size={16}>
              {formatNumber(total)}
            </AppText>
          </Row>
          <ProgressBar percent={(100 * total) / maxTotal} />
        </Stack>
      ))}
    </Card>
  );
}
