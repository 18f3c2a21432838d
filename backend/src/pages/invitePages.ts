import { formatInviteCode, getInviteAppUrl } from '@poppet/core';
import { preventAutoLink } from '../services/invites/inviteEmail';
import { getWebUrl } from '../services/webUrls';
import { html, renderNoticePage, renderPage, type Site } from './layout';

const DESCRIPTION =
  'The messenger where your avatars act out the chat. Hug, poke, hand over a kitten, or move it all to Paris. Free, with no ads.';

export function renderInvitePage(site: Site, code: string, displayName: string): string {
  const title = `${preventAutoLink(displayName)} invited you to Poppet`;
  const pageUrl = getWebUrl(site, `invite/${code}`);
  const downloadUrl = new URL(site.appDownloadUrl);
  downloadUrl.searchParams.set('invite', code);

  return renderPage(site, {
    title,
    head: html`<meta name="robots" content="noindex" />
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content="Poppet" />
      <meta property="og:title" content="${title}" />
      <meta property="og:description" content="${DESCRIPTION}" />
      <meta property="og:url" content="${pageUrl}" />
      <meta property="og:image" content="${pageUrl}/preview.jpg" />
      <meta name="twitter:card" content="summary_large_image" />`,
    content: html`<div class="invite">
      <picture>
        <source media="(prefers-reduced-motion)" srcset="${pageUrl}/preview.jpg" />
        <img src="${pageUrl}/wave.gif" alt="${displayName}'s avatar waves at you" />
      </picture>
      <section>
        <h1><bdi>${displayName}</bdi> invited you to Poppet</h1>
        <p class="lead">${DESCRIPTION}</p>
        <a class="button" href="${downloadUrl.href}">Get Poppet</a>
        <a class="button secondary" href="${getInviteAppUrl(code)}">Open in the app</a>
        <div class="card">
          <p>Once you have the app, open this link again, or enter the invite code</p>
          <code>${formatInviteCode(code)}</code>
        </div>
      </section>
    </div>`,
  });
}

export function renderUnknownInvitePage(site: Site): string {
  return renderNoticePage(site, {
    mascot: 'confused',
    heading: "This invite doesn't work",
    text: 'It was turned off, or part of the link is missing. Ask your friend for a new one, or join and look them up by name.',
    action: html`<a class="button" href="${site.appDownloadUrl}">Get Poppet</a>`,
  });
}

export function renderOptOutPage(site: Site, isOptedOut: boolean): string {
  return renderNoticePage(
    site,
    isOptedOut
      ? {
          mascot: 'happy',
          heading: 'No more invites',
          text: "We won't send another invite to this address.",
        }
      : {
          mascot: 'cool',
          heading: 'Stop Poppet invites?',
          text: 'Nobody will be able to send an invite to this address through Poppet. You can still sign up whenever you like.',
          action: html`<form method="post"><button class="button">Stop invites</button></form>`,
        },
  );
}
