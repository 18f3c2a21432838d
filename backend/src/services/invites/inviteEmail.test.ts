import { normalizeDisplayName } from '@poppet/core';
import { buildInviteEmail } from './inviteEmail';

const ENVIRONMENT = {
  supportEmail: 'support@poppet.test',
};

const buildEmail = displayName =>
  buildInviteEmail(ENVIRONMENT, {
    to: 'dan@example.com',
    displayName,
    link: { url: 'https://poppet.test/invite/K7M10QRS9XYZ', code: 'K7M10QRS9XYZ' },
    optOutUrl: 'https://poppet.test/stop',
  });

it('has the invite link and its code in both parts', () => {
  const { text, html } = buildEmail('Ann');

  expect(text).toMatch(/https:\/\/poppet\.test\/invite\/K7M10QRS9XYZ[^]*K7M1-0QRS-9XYZ/);
  expect(html).toMatch(/href="https:\/\/poppet\.test\/invite\/K7M10QRS9XYZ"[^]*K7M1-0QRS-9XYZ/);
});

it("shows the inviter's picture", () => {
  expect(buildEmail('Ann').html).toContain(
    '<img src="https://poppet.test/invite/K7M10QRS9XYZ/wave.gif"',
  );
});

it('keeps markup in the name as text', () => {
  const { html } = buildEmail('<img src=x>');

  expect(html).toContain('&lt;img src=x&gt; invited you to Poppet');
  expect(html).not.toContain('<img src=x');
});

it('shows a name that looks like a domain as text that no client links', () => {
  const { subject, text, html } = buildEmail('win-prize.example');

  expect(subject).toBe('win-prize\u2024example invited you to Poppet');
  expect(text + html).not.toMatch(/win-prize\.example/);
});

it('shows a name that can be pasted into sign-up', () => {
  expect(normalizeDisplayName(buildEmail('J.R. Doe').subject)).toBe(
    'J.R. Doe invited you to Poppet',
  );
});
