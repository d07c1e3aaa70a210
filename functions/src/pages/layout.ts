import { LANGUAGES } from '@core';
import escapeHtml from 'escape-html';

import { SERVER_TEXT, type ServerText } from '../i18n';

type PageTextKey = keyof ServerText['pages'];

const STYLESHEET = `
:root { color-scheme: light dark; --background: #FFFCF7; --card: #F8F0E5; --text: #261C17;
  --muted: #6B5B4E; --accent: #AD4708; --danger: #B3261E; }
@media (prefers-color-scheme: dark) { :root { --background: #171311; --card: #26201C;
  --text: #F6EEE4; --muted: #B8A898; --accent: #FFB070; --danger: #FFB4AB; } }
* { box-sizing: border-box; }
body { margin: 0; background: var(--background); color: var(--text);
  font: 16px/1.6 system-ui, sans-serif; overflow-wrap: anywhere; }
header { padding: 36px 20px; border-radius: 0 0 28px 28px; color: #F2C572; text-align: center;
  background: linear-gradient(#3D1305, #9C3C0A); font: 32px/1.5 Georgia, serif; }
main { max-width: 480px; margin: auto; padding: 12px 20px 40px; text-align: center; }
article { margin-bottom: 48px; text-align: left; }
h1 { font-size: 22px; line-height: 1.5; }
h2 { margin: 24px 0 -8px; font-size: 18px; }
p { color: var(--muted); }
a { color: var(--accent); }
h1 span, p span { display: block; margin: 4px 0; }
.button span + span::before, label span + span::before { content: " · "; }
.button { display: block; width: 100%; margin: 16px 0; padding: 15px 20px; border: 0;
  border-radius: 28px; background: var(--accent); color: var(--background); font: inherit;
  font-weight: 600; text-decoration: none; cursor: pointer; }
.secondary { background: var(--card); color: var(--accent); }
.danger { background: var(--danger); }
.error { color: var(--danger); }
.code { padding: 20px 8px; border-radius: 20px; background: var(--card); color: var(--text);
  font-size: 32px; font-weight: 600; letter-spacing: 3px; user-select: all; }
label { display: block; font-weight: 600; text-align: left; }
input { width: 100%; margin-top: 8px; padding: 14px 16px; border: 1px solid var(--muted);
  border-radius: 16px; background: var(--card); color: inherit; font: inherit; font-weight: 400; }
`;

/** Returns the text of `key` in every language, since a link's reader is unknown. */
export function renderText(key: PageTextKey): string {
  return LANGUAGES.map(
    (language) => `<span lang="${language}">${SERVER_TEXT[language].pages[key]}</span>`,
  ).join('');
}

export function renderLinkButton(url: string, labelHtml: string, className = ''): string {
  return `<a class="button ${className}" href="${escapeHtml(url)}">${labelHtml}</a>`;
}

export function renderDocument(title: string, mainHtml: string): string {
  const appNames = LANGUAGES.map((language) => SERVER_TEXT[language].appName).join(' · ');
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta property="og:title" content="${appNames}">
<meta property="og:description" content="${title}">
<title>${title}</title>
<style>${STYLESHEET}</style>
</head>
<body><header>${appNames}</header><main>${mainHtml}</main></body>
</html>`;
}

export function renderPage(titleKey: PageTextKey, bodyHtml: string): string {
  const heading = `<h1>${renderText(titleKey)}</h1>`;
  return renderDocument(SERVER_TEXT.en.pages[titleKey], heading + bodyHtml);
}

export function renderParagraph(key: PageTextKey): string {
  return `<p>${renderText(key)}</p>`;
}
