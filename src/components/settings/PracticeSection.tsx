import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { GoalSheet } from '@/components/goal/GoalSheet';
import { BottomSheet, SheetBody } from '@/components/ui/BottomSheet';
import { ListCard } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/Headings';
import { ActionRow } from '@/components/ui/ListRow';
import { useAccountData, useGoal } from '@/hooks/useAccount';
import { useDeviceSetting } from '@/hooks/useAppStores';
import { useDeity } from '@/hooks/useDeity';
import { useSheet } from '@/hooks/useSheet';
import { useText } from '@/hooks/useText';
import { formatGoal } from '@/i18n/formatters';

import { LanguageOptions } from './LanguageOptions';

export function PracticeSection(): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const deity = useDeity();
  const goal = useGoal();
  const language = useDeviceSetting('language');
  const enabledCount = useAccountData(
    ({ state }) => state.reminders.filter(({ enabled }) => enabled).length,
  );
  const goalSheet = useSheet();
  const languageSheet = useSheet();
  return (
    <>
      <SectionTitle title={t('settings.practice')} />
      <ListCard>
        <ActionRow
          icon="flower-outline"
          title={t('deity.title')}
          value={deity.name}
          onPress={() => navigation.navigate('Deity')}
        />
        <ActionRow
          icon="flag-outline"
          title={t('goal.title')}
          value={formatGoal(goal, t)}
          onPress={goalSheet.openSheet}
        />
        <ActionRow
          icon="alarm-outline"
          title={t('reminders.title')}
          value={
            enabledCount > 0 ? t('reminders.enabledCount', { enabledCount }) : t('reminders.off')
          }
          onPress={() => navigation.navigate('Reminders')}
        />
        <ActionRow
          icon="language-outline"
          title={t('settings.language')}
          value={t(`languages.${language}.name`)}
          onPress={languageSheet.openSheet}
        />
      </ListCard>
      <GoalSheet sheet={goalSheet} />
      <BottomSheet sheet={languageSheet} title={t('settings.language')}>
        <SheetBody>
          <LanguageOptions onSelected={languageSheet.closeSheet} />
        </SheetBody>
      </BottomSheet>
    </>
  );
}
