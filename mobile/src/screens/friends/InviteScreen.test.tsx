import { AppError } from '@poppet/core';
import { act, screen } from '@testing-library/react-native';
import { buildProfile } from '../../state/testing/documents';
import { mockEndpoints } from '../../state/testing/fakeBackend';
import { enterText, pressButton, queryButton } from '../../testing/controls';
import { installFakeTimers } from '../../testing/fakeTimers';
import { renderScreen } from '../../testing/renderScreen';

mockEndpoints({ sendInvite: { status: 'sent' } });

const CONTACTS = [
  { id: '1', name: 'Theo Okafor', emails: ['Theo@Example.com'] },
  { id: '2', name: 'Priya', emails: ['priya@example.com'] },
  { id: '3', name: 'Rose', emails: [] },
];
const INVITE_LINK = {
  message: expect.stringContaining('"Ann"'),
  url: 'https://example.com/download',
};

let endpoints, services, environment;

const openInvite = () => pressButton('Invite');

beforeEach(async () => {
  installFakeTimers();
  const session = await renderScreen();
  ({ services, environment } = session);
  ({ endpoints } = session.backend);
  services.contactsService.getContacts.mockResolvedValue(CONTACTS);
  endpoints.findContacts.mockResolvedValue({
    users: [{ userId: 'theo', email: 'theo@example.com', ...buildProfile() }],
  });
});

it('explains the contacts permission before requesting it', async () => {
  services.contactsService.getPermission.mockResolvedValue('requestable');

  await openInvite();

  expect(queryButton('Find my contacts')).toBeOnTheScreen();
  expect(services.contactsService.requestPermission).not.toHaveBeenCalled();
});

it('opens system Settings if the permission is denied', async () => {
  services.contactsService.getPermission.mockResolvedValue('denied');
  await openInvite();

  await pressButton('Open Settings');

  expect(services.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
});

it.each(['granted', 'limited'])(
  'lists the contacts on returning to the foreground with %s access',
  async status => {
    services.contactsService.getPermission
      .mockResolvedValueOnce('denied')
      .mockResolvedValue(status);
    await openInvite();
    await act(async () => environment.setForeground(false));

    await act(async () => environment.setForeground(true));

    expect(queryButton('Add Theo')).toBeOnTheScreen();
  },
);

it('e-mails an invite to a contact without an account', async () => {
  await openInvite();

  await pressButton('Invite priya@example.com');

  expect(endpoints.sendInvite).toHaveBeenCalledWith({
    channel: 'contacts',
    target: 'priya@example.com',
  });
  expect(queryButton('Invited priya@example.com')).toBeDisabled();
});

it.each(['Invite Rose', /^Share on Facebook/])('"%s" shares the link', async label => {
  await openInvite();

  await pressButton(label);

  expect(services.shareService.shareLink).toHaveBeenCalledWith(INVITE_LINK);
});

it('lists the contacts although the lookup failed', async () => {
  endpoints.findContacts.mockRejectedValue(new AppError('contact_limit_reached', 'quota used'));

  await openInvite();

  expect(screen.getByText(/checked a lot of contacts/)).toBeOnTheScreen();
  expect(queryButton('Invite priya@example.com')).toBeOnTheScreen();
});

it('mounts only the first rows of 5,000 contacts', async () => {
  services.contactsService.getContacts.mockResolvedValue(
    Array.from({ length: 5000 }, (_, index) => ({
      name: `Contact ${index}`,
      emails: [`contact${index}@example.com`],
    })),
  );

  await openInvite();

  expect(screen.getAllByLabelText(/^Invite contact/)).toHaveLength(10);
});

it('shows the server error under the typed address', async () => {
  endpoints.sendInvite.mockRejectedValue(new AppError('invite_cooldown', 'invited recently'));
  await openInvite();
  await enterText('Invite by e-mail', 'sam@example.com');

  await pressButton('Send invite');

  expect(screen.getByText('You already invited this address in the last week')).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite by e-mail')).toHaveDisplayValue('sam@example.com');
});

it.each([
  [6, 'Invited'],
  [8, 'Invite'],
])('labels a contact who was invited %i days ago "%s"', async (days, label) => {
  services.firebaseClient.queries.getInvites.mockResolvedValue([
    { target: 'priya@example.com', createdAt: Date.now() - days * 86_400_000 },
  ]);

  await openInvite();

  expect(queryButton(`${label} priya@example.com`)).toBeOnTheScreen();
});

it.each([
  ['not_sent', /can't e-mail this address/],
  ['pending', /we sent a friend request/],
])('does not claim an e-mail for the status %s', async (status, expectedText) => {
  endpoints.sendInvite.mockResolvedValue({ status });
  await openInvite();
  await enterText('Invite by e-mail', 'sam@example.com');

  await pressButton('Send invite');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
