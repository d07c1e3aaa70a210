import type { PushSender } from '@core';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { MailSender } from '../mail/mailSender';

export interface LinkSettings {
  /** The https address of `serveLinks`, without a trailing slash. */
  baseUrl: string;
  /** The prefix of the "Open the app" links, with a trailing slash. */
  appUrlPrefix: string;
  supportEmail: string;
  /** The remaining settings are empty until the app is published on that platform. */
  playStoreUrl: string;
  appStoreUrl: string;
  androidCertificateFingerprint: string;
  appleTeamId: string;
}

/** What an entry point supplies. */
export interface ServerDependencies {
  mailSender: MailSender;
  pushSender: PushSender;
  clock: { getNow(): number };
  /** Deployment parameters have no value until a request runs. */
  getLinkSettings(): LinkSettings;
}

export interface ServerContext extends ServerDependencies {
  auth: Auth;
  firestore: Firestore;
}
