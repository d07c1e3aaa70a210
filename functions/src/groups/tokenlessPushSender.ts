import type { PushSender } from '@core';

/** Without a push vendor no user has a push token, so every nudge is shown in the app instead. */
export const tokenlessPushSender: PushSender = {
  send: () => Promise.resolve('no-token'),
};
