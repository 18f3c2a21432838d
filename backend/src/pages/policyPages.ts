import { COMMUNITY_RULES, DELETION_REQUEST_DAYS, PRIVACY_POLICY, type Policy } from '@poppet/core';
import { html, renderMascot, renderPage, type Html, type MascotName, type Site } from './layout';

function renderTopic({ id, title, text }: Policy['topics'][number]): Html {
  return html`<section id="${id}" class="card">
    <h2>${title}</h2>
    <p>${text}</p>
  </section>`;
}

function renderDocumentPage(
  site: Site,
  mascot: MascotName,
  { title, summary }: Omit<Policy, 'topics'>,
  sections: Html[],
): string {
  return renderPage(site, {
    title: `${title} · Poppet`,
    content: html`<div class="intro">
        ${renderMascot(site, mascot)}
        <h1>${title}</h1>
        <p>${summary}</p>
      </div>
      <div class="topics">${sections}</div>`,
  });
}

function renderPolicyPage(
  site: Site,
  mascot: MascotName,
  policy: Policy,
  contactTitle: string,
): string {
  const contact = html`<section id="contact" class="card highlight">
    <h2>${contactTitle}</h2>
    <p>Write to <a href="mailto:${site.supportEmail}">${site.supportEmail}</a>.</p>
  </section>`;
  return renderDocumentPage(site, mascot, policy, [...policy.topics.map(renderTopic), contact]);
}

function renderDeletionPage(site: Site): string {
  const request = html`<section class="card highlight">
    <h2>Without the app</h2>
    <ol>
      <li>
        Write to <a href="mailto:${site.supportEmail}">${site.supportEmail}</a> from the address of
        your account.
      </li>
      <li>Say whether we should also erase what you sent.</li>
      <li>Answer the e-mail that we send to that address, so that we know it's you.</li>
      <li>
        We delete the account within ${String(DELETION_REQUEST_DAYS)} days. This can't be undone.
      </li>
    </ol>
    <a
      class="button"
      href="mailto:${site.supportEmail}?subject=${encodeURIComponent('Delete my Poppet account')}"
      >Ask for deletion</a
    >
  </section>`;
  const topics = PRIVACY_POLICY.topics.filter(({ id }) => id === 'deletion');
  const introduction = {
    title: 'Delete your account',
    summary: 'In the app at once, or by e-mail',
  };
  return renderDocumentPage(site, 'unhappy', introduction, [request, ...topics.map(renderTopic)]);
}

/** The pages that the app stores require, by path. */
export const POLICY_PAGES: Record<string, (site: Site) => string> = {
  privacy: site => renderPolicyPage(site, 'cool', PRIVACY_POLICY, 'Questions?'),
  community: site =>
    renderPolicyPage(site, 'happy', COMMUNITY_RULES, 'Questions, or worried about a child?'),
  'delete-account': renderDeletionPage,
};
