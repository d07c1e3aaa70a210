import type { ReactNode } from 'react';

import { DataSection } from '@/components/settings/DataSection';
import { PracticeSection } from '@/components/settings/PracticeSection';
import { PrivacySection } from '@/components/settings/PrivacySection';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/Card';
import { PageTitle } from '@/components/ui/Headings';
import { ActionRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/hooks/useAppStores';
import { useText } from '@/hooks/useText';
import type { TabScreenProps } from '@/navigation/routes';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactNode {
  const { t } = useText();
  const { system } = useServices();
  return (
    <Screen isTab>
      <PageTitle title={t('tabs.Settings')} />
      <ProfileCard />
      <PracticeSection />
      <DataSection />
      <PrivacySection />
      <ListCard>
        <SignOutRow />
        <ActionRow
          icon="trash-outline"
          title={t('deleteAccount.title')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      <AppText variant="caption" color="mutedText" isCentered>
        {t('settings.version', { version: system.getAppVersion() })}
      </AppText>
    </Screen>
  );
}
