import { convertFromNames } from '@core';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { HeroCard } from '@/components/ui/Card';
import { HeroFigure } from '@/components/ui/HeroFigure';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Stack } from '@/components/ui/Stack';
import { useText } from '@/hooks/useText';
import type { SankalpProgress } from '@/services/account/sankalpProgress';

import { formatSankalpTarget } from './formatSankalp';

export function SankalpHero({
  progress: { sankalp, status, count },
}: {
  progress: SankalpProgress;
}): ReactNode {
  const { t, formatNumber } = useText();
  const fraction = count / sankalp.targetCount;
  return (
    <HeroCard>
      <Stack gap={8}>
        <ProgressRing label={t('sankalp.title')} fraction={fraction}>
          <HeroFigure
            heading={t(`units.${sankalp.unit}`)}
            figure={formatNumber(convertFromNames(count, sankalp.unit))}
            caption={`${Math.floor(100 * fraction)}%`}
          />
        </ProgressRing>
        <AppText variant="heading" color="onGradient" isCentered>
          {status === 'completed'
            ? t('sankalp.completed')
            : t('sankalp.target', { target: formatSankalpTarget(sankalp, t) })}
        </AppText>
      </Stack>
    </HeroCard>
  );
}
