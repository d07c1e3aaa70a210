import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { useDeity } from '@/hooks/useDeity';
import { AddJapScreen } from '@/screens/chant/AddJapScreen';
import { AltarScreen } from '@/screens/chant/AltarScreen';
import { CounterScreen } from '@/screens/chant/CounterScreen';
import { CustomDeityScreen } from '@/screens/deity/CustomDeityScreen';
import { DeityScreen } from '@/screens/deity/DeityScreen';
import { CreateGroupScreen } from '@/screens/groups/CreateGroupScreen';
import { GroupDetailScreen } from '@/screens/groups/GroupDetailScreen';
import { GroupSettingsScreen } from '@/screens/groups/GroupSettingsScreen';
import { InviteScreen } from '@/screens/groups/InviteScreen';
import { JoinGroupScreen } from '@/screens/groups/JoinGroupScreen';
import { RemindersScreen } from '@/screens/reminders/RemindersScreen';
import { NewSankalpScreen } from '@/screens/sankalp/NewSankalpScreen';
import { SankalpScreen } from '@/screens/sankalp/SankalpScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { VisibilityScreen } from '@/screens/settings/VisibilityScreen';
import { LeaderboardScreen } from '@/screens/stats/LeaderboardScreen';

import { NavigationShell } from './NavigationShell';
import type { MainRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<MainRoutes>();

/** A thumb that drifts while the eyes are closed must not swipe the screen away. */
const CHANT_OPTIONS = { gestureEnabled: false, animation: 'fade' } as const;

export function MainNavigator(): ReactNode {
  const { themeKey } = useDeity();
  return (
    <ThemeProvider themeKey={themeKey}>
      <NavigationShell>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Counter" component={CounterScreen} options={CHANT_OPTIONS} />
          <Stack.Screen name="Altar" component={AltarScreen} options={CHANT_OPTIONS} />
          <Stack.Screen name="AddJap" component={AddJapScreen} />
          <Stack.Screen name="Sankalp" component={SankalpScreen} />
          <Stack.Screen name="NewSankalp" component={NewSankalpScreen} />
          <Stack.Screen name="CreateGroup" component={CreateGroupScreen} />
          <Stack.Screen name="JoinGroup" component={JoinGroupScreen} />
          <Stack.Screen name="GroupDetail" component={GroupDetailScreen} />
          <Stack.Screen name="GroupSettings" component={GroupSettingsScreen} />
          <Stack.Screen name="Invite" component={InviteScreen} />
          <Stack.Screen name="Leaderboard" component={LeaderboardScreen} />
          <Stack.Screen name="Deity" component={DeityScreen} />
          <Stack.Screen name="CustomDeity" component={CustomDeityScreen} />
          <Stack.Screen name="Reminders" component={RemindersScreen} />
          <Stack.Screen name="Visibility" component={VisibilityScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        </Stack.Navigator>
      </NavigationShell>
    </ThemeProvider>
  );
}
