import { APP_SCHEME } from '@core';

import { DEV_HOST, LINK_BASE_URL, LOOPBACK_HOST, PORTS, PREVIEW_URL } from './addresses';
import { tokenlessPushSender } from '../functions/src/groups/tokenlessPushSender';
import { createSmtpMailSender } from '../functions/src/mail/mailSender';
import type { ServerDependencies } from '../functions/src/platform/context';

// Without this, the Admin SDK probes for a cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

export const devServerDependencies: ServerDependencies = {
  mailSender: createSmtpMailSender(() => ({
    url: `smtp://${LOOPBACK_HOST}:${PORTS.smtp}?ignoreTLS=true`,
    from: 'Sumiran <hello@example.com>',
  })),
  pushSender: tokenlessPushSender,
  clock: { getNow: Date.now },
  getLinkSettings: () => ({
    baseUrl: LINK_BASE_URL,
    appUrlPrefix: DEV_HOST === LOOPBACK_HOST ? `${PREVIEW_URL}/` : `${APP_SCHEME}://`,
    supportEmail: 'hello@example.com',
    playStoreUrl: 'https://example.com/play-store',
    appStoreUrl: 'https://example.com/app-store',
    androidCertificateFingerprint: '00:11:22',
    appleTeamId: 'DEVTEAM',
  }),
};
