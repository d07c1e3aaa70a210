import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StorageFailureNotice } from '@/components/app/StorageFailureNotice';
import { Greeting } from '@/components/home/Greeting';
import { NudgeCard } from '@/components/home/NudgeCard';
import { ReminderOffer } from '@/components/home/ReminderOffer';
import { TodayCard } from '@/components/home/TodayCard';
import { TotalsRow } from '@/components/home/TotalsRow';
import { WeekStrip } from '@/components/home/WeekStrip';
import { SankalpCard } from '@/components/sankalp/SankalpCard';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { ActionRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stack';
import { useView } from '@/hooks/useAccount';
import { useEnvironment } from '@/hooks/useAppStores';
import { useText } from '@/hooks/useText';
import type { TabScreenProps } from '@/navigation/routes';
import { getSankalpProgress } from '@/services/account/sankalpProgress';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactNode {
  const { t } = useText();
  const today = useEnvironment('today');
  const sankalpProgress = getSankalpProgress(useView(), today);
  return (
    <Screen
      isTab
      footer={
        <Row>
          <Button
            label={t('home.chant')}
            onPress={() => navigation.navigate('Counter')}
            style={styles.chant}
          />
          <Button
            label={t('home.altar')}
            icon="flower-outline"
            variant="secondary"
            onPress={() => navigation.navigate('Altar')}
            style={styles.altar}
          />
        </Row>
      }
    >
      <Greeting />
      <StorageFailureNotice />
      <NudgeCard />
      <TodayCard />
      <TotalsRow />
      <ReminderOffer />
      <WeekStrip />
      {sankalpProgress && <SankalpCard progress={sankalpProgress} />}
      <ListCard>
        <ActionRow
          icon="add"
          title={t('addJap.title')}
          caption={t('addJap.hint')}
          onPress={() => navigation.navigate('AddJap', { date: today })}
        />
        {!sankalpProgress && (
          <ActionRow
            icon="leaf-outline"
            title={t('sankalp.take')}
            caption={t('sankalp.hint')}
            onPress={() => navigation.navigate('Sankalp')}
          />
        )}
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  chant: { flexGrow: 3 },
  altar: { flexGrow: 1 },
});
