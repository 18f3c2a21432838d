import { buildInviteEmail } from './inviteEmail';

const ENVIRONMENT = {
  appDownloadUrl: 'https://poppet.test/get?source=mail',
  supportEmail: 'support@poppet.test',
};

it('links both parts to the download page with the encoded name', () => {
  const { text, html } = buildInviteEmail(ENVIRONMENT, 'dan@example.com', "Zoë O'Neil");

  expect(text).toContain('https://poppet.test/get?source=mail&inviter=Zo%C3%AB+O%27Neil');
  expect(html).toContain(
    'href="https://poppet.test/get?source=mail&amp;inviter=Zo%C3%AB+O%27Neil"',
  );
});

it('keeps markup in the name as text', () => {
  const { html } = buildInviteEmail(ENVIRONMENT, 'dan@example.com', '<img src=x>');

  expect(html).toContain('&lt;img src=x&gt; invited you to Poppet');
  expect(html).not.toContain('<img');
});
