import { LINK_PATHS, type Language } from '@core';
import escapeHtml from 'escape-html';

import { SERVER_TEXT } from '../i18n';
import { createLinkToken, type LinkPurpose } from './linkTokens';
import type { ServerContext } from '../platform/context';
import { consumeRateLimit } from '../platform/rateLimits';

interface LinkMailRequest {
  purpose: LinkPurpose;
  email: string;
  language: Language;
  ipAddress: string;
}

function renderMailHtml(language: Language, purpose: LinkPurpose, link: string): string {
  const { appName, mail } = SERVER_TEXT[language];
  const { introduction, action, footer } = mail[purpose];
  return `<div lang="${language}" style="background:#FFFCF7;padding:32px 20px;font:16px/1.6 sans-serif;color:#261C17">
<div style="max-width:440px;margin:auto">
<p style="margin:0;font:32px/1.5 Georgia,serif;color:#AD4708">${appName}</p>
<p>${introduction}</p>
<p><a href="${escapeHtml(link)}" style="display:inline-block;padding:14px 32px;border-radius:28px;background:#AD4708;color:#FFFFFF;font-weight:600;text-decoration:none">${action}</a></p>
<p style="font-size:14px;color:#6B5B4E;word-break:break-all">${escapeHtml(link)}</p>
<p style="font-size:14px;color:#6B5B4E">${mail.lifetime} ${footer}</p>
</div></div>`;
}

/** Mails a one-time link for `purpose`, within the per-address and per-IP-address limits. */
export async function sendLinkMail(
  context: ServerContext,
  { purpose, email, language, ipAddress }: LinkMailRequest,
): Promise<void> {
  await consumeRateLimit(context, 'mailsPerIpAddress', ipAddress);
  await consumeRateLimit(context, 'mailsPerAddress', email);
  const token = await createLinkToken(context, purpose, email);
  const link = `${context.getLinkSettings().baseUrl}/${LINK_PATHS[purpose]}/${token}`;
  const { mail } = SERVER_TEXT[language];
  const { subject, introduction, footer } = mail[purpose];
  await context.mailSender.sendMail({
    to: email,
    subject,
    text: `${introduction}\n\n${link}\n\n${mail.lifetime} ${footer}\n`,
    html: renderMailHtml(language, purpose, link),
  });
}
