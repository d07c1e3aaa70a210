import {
  APP_ID,
  APP_LINK_PATHS,
  formatInviteCode,
  LINK_PATHS,
  LINK_TOKEN_PATTERN,
  parseInviteCode,
} from '@core';
import { Router } from 'express';

import { renderLinkButton, renderPage, renderParagraph, renderText } from './layout';
import type { LinkSettings, ServerContext } from '../platform/context';

function renderOpenAppButton({ appUrlPrefix }: LinkSettings, path: string): string {
  return renderLinkButton(appUrlPrefix + path, renderText('openApp'));
}

function renderStoreButtons({ playStoreUrl, appStoreUrl }: LinkSettings): string {
  return [
    playStoreUrl && renderLinkButton(playStoreUrl, 'Google Play', 'secondary'),
    appStoreUrl && renderLinkButton(appStoreUrl, 'App Store', 'secondary'),
  ].join('');
}

/** The pages and association files that lead to the app. None reads or consumes a token or code. */
export function createAppLinkRoutes(context: ServerContext): Router {
  const settings = context.getLinkSettings();
  const router = Router();

  router.get(`/${LINK_PATHS.signIn}/:token`, ({ params }, response, next) => {
    if (!LINK_TOKEN_PATTERN.test(params.token)) {
      return next();
    }
    const openAppButton = renderOpenAppButton(settings, `${LINK_PATHS.signIn}/${params.token}`);
    response.send(renderPage('signInTitle', openAppButton + renderParagraph('signInHelp')));
  });

  router.get(`/${LINK_PATHS.invite}/:code`, ({ params }, response, next) => {
    const inviteCode = parseInviteCode(params.code);
    if (!inviteCode) {
      return next();
    }
    const bodyHtml = [
      `<p class="code">${formatInviteCode(inviteCode)}</p>`,
      renderOpenAppButton(settings, `${LINK_PATHS.invite}/${inviteCode}`),
      renderParagraph('inviteHelp'),
      renderStoreButtons(settings),
    ].join('');
    response.send(renderPage('inviteTitle', bodyHtml));
  });

  router.get('/.well-known/assetlinks.json', (_request, response) => {
    response.json([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: [settings.androidCertificateFingerprint],
        },
      },
    ]);
  });

  router.get('/.well-known/apple-app-site-association', (_request, response) => {
    const components = APP_LINK_PATHS.map((path) => ({
      '/': `/${path}/*`,
    }));
    const appIDs = [`${settings.appleTeamId}.${APP_ID}`];
    response.json({ applinks: { details: [{ appIDs, components }] } });
  });

  return router;
}
