import { LANGUAGES, LINK_PATHS, type Language } from '@core';
import escapeHtml from 'escape-html';

import { SERVER_TEXT } from '../i18n';
import { renderDocument, renderLinkButton } from './layout';
import type { LinkSettings } from '../platform/context';

function renderPolicy(language: Language, { baseUrl, supportEmail }: LinkSettings): string {
  const { privacy, pages } = SERVER_TEXT[language];
  return `<article id="${language}" lang="${language}">
<h1>${privacy.title}</h1>
${privacy.sections.map(({ heading, body }) => `<h2>${heading}</h2><p>${body}</p>`).join('')}
<h2>${privacy.contact}</h2>
<p><a href="mailto:${escapeHtml(supportEmail)}">${escapeHtml(supportEmail)}</a></p>
${renderLinkButton(`${baseUrl}/${LINK_PATHS.deleteAccount}`, pages.deletionTitle, 'secondary')}
</article>`;
}

export function renderPrivacyPage(settings: LinkSettings): string {
  const languageLinks = LANGUAGES.map(
    (language) => `<a href="#${language}">${SERVER_TEXT[language].languageName}</a>`,
  );
  const policies = LANGUAGES.map((language) => renderPolicy(language, settings));
  return renderDocument(
    SERVER_TEXT.en.privacy.title,
    `<p>${languageLinks.join(' · ')}</p>${policies.join('')}`,
  );
}
