import { emailSchema, LANGUAGES, languageSchema, LINK_PATHS } from '@core';
import escapeHtml from 'escape-html';
import { Router } from 'express';
import { z } from 'zod';

import { renderPage, renderParagraph, renderText } from './layout';
import { deleteAccount } from '../deletion/deleteAccount';
import { getLinkTokenPath, requireTokenEmail } from '../mail/linkTokens';
import { sendLinkMail } from '../mail/sendLinkMail';
import { findAuthUser } from '../platform/authUsers';
import type { ServerContext } from '../platform/context';
import { getIpAddress } from '../platform/ipAddress';

const formSchema = z.object({ email: z.string() }).catch({ email: '' });

function renderRequestPage(invalidEmail?: string): string {
  const errorHtml = `<p class="error" role="alert">${renderText('emailInvalid')}</p>`;
  return renderPage(
    'deletionTitle',
    `${renderParagraph('deletionBody')}
<form method="post">
<label>${renderText('emailLabel')}<input name="email" type="email" autocomplete="email" required value="${escapeHtml(invalidEmail ?? '')}"></label>
${invalidEmail === undefined ? '' : errorHtml}
<button class="button">${renderText('sendLink')}</button>
</form>`,
  );
}

function renderConfirmationPage(email: string): string {
  return renderPage(
    'confirmTitle',
    `<strong>${escapeHtml(email)}</strong>${renderParagraph('confirmBody')}
<form method="post"><button class="button danger">${renderText('confirmAction')}</button></form>`,
  );
}

async function readTokenEmail({ firestore, clock }: ServerContext, token: string): Promise<string> {
  const snapshot = await firestore.doc(getLinkTokenPath(token)).get();
  return requireTokenEmail(snapshot, 'deleteAccount', clock.getNow());
}

/** Account deletion without the app. No response reveals whether an address has an account. */
export function createDeletionRoutes(context: ServerContext): Router {
  const router = Router();

  router
    .route(`/${LINK_PATHS.deleteAccount}`)
    .get((_request, response) => {
      response.send(renderRequestPage());
    })
    .post(async (request, response) => {
      const form = formSchema.parse(request.body);
      const email = emailSchema.safeParse(form.email).data;
      if (!email) {
        response.status(400).send(renderRequestPage(form.email));
        return;
      }
      await sendLinkMail(context, {
        purpose: 'deleteAccount',
        email,
        language: languageSchema.catch('en').parse(request.acceptsLanguages(...LANGUAGES)),
        ipAddress: getIpAddress(request),
      });
      response.send(renderPage('sentTitle', renderParagraph('sentBody')));
    });

  router
    .route(`/${LINK_PATHS.deleteAccount}/:token`)
    .get(async ({ params }, response) => {
      response.send(renderConfirmationPage(await readTokenEmail(context, params.token)));
    })
    .post(async ({ params }, response) => {
      const email = await readTokenEmail(context, params.token);
      const authUser = await findAuthUser(context, { email });
      if (authUser) {
        await deleteAccount(context, authUser.uid);
      }
      // The token is consumed last, so that the same link can repeat a deletion that failed.
      await context.firestore.doc(getLinkTokenPath(params.token)).delete();
      response.send(renderPage('deletedTitle', renderParagraph('deletedBody')));
    });

  return router;
}
