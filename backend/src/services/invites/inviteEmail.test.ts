import { normalizeDisplayName } from '@poppet/core';
import { buildInviteEmail } from './inviteEmail';

const ENVIRONMENT = {
  appDownloadUrl: 'https://poppet.test/get?source=mail',
  supportEmail: 'support@poppet.test',
};

const buildEmail = displayName =>
  buildInviteEmail(ENVIRONMENT, {
    to: 'dan@example.com',
    displayName,
    optOutUrl: 'https://poppet.test/stop',
  });

it('links both parts to the download page with the encoded name', () => {
  const { text, html } = buildEmail("Zoë O'Neil");

  expect(text).toContain('https://poppet.test/get?source=mail&inviter=Zo%C3%AB+O%27Neil');
  expect(html).toContain(
    'href="https://poppet.test/get?source=mail&amp;inviter=Zo%C3%AB+O%27Neil"',
  );
});

it('keeps markup in the name as text', () => {
  const { html } = buildEmail('<img src=x>');

  expect(html).toContain('&lt;img src=x&gt; invited you to Poppet');
  expect(html).not.toContain('<img');
});

it('shows a name that looks like a domain as text that no client links', () => {
  const { subject, text, html } = buildEmail('win-prize.example');

  expect(subject).toBe('win-prize\u2024example invited you to Poppet');
  expect(text + html).not.toMatch(/(?<!inviter=)win-prize\.example/);
});

it('shows a name that can be pasted into sign-up', () => {
  expect(normalizeDisplayName(buildEmail('J.R. Doe').subject)).toBe(
    'J.R. Doe invited you to Poppet',
  );
});
