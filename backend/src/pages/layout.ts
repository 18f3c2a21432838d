import { WORDMARK_BOUNDS, WORDMARK_PATH } from '@poppet/animation/content/wordmark';
import escapeHtml from 'escape-html';
import type { Environment } from '../services/context';
import { getWebUrl } from '../services/webUrls';
import { STYLESHEET } from './stylesheet';

export type Site = Pick<Environment, 'functionsUrl' | 'appDownloadUrl' | 'supportEmail'>;

/** The mascot's pictures by name, which are the only ones that a visitor can have rendered. */
export const MASCOT_MOOD_IDS = {
  cool: 'mood_cool',
  happy: 'mood_happy',
  unhappy: 'mood_unhappy',
  confused: 'mood_confused',
};
export type MascotName = keyof typeof MASCOT_MOOD_IDS;

const FOOTER_LINKS = {
  privacy: 'Privacy',
  community: 'Community and child safety',
  'delete-account': 'Delete your account',
};

/** Markup that `html` inserts as it is. */
export class Html {
  constructor(readonly markup: string) {}
}

/** A template tag that escapes every string, so that users' text stays text. */
export function html(parts: TemplateStringsArray, ...values: (string | Html | Html[])[]): Html {
  const formatValue = (value: string | Html) =>
    value instanceof Html ? value.markup : escapeHtml(value);
  return new Html(
    String.raw({ raw: parts }, ...values.map(value => [value].flat().map(formatValue).join(''))),
  );
}

export function renderMascot(site: Site, name: MascotName): Html {
  return html`<div class="mascot">
    <img src="${getWebUrl(site, `mascot/${name}.png`)}" alt="" />
  </div>`;
}

export function renderPage(
  site: Site,
  { title, head = [], content }: { title: string; head?: Html | []; content: Html },
): string {
  const { x, y, width, height } = WORDMARK_BOUNDS;
  const links = Object.entries(FOOTER_LINKS).map(
    ([path, label]) => html`<a href="${getWebUrl(site, path)}">${label}</a>`,
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <meta name="theme-color" content="#000000" />
        <title>${title}</title>
        ${head} ${new Html(`<style>${STYLESHEET}</style>`)}
      </head>
      <body>
        <header>
          <svg role="img" aria-label="Poppet" viewBox="${[x, y, width, height].join(' ')}">
            <path d="${WORDMARK_PATH}" />
          </svg>
          <span>Don't just say it. Act it out.</span>
        </header>
        <main>${content}</main>
        <footer>${links}<a href="mailto:${site.supportEmail}">Contact</a></footer>
      </body>
    </html>`.markup;
}

interface Notice {
  mascot: MascotName;
  heading: string;
  text: string;
  action?: Html;
}

/** Renders a page with one message and an optional action. */
export function renderNoticePage(site: Site, { mascot, heading, text, action }: Notice): string {
  return renderPage(site, {
    title: `${heading} · Poppet`,
    head: html`<meta name="robots" content="noindex" />`,
    content: html`<div class="notice">
      ${renderMascot(site, mascot)}
      <h1>${heading}</h1>
      <p>${text}</p>
      ${action ?? []}
    </div>`,
  });
}
