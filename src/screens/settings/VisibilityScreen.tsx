import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ScreenHeader } from '@/components/ui/Headings';
import { IconSquare } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { Row, Stack } from '@/components/ui/Stack';
import { useText } from '@/hooks/useText';

const AUDIENCES = [
  { name: 'self', icon: 'lock-closed-outline' },
  { name: 'group', icon: 'people-outline' },
  { name: 'public', icon: 'podium-outline' },
  { name: 'ads', icon: 'eye-off-outline' },
] as const;

export function VisibilityScreen(): ReactNode {
  const { t } = useText();
  return (
    <Screen header={<ScreenHeader title={t('visibility.title')} />}>
      {AUDIENCES.map(({ name, icon }) => (
        <Card key={name}>
          <Row>
            <IconSquare name={icon} />
            <Stack isFlexible>
              <AppText role="heading" variant="label">
                {t(`visibility.${name}Title`)}
              </AppText>
            </Stack>
          </Row>
          <AppText color="mutedText">{t(`visibility.${name}Body`)}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
