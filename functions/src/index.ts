import { APP_SCHEME, requireHttpsOrigin, requireSetting } from '@core';
import { defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './createFunctions';
import { tokenlessPushSender } from './groups/tokenlessPushSender';
import { createSmtpMailSender } from './mail/mailSender';

const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM');
const linkBaseUrl = defineString('LINK_BASE_URL');
const supportEmail = defineString('SUPPORT_EMAIL');
const playStoreUrl = defineString('PLAY_STORE_URL', { default: '' });
const appStoreUrl = defineString('APP_STORE_URL', { default: '' });
const androidCertificateFingerprint = defineString('ANDROID_CERT_SHA256', { default: '' });
const appleTeamId = defineString('APPLE_TEAM_ID', { default: '' });

function readRequiredParameter(parameter: { name: string; value(): string }): string {
  return requireSetting(parameter.name, parameter.value());
}

// Cloud Functions deploys each property of the CommonJS exports object under its own name.
module.exports = createFunctions(
  {
    mailSender: createSmtpMailSender(() => ({
      url: readRequiredParameter(smtpUrl),
      from: readRequiredParameter(mailFrom),
    })),
    pushSender: tokenlessPushSender,
    clock: { getNow: Date.now },
    getLinkSettings: () => ({
      baseUrl: requireHttpsOrigin(linkBaseUrl.name, linkBaseUrl.value()),
      appUrlPrefix: `${APP_SCHEME}://`,
      supportEmail: readRequiredParameter(supportEmail),
      playStoreUrl: playStoreUrl.value(),
      appStoreUrl: appStoreUrl.value(),
      androidCertificateFingerprint: androidCertificateFingerprint.value(),
      appleTeamId: appleTeamId.value(),
    }),
  },
  { secrets: [smtpUrl] },
);
