import { parseInviteLink, parseSignInToken } from '@core';
import { useEffect } from 'react';

import { useAppStores } from '@/hooks/useAppStores';

/**
 * Stores the token or invite code of an opened link until a screen can use it. It subscribes on
 * each mount, because a link can start a new Android activity within a running process.
 */
export function useIncomingLinks(): void {
  const { auth, device, services } = useAppStores();
  useEffect(
    () =>
      services.system.subscribeToLinks((url) => {
        const signInToken = parseSignInToken(url);
        const pendingInviteCode = parseInviteLink(url);
        if (signInToken) {
          auth.setState({ signInToken });
        } else if (pendingInviteCode) {
          device.setState({ pendingInviteCode });
        }
      }),
    [auth, device, services],
  );
}
