import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppStores, useDeviceSetting } from '@/hooks/useAppStores';

/** Opens Join for an invite link and the Counter for a tapped reminder. */
export function useExternalNavigation(): void {
  const navigation = useNavigation();
  const { device, services } = useAppStores();
  const inviteCode = useDeviceSetting('pendingInviteCode');

  useEffect(() => {
    if (inviteCode) {
      navigation.dispatch(StackActions.push('JoinGroup', { inviteCode }));
      device.setState({ pendingInviteCode: null });
    }
  }, [device, inviteCode, navigation]);

  useEffect(
    () =>
      services.notifications.subscribeToOpen(() =>
        navigation.navigate('Counter', undefined, { pop: true }),
      ),
    [navigation, services],
  );
}
