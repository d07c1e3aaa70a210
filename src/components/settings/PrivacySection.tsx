import { LINK_PATHS } from '@core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LeaderboardSwitch } from '@/components/leaderboard/LeaderboardSwitch';
import { ListCard } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/Headings';
import { ActionRow } from '@/components/ui/ListRow';
import { useDeviceSetting, useServices } from '@/hooks/useAppStores';
import { useText } from '@/hooks/useText';

export function PrivacySection(): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const { linkBaseUrl, system } = useServices();
  const language = useDeviceSetting('language');

  function openPage(path: string): void {
    void system.openUrl(`${linkBaseUrl}/${path}#${language}`);
  }

  return (
    <>
      <SectionTitle title={t('settings.privacy')} />
      <ListCard>
        <LeaderboardSwitch />
        <ActionRow
          icon="podium-outline"
          title={t('leaderboard.title')}
          onPress={() => navigation.navigate('Leaderboard')}
        />
        <ActionRow
          icon="lock-closed-outline"
          title={t('visibility.title')}
          onPress={() => navigation.navigate('Visibility')}
        />
        <ActionRow
          icon="document-text-outline"
          title={t('settings.privacyPolicy')}
          trailingIcon="open-outline"
          onPress={() => openPage(LINK_PATHS.privacy)}
        />
        <ActionRow
          icon="globe-outline"
          title={t('settings.deletionPage')}
          trailingIcon="open-outline"
          onPress={() => openPage(LINK_PATHS.deleteAccount)}
        />
      </ListCard>
    </>
  );
}
