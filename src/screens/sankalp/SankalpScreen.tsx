import type { ReactNode } from 'react';

import { formatSankalpTarget } from '@/components/sankalp/formatSankalp';
import { SankalpHero } from '@/components/sankalp/SankalpHero';
import { SankalpPlan } from '@/components/sankalp/SankalpPlan';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenHeader, SectionTitle } from '@/components/ui/Headings';
import { InfoRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useView } from '@/hooks/useAccount';
import { useEnvironment } from '@/hooks/useAppStores';
import { useText } from '@/hooks/useText';
import type { MainScreenProps } from '@/navigation/routes';
import { getSankalpProgress } from '@/services/account/sankalpProgress';

export function SankalpScreen({ navigation }: MainScreenProps<'Sankalp'>): ReactNode {
  const { t, formatDate } = useText();
  const view = useView();
  const progress = getSankalpProgress(view, useEnvironment('today'));
  const isActive = progress !== null && progress.status !== 'completed';
  const completedRows = [...view.sankalps]
    .sort((a, b) => b.sequenceNumber - a.sequenceNumber)
    .flatMap((sankalp) =>
      sankalp.completedDate ? (
        <InfoRow
          key={sankalp.id}
          icon="checkmark-circle"
          title={formatSankalpTarget(sankalp, t)}
          caption={t('sankalp.completedOn', {
            date: formatDate(sankalp.completedDate, 'dayMonthYear'),
          })}
        />
      ) : (
        []
      ),
    );

  return (
    <Screen
      header={<ScreenHeader title={t('sankalp.title')} />}
      footer={
        !isActive && (
          <Button
            label={t(progress ? 'sankalp.takeAnother' : 'sankalp.take')}
            onPress={() => navigation.navigate('NewSankalp')}
          />
        )
      }
    >
      {progress ? (
        <SankalpHero progress={progress} />
      ) : (
        <EmptyState title={t('sankalp.emptyTitle')} body={t('sankalp.emptyBody')} />
      )}
      {isActive && <SankalpPlan key={progress.sankalp.id} progress={progress} />}
      {completedRows.length > 0 && (
        <>
          <SectionTitle title={t('sankalp.completedList')} />
          <ListCard>{completedRows}</ListCard>
        </>
      )}
    </Screen>
  );
}
