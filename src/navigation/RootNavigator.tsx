import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { DEFAULT_THEME_KEY } from '@/constants/theme';
import { AccountContext } from '@/hooks/useAccount';
import { useAppStores, useDeviceSetting } from '@/hooks/useAppStores';

import { MainNavigator } from './MainNavigator';
import { NavigationShell } from './NavigationShell';
import { ProfileSetupNavigator } from './ProfileSetupNavigator';
import { SignInFlow } from './SignInFlow';
import { useIncomingLinks } from './useIncomingLinks';

export function RootNavigator(): ReactNode {
  const account = useStore(useAppStores().auth, (state) => state.account);
  const userId = useDeviceSetting('userId');
  useIncomingLinks();

  if (account) {
    return (
      <AccountContext value={account}>
        <MainNavigator />
      </AccountContext>
    );
  }
  return (
    <ThemeProvider themeKey={DEFAULT_THEME_KEY}>
      <NavigationShell key={userId}>
        {userId ? <ProfileSetupNavigator userId={userId} /> : <SignInFlow />}
      </NavigationShell>
    </ThemeProvider>
  );
}
