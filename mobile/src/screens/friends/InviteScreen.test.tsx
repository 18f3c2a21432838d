import { AppError } from '@poppet/core';
import { act, screen } from '@testing-library/react-native';
import { buildProfile } from '../../state/testing/documents';
import { mockEndpoints } from '../../state/testing/fakeBackend';
import { holdNextCall } from '../../state/testing/holdNextCall';
import { enterText, pressButton, queryButton } from '../../testing/controls';
import { advanceTime, installFakeTimers } from '../../testing/fakeTimers';
import { renderScreen } from '../../testing/renderScreen';
import { ERROR_TEXT } from '../../text/errorText';

const LINK = { url: 'https://example.com/invite/K7M10QRS9XYZ', code: 'K7M10QRS9XYZ' };

mockEndpoints({ getInviteLink: LINK, revokeInviteLinks: null, sendInvite: { status: 'sent' } });

const CONTACTS = [
  { id: '1', name: 'Theo Okafor', emails: ['Theo@Example.com'] },
  { id: '2', name: 'Priya', emails: ['priya@example.com'] },
  { id: '3', name: 'Rose', emails: [] },
  { id: '4', name: 'Gus', emails: [], phoneNumber: '555 0101' },
];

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

it.each(['Share link', 'Invite Rose', /^Share on Facebook/])(
  '"%s" shares the link',
  async label => {
    await openInvite();

    await pressButton(label);

    expect(services.shareService.shareLink).toHaveBeenCalledWith(
      expect.objectContaining({ url: LINK.url }),
    );
  },
);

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

it('opens a text message with the link for a contact who has only a number', async () => {
  await openInvite();

  await pressButton('Invite Gus');

  expect(services.shareService.composeTextMessage).toHaveBeenCalledWith(
    '555 0101',
    expect.stringContaining(LINK.url),
  );
});

it('makes a new link for each share', async () => {
  await openInvite();
  await pressButton('Share link');

  await pressButton('QR code');

  expect(endpoints.getInviteLink).toHaveBeenCalledTimes(2);
  expect(screen.getByText('K7M1-0QRS-9XYZ')).toBeOnTheScreen();
});

it('revokes the links after a confirmation', async () => {
  await openInvite();
  await pressButton('Turn off my links');
  await advanceTime(1000);

  await pressButton('Turn off');

  expect(endpoints.revokeInviteLinks).toHaveBeenCalledTimes(1);
});

describe('a received invite', () => {
  const openLink = () =>
    act(async () => services.linkService.onOpen.emit('poppet://invite/K7M10QRS9XYZ'));

  beforeEach(() => {
    endpoints.getInvitePreview.mockResolvedValue({
      displayName: 'Theo',
      avatar: null,
      relation: 'stranger',
    });
  });

  it('shows the inviter, and waits for a confirmation', async () => {
    await openLink();

    expect(screen.getByText('Theo wants to be friends')).toBeOnTheScreen();
    expect(endpoints.acceptInvite).not.toHaveBeenCalled();
  });

  it('says so when the link only sent a request', async () => {
    endpoints.acceptInvite.mockResolvedValue({ status: 'pending' });
    await openLink();

    await pressButton('Accept invite');

    expect(screen.getByText('Request sent')).toBeOnTheScreen();
  });

  it('forgets the code after "Not now"', async () => {
    await openLink();

    await pressButton('Not now');

    expect(await services.deviceStorage.getItem('poppet/pendingInvite')).toBeNull();
  });

  it('keeps the code without a connection', async () => {
    await act(async () => environment.setOnline(false));

    await openLink();

    expect(queryButton('Try again')).toBeOnTheScreen();
    expect(await services.deviceStorage.getItem('poppet/pendingInvite')).toBe('K7M10QRS9XYZ');
  });

  it('opens from a code that is typed in lower case', async () => {
    await openInvite();
    await pressButton('Enter an invite code');
    await enterText('Invite code', 'k7m1 0qrs 9xyz');

    await pressButton('Continue');

    expect(screen.getByText('Theo wants to be friends')).toBeOnTheScreen();
  });

  it('keeps the previous screen if the user goes back during the lookup of a code', async () => {
    await openInvite();
    await pressButton('Enter an invite code');
    await enterText('Invite code', 'K7M10QRS9XYZ');
    const lookup = holdNextCall(endpoints.getInvitePreview);
    await pressButton('Continue');
    await pressButton('Back');

    await act(lookup.release);

    expect(queryButton('Enter an invite code')).toBeOnTheScreen();
  });

  it('shows an unknown code as an error of its field', async () => {
    endpoints.getInvitePreview.mockRejectedValue(new AppError('invite_not_found', 'no link'));
    await openInvite();
    await pressButton('Enter an invite code');
    await enterText('Invite code', 'K7M10QRS9XYZ');

    await pressButton('Continue');

    expect(screen.getByText(ERROR_TEXT.invite_not_found)).toBeOnTheScreen();
  });
});
