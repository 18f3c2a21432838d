import { AppError } from '@poppet/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { App } from './App';
import { createFakeBackend, mockEndpoints } from './state/testing/fakeBackend';
import { createFakeServices } from './state/testing/fakeServices';
import { enterText, pressButton } from './testing/controls';
import { advanceTime, installFakeTimers } from './testing/fakeTimers';
import { ERROR_TEXT } from './text/errorText';

mockEndpoints({ createProfile: null });

async function openForm(welcomeButtonName) {
  const backend = createFakeBackend({ userId: null, user: null });
  backend.endpoints.checkDisplayName.mockResolvedValue({ isAvailable: true });
  await renderAsync(<App services={createFakeServices(backend)} />);
  await pressButton(welcomeButtonName);
  return backend;
}

async function submitCredentials(buttonName, password = 'correct horse') {
  await enterText('E-mail', 'ann@example.com');
  await enterText('Password', password);
  await pressButton(buttonName);
}

async function submitSignUp(password?) {
  await enterText('Display name', 'Annabel');
  await submitCredentials('Create account', password);
}

beforeEach(installFakeTimers);
beforeEach(() => AsyncStorage.clear());

it.each([
  ['Poke', 'You poked your friend'],
  ['Hug', 'You hugged your friend'],
  ['Pie', 'You threw a pie at your friend'],
])('plays %s on Welcome without an account', async (label, sentence) => {
  await renderAsync(<App services={createFakeServices(createFakeBackend({ userId: null }))} />);
  const layout = { width: 390, height: 500 };
  await fireEventAsync(screen.getByTestId('welcome-scene'), 'layout', { nativeEvent: { layout } });

  await pressButton(label);

  expect(screen.getByLabelText(sentence, { includeHiddenElements: true })).toBeOnTheScreen();
});

describe('sign-up', () => {
  it('reports a reserved name while it is typed', async () => {
    const backend = await openForm('Create account');
    backend.endpoints.checkDisplayName.mockResolvedValue({ isAvailable: false });

    await enterText('Display name', 'Theo');
    await advanceTime(300);

    expect(screen.getByText('That name is taken. Try another.')).toBeOnTheScreen();
  });

  it('reports a short name', async () => {
    await openForm('Create account');
    await enterText('Display name', 'Al');

    await submitCredentials('Create account');

    expect(screen.getByText('Use at least 3 characters')).toBeOnTheScreen();
  });

  it('reports a short password', async () => {
    await openForm('Create account');

    await submitSignUp('1234567');

    expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen();
  });

  it('creates no account if the name is reserved', async () => {
    const backend = await openForm('Create account');
    backend.endpoints.checkDisplayName.mockResolvedValue({ isAvailable: false });

    await submitSignUp();

    expect(backend.firebaseClient.auth.signUp).not.toHaveBeenCalled();
  });

  it('creates the profile although the limit of name checks is reached', async () => {
    const { endpoints } = await openForm('Create account');
    endpoints.checkDisplayName.mockRejectedValue(new AppError('name_check_limit_reached', 'limit'));

    await submitSignUp();

    expect(endpoints.createProfile).toHaveBeenCalledTimes(1);
  });

  it('creates the profile although the verification e-mail fails', async () => {
    const { firebaseClient, endpoints } = await openForm('Create account');
    firebaseClient.auth.sendVerificationEmail.mockRejectedValue(
      new AppError('too_many_attempts', 'limit'),
    );

    await submitSignUp();

    expect(firebaseClient.auth.sendVerificationEmail).toHaveBeenCalledTimes(1);
    expect(endpoints.createProfile).toHaveBeenCalledTimes(1);
  });

  it('reports an unknown inviter', async () => {
    const { endpoints } = await openForm('Create account');
    endpoints.checkDisplayName.mockImplementation(async ({ inviterName }) => {
      if (inviterName === 'Nobody') throw new AppError('inviter_not_found', 'unknown name');
      return { isAvailable: true };
    });
    await enterText('Who invited you? (optional)', 'Nobody');

    await submitSignUp();

    expect(screen.getByText(/We can't find that name/)).toBeOnTheScreen();
  });

  it('resumes with the typed name if profile creation fails', async () => {
    const backend = await openForm('Create account');
    backend.endpoints.createProfile.mockRejectedValue(new AppError('timeout', 'no response'));

    await submitSignUp();

    expect(screen.getByText('Almost there')).toBeOnTheScreen();
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Annabel');
  });
});

describe('Welcome after a session', () => {
  async function endSession(status) {
    const backend = createFakeBackend({ user: null });
    backend.endpoints.getAccountStatus.mockResolvedValue({ status });
    await renderAsync(<App services={createFakeServices(backend)} />);
    await act(async () => backend.setAuthUser(null));
  }

  it.each([
    ['active', /Your password or e-mail changed/],
    ['deleted', 'This account was deleted'],
  ])('says why Auth ended the session of an account that is %s', async (status, text) => {
    await endSession(status);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('gives no reason after a sign-out', async () => {
    await renderAsync(<App services={createFakeServices(createFakeBackend({ user: null }))} />);

    await pressButton('Sign out');

    expect(screen.getByText('Create account')).toBeOnTheScreen();
    expect(screen.queryByText('You were signed out')).toBeNull();
  });
});

describe('sign-in', () => {
  it('forgets the wrong password and its error after a reset', async () => {
    const { firebaseClient } = await openForm('Sign in');
    firebaseClient.auth.signIn.mockRejectedValue(
      new AppError('invalid_credentials', 'wrong password'),
    );
    await submitCredentials('Sign in');

    await pressButton('Forgot your password?');
    await pressButton('Send link');
    await pressButton('Back to sign in');

    expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
    expect(screen.queryByText(ERROR_TEXT.invalid_credentials)).toBeNull();
  });

  it('asks to try again after a timeout', async () => {
    const { firebaseClient } = await openForm('Sign in');
    firebaseClient.auth.signIn.mockRejectedValue(new AppError('timeout', 'no response'));

    await submitCredentials('Sign in');

    expect(screen.getByText('That took too long. Try again.')).toBeOnTheScreen();
  });

  it('submits again after a failure', async () => {
    const { firebaseClient } = await openForm('Sign in');
    firebaseClient.auth.signIn.mockRejectedValue(new AppError('offline', 'no connection'));
    await submitCredentials('Sign in');

    await pressButton('Sign in');

    expect(firebaseClient.auth.signIn).toHaveBeenCalledTimes(2);
  });

  it('resumes at Avatar Setup if the account has no avatar', async () => {
    const backend = await openForm('Sign in');
    backend.updateUser({ avatar: null });

    await submitCredentials('Sign in');

    expect(screen.getByText('Which is closest?')).toBeOnTheScreen();
  });
});

describe('an invite code', () => {
  const PREVIEW = { displayName: 'Theo', avatar: null, relation: 'stranger' };

  it('outlasts a sign-in', async () => {
    const backend = createFakeBackend({ userId: null });
    backend.endpoints.getInvitePreview.mockResolvedValue(PREVIEW);
    await renderAsync(<App services={createFakeServices(backend)} />);
    await pressButton('I have an invite code');
    await enterText('Invite code', 'K7M10QRS9XYZ');
    await pressButton('Continue');
    await pressButton('Sign in');

    await submitCredentials('Sign in');

    expect(await screen.findByText('Theo wants to be friends')).toBeOnTheScreen();
  });

  it('outlasts a restart', async () => {
    const backend = createFakeBackend();
    backend.endpoints.getInvitePreview.mockResolvedValue(PREVIEW);
    const services = createFakeServices(backend);
    await services.deviceStorage.setItem('poppet/pendingInvite', 'K7M10QRS9XYZ');

    await renderAsync(<App services={services} />);

    expect(await screen.findByText('Theo wants to be friends')).toBeOnTheScreen();
  });
});
