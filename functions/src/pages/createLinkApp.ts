import { LINK_PATHS } from '@core';
import express, { type Express, type NextFunction, type Request, type Response } from 'express';
import * as logger from 'firebase-functions/logger';

import { createAppLinkRoutes } from './appLinkRoutes';
import { createDeletionRoutes } from './deletionRoutes';
import { renderLinkButton, renderPage, renderParagraph, renderText } from './layout';
import { renderPrivacyPage } from './privacyPage';
import type { ServerContext } from '../platform/context';
import { ReasonError } from '../platform/errors';

/** Addresses contain tokens and invite codes, which must not reach a cache, referrer or index. */
const RESPONSE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

function sendErrorPage(response: Response, error: unknown, baseUrl: string): void {
  const reason = error instanceof ReasonError ? error.reason : null;
  if (reason === 'link-expired') {
    const button = renderLinkButton(
      `${baseUrl}/${LINK_PATHS.deleteAccount}`,
      renderText('sendAgain'),
    );
    response.status(410).send(renderPage('expiredTitle', renderParagraph('expiredBody') + button));
  } else if (reason === 'rate-limited') {
    response.status(429).send(renderPage('rateLimitedTitle', renderParagraph('rateLimitedBody')));
  } else {
    logger.error('serveLinks request failed', error);
    response.status(500).send(renderPage('errorTitle', renderParagraph('errorBody')));
  }
}

/** Cloud Functions parses the request body before it calls the returned app. */
export function createLinkApp(context: ServerContext): Express {
  const settings = context.getLinkSettings();
  const app = express().enable('trust proxy').disable('x-powered-by');
  app.use((_request, response, next) => {
    response.set(RESPONSE_HEADERS);
    next();
  });
  app.use(createAppLinkRoutes(context), createDeletionRoutes(context));
  app.get(`/${LINK_PATHS.privacy}`, (_request, response) => {
    response.send(renderPrivacyPage(settings));
  });
  app.use((_request, response) => {
    response.status(404).send(renderPage('notFoundTitle', renderParagraph('notFoundBody')));
  });
  app.use((error: unknown, _request: Request, response: Response, _next: NextFunction) => {
    sendErrorPage(response, error, settings.baseUrl);
  });
  return app;
}
