import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { AccountLoadingScreen } from '@/screens/onboarding/AccountLoadingScreen';
import { DeityChoiceScreen } from '@/screens/onboarding/DeityChoiceScreen';
import { FirstCustomDeityScreen } from '@/screens/onboarding/FirstCustomDeityScreen';
import { NameScreen } from '@/screens/onboarding/NameScreen';

import type { ProfileSetupRoutes } from './routes';

const Stack = createNativeStackNavigator<ProfileSetupRoutes>();

export function ProfileSetupNavigator({ userId }: { userId: string }): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen
        name="AccountLoading"
        component={AccountLoadingScreen}
        initialParams={{ userId }}
      />
      <Stack.Screen name="Name" component={NameScreen} />
      <Stack.Screen name="DeityChoice" component={DeityChoiceScreen} />
      <Stack.Screen name="FirstCustomDeity" component={FirstCustomDeityScreen} />
    </Stack.Navigator>
  );
}
