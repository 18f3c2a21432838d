import { AppError } from '@poppet/core';
import { act, screen } from '@testing-library/react-native';
import { draftChanged } from '../../state/composer/draftsSlice';
import { sendItem } from '../../state/composer/sendThunks';
import { buildBlock, buildConversation } from '../../state/testing/documents';
import { mockEndpoints } from '../../state/testing/fakeBackend';
import {
  enterText,
  pressButton,
  queryButton,
  setToggle,
  pressConfirmButton,
  pressControl,
} from '../../testing/controls';
import { installFakeTimers, advanceTime } from '../../testing/fakeTimers';
import { renderScreen } from '../../testing/renderScreen';

mockEndpoints({
  deleteAccount: null,
  setPrivateOnly: null,
  reportUser: null,
  unblockUser: null,
  updateDisplayName: null,
});

async function renderSettings(options = {}) {
  const session = await renderScreen({ tab: 'Settings', ...options });
  return {
    ...session,
    endpoints: session.backend.endpoints,
    auth: session.services.firebaseClient.auth,
  };
}

const renderRoute = (name, options = {}) => renderSettings({ route: { name }, ...options });

beforeEach(installFakeTimers);

describe('Private Chats Only', () => {
  it('stays on until the user confirms their age', async () => {
    const { endpoints } = await renderSettings();

    await setToggle('Private Chats Only', false);

    expect(queryButton("I'm 18 or older")).toBeOnTheScreen();
    expect(endpoints.setPrivateOnly).not.toHaveBeenCalled();
  });

  it('turns off at once if the age is confirmed already', async () => {
    const { endpoints } = await renderSettings({ user: { adultConfirmedAt: 1 } });

    await setToggle('Private Chats Only', false);

    expect(endpoints.setPrivateOnly).toHaveBeenCalledWith({ privateOnly: false });
  });

  it('warns before it closes a match chat', async () => {
    await renderSettings({
      user: { privateOnly: false },
      conversations: [buildConversation({ isMatch: true })],
    });

    await setToggle('Private Chats Only', true);

    expect(screen.getByText(/matches become read-only/)).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  it('saves a toggle', async () => {
    const { backend } = await renderSettings();

    await setToggle('Friend requests', false);

    expect(backend.data.user.notificationSettings.friendRequests).toBe(false);
  });

  it('shows a hint after the system turns them off', async () => {
    const { services, environment } = await renderSettings();
    await act(async () => environment.setForeground(false));
    services.notificationPresenter.getPermission.mockResolvedValue('denied');

    await act(async () => environment.setForeground(true));

    expect(queryButton(/^Off on this phone/)).toBeOnTheScreen();
  });
});

describe('the account', () => {
  it('saves the current display name in another letter case', async () => {
    const { endpoints } = await renderRoute('EditDisplayName');
    await enterText('Display name', 'ANN');

    await pressButton('Save');

    expect(endpoints.updateDisplayName).toHaveBeenCalledWith({ displayName: 'ANN' });
  });

  it('sends the verification e-mail again', async () => {
    const { backend, auth } = await renderRoute('EditEmail');
    await act(async () => backend.setAuthUser({ isEmailVerified: false }));

    await pressButton('Send verification link');

    expect(auth.sendVerificationEmail).toHaveBeenCalledTimes(1);
  });

  it('changes the e-mail to the normalized address', async () => {
    const { auth } = await renderRoute('EditEmail');
    await enterText('New e-mail', ' Ann@New.Example ');
    await enterText('Password', 'correct horse');

    await pressButton('Change e-mail');

    expect(auth.changeEmail).toHaveBeenCalledWith('ann@new.example');
  });

  it('changes the password after checking the current one', async () => {
    const { auth } = await renderRoute('EditPassword');
    await enterText('Current password', 'correct horse');
    await enterText('New password', 'battery staple');

    await pressButton('Change password');

    expect(auth.reauthenticate).toHaveBeenCalledWith('correct horse');
    expect(auth.changePassword).toHaveBeenCalledWith('battery staple');
  });

  it('refuses the current password as the new one', async () => {
    const { auth } = await renderRoute('EditPassword');
    await enterText('Current password', 'correct horse');
    await enterText('New password', 'correct horse');

    await pressButton('Change password');

    expect(screen.getByText('Choose a different password')).toBeOnTheScreen();
    expect(auth.changePassword).not.toHaveBeenCalled();
  });

  it('sends the reset link to an address that has just changed', async () => {
    const { auth } = await renderRoute('EditPassword');
    auth.refreshUser.mockResolvedValue({ userId: 'ann', email: 'new@example.com' });

    await pressButton('Forgot your password?');

    expect(auth.sendPasswordReset).toHaveBeenCalledWith('new@example.com');
  });

  it('is not deleted with a wrong password', async () => {
    const { auth, endpoints } = await renderRoute('DeleteAccount');
    auth.reauthenticate.mockRejectedValue(new AppError('invalid_credentials', 'wrong password'));
    await enterText('Password', 'wrong password');

    await pressButton('Delete my account');

    expect(screen.getByText("That isn't your password")).toBeOnTheScreen();
    expect(endpoints.deleteAccount).not.toHaveBeenCalled();
  });

  it.each([true, false])('is deleted with erasesSentContent %s', async erasesSentContent => {
    const { endpoints } = await renderRoute('DeleteAccount');
    if (erasesSentContent) await setToggle('Also erase what I sent', true);
    await enterText('Password', 'correct horse');

    await pressButton('Delete my account');

    expect(endpoints.deleteAccount).toHaveBeenCalledWith({ erasesSentContent });
  });

  it('says that a typed name is not allowed', async () => {
    const { endpoints } = await renderRoute('EditDisplayName');
    endpoints.checkDisplayName.mockRejectedValue(
      new AppError('display_name_not_allowed', 'reserved'),
    );

    await enterText('Display name', 'Poppet Support');
    await advanceTime(1000);

    expect(screen.getByText("That name isn't allowed. Try another.")).toBeOnTheScreen();
  });
});

describe('blocked users', () => {
  it('reports a blocked user', async () => {
    const { endpoints } = await renderRoute('BlockedUsers', { blocks: [buildBlock()] });
    await pressButton(/^Theo/);
    await pressButton('Report');
    await pressControl('Spam or a scam', 'radio');

    await pressConfirmButton('Send report');

    expect(endpoints.reportUser).toHaveBeenCalledWith({ userId: 'theo', reason: 'spam' });
  });

  it('unblocks a user', async () => {
    const { endpoints } = await renderRoute('BlockedUsers', { blocks: [buildBlock()] });

    await pressButton('Unblock Theo');

    expect(endpoints.unblockUser).toHaveBeenCalledWith({ userId: 'theo' });
  });
});

describe('Sign out', () => {
  it('signs out at once if the outbox is empty', async () => {
    const { auth } = await renderSettings();

    await pressButton('Sign out');

    expect(auth.signOut).toHaveBeenCalledTimes(1);
  });

  async function renderWithUnsentEvent() {
    const session = await renderSettings({ conversations: [buildConversation()] });
    await act(async () => session.environment.setOnline(false));
    await act(() =>
      session.dispatch(sendItem('ann_theo', { type: 'action', itemId: 'action_poke' })),
    );
    return session;
  }

  it('asks for confirmation if an event is unsent', async () => {
    const { auth } = await renderWithUnsentEvent();

    await pressButton('Sign out');

    expect(screen.getByText("1 message hasn't been sent")).toBeOnTheScreen();
    expect(auth.signOut).not.toHaveBeenCalled();
  });

  it('asks for confirmation if there is a draft', async () => {
    const { dispatch } = await renderSettings();
    await act(() => dispatch(draftChanged({ conversationId: 'ann_theo', text: 'half a thought' })));

    await pressButton('Sign out');

    expect(screen.getByText("1 draft hasn't been sent")).toBeOnTheScreen();
  });

  it('closes the confirmation when the last event is sent', async () => {
    const { environment } = await renderWithUnsentEvent();
    await pressButton('Sign out');

    await act(async () => environment.setOnline(true));

    expect(queryButton('Sign out anyway')).toBeNull();
  });
});

describe('a suspension', () => {
  async function renderSuspended() {
    const { backend } = await renderRoute('EditDisplayName');
    const { user } = backend.data;
    await act(async () =>
      backend.update({ user: { ...user, suspension: { reason: 'spam', createdAt: 1 } } }),
    );
    return () => act(async () => backend.update({ user }));
  }

  it('replaces the open screen with its reason', async () => {
    await renderSuspended();

    expect(screen.getByText(/suspended it for spam or a scam/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Display name')).toBeNull();
  });

  it('still lets the user delete the account', async () => {
    await renderSuspended();

    await pressButton('Delete account');

    expect(queryButton('Delete my account')).toBeOnTheScreen();
  });

  it('returns to Chats when it ends', async () => {
    const restoreUser = await renderSuspended();

    await restoreUser();

    expect(screen.getByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
  });
});
