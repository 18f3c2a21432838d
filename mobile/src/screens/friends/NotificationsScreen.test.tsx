import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { createTapEmitter } from '../../services/native/notificationTaps';
import { dailyLoginSucceeded } from '../../state/rewards/rewardsSlice';
import {
  buildConversation,
  buildEvent,
  buildFriendship,
  buildNotification,
  USER_ID,
} from '../../state/testing/documents';
import { mockEndpoints } from '../../state/testing/fakeBackend';
import { selectOpenConversationId } from '../../state/timeline/openChatSlice';
import { enterText, pressButton, queryButton } from '../../testing/controls';
import { advanceTime, installFakeTimers } from '../../testing/fakeTimers';
import { renderScreen } from '../../testing/renderScreen';

mockEndpoints({ acceptFriendRequest: null, declineFriendRequest: null });

const CHAT_TARGET = { screen: 'chat', conversationId: 'ann_theo' };
const GIFT_NOTIFICATION = buildNotification({
  type: 'gift',
  itemId: 'gift_kitten',
  target: CHAT_TARGET,
});
const conversations = [buildConversation(), buildConversation({ partnerId: 'mika' })];

/** Renders the app offline and without saved data, so that the tabs do not exist until `mountTabs`. */
async function renderWithoutTabs() {
  const session = await renderScreen({ isOnline: false, conversations });
  const mountTabs = () => act(async () => session.environment.setOnline(true));
  return { ...session, mountTabs };
}

beforeEach(installFakeTimers);

describe('NotificationsScreen', () => {
  const renderList = notification =>
    renderScreen({
      route: { name: 'Notifications' },
      notifications: [notification],
      conversations,
    });

  it('keeps the unread mark while the list is open', async () => {
    await renderList(GIFT_NOTIFICATION);

    expect(queryButton(/^Theo sent you a kitten, .*, unread$/)).toBeOnTheScreen();
  });

  it('marks the entries as read when the user leaves', async () => {
    await renderList(GIFT_NOTIFICATION);

    await pressButton('Back');

    expect(queryButton('Notifications')).toBeOnTheScreen();
  });

  it('opens the chat of a gift', async () => {
    const { select } = await renderList(GIFT_NOTIFICATION);

    await pressButton(/^Theo sent you a kitten/);

    expect(select(selectOpenConversationId)).toBe('ann_theo');
  });

  it('opens Friends for a request', async () => {
    await renderList(buildNotification());

    await pressButton(/^Theo sent you a friend request/);

    expect(screen.getByRole('tab', { name: 'Friends' })).toBeSelected();
  });
});

describe.each(['pushService', 'notificationPresenter'])('a tap reported by %s', serviceName => {
  it('replaces the chat that is open', async () => {
    const route = { name: 'Chat', params: { conversationId: 'ann_mika' } };
    const { services, select } = await renderScreen({ route, conversations });

    await act(async () => services[serviceName].onOpen.emit(CHAT_TARGET));

    expect(select(selectOpenConversationId)).toBe('ann_theo');
    expect(screen.getAllByLabelText('Chat options', { includeHiddenElements: true })).toHaveLength(
      1,
    );
  });
});

describe('a tap before the tabs mount', () => {
  async function launchWithTap(target) {
    const session = await renderWithoutTabs();
    const taps = createTapEmitter();
    session.services.pushService.onOpen = taps.addListener;
    taps.reportTap({ id: 'push-1', data: target });
    await session.mountTabs();
    return session;
  }

  it('opens its chat', async () => {
    const { select } = await launchWithTap(CHAT_TARGET);

    expect(select(selectOpenConversationId)).toBe('ann_theo');
  });

  it('opens Friends', async () => {
    await launchWithTap({ screen: 'friends' });

    expect(screen.getByRole('tab', { name: 'Friends' })).toBeSelected();
  });
});

describe('the permission explainer', () => {
  async function renderWithRequestablePermission() {
    const session = await renderWithoutTabs();
    // Unlike the fake, this storage outlasts a session.
    session.services.deviceStorage = AsyncStorage;
    session.services.notificationPresenter.getPermission.mockResolvedValue('requestable');
    await session.mountTabs();
    return session;
  }

  beforeEach(() => AsyncStorage.clear());

  it('requests the permission when the user agrees', async () => {
    const { services } = await renderWithRequestablePermission();

    await pressButton('Turn on notifications');

    expect(services.notificationPresenter.requestPermission).toHaveBeenCalledTimes(1);
  });

  async function renderNewAccount(options) {
    const session = await renderScreen(options);
    session.services.notificationPresenter.getPermission.mockResolvedValue('requestable');
    return session;
  }

  it('does not appear for a user without friendships or chats', async () => {
    const session = await renderScreen({ isOnline: false });
    session.services.notificationPresenter.getPermission.mockResolvedValue('requestable');

    await act(async () => session.environment.setOnline(true));

    expect(queryButton('Turn on notifications')).toBeNull();
  });

  it('appears at the first friend request', async () => {
    const { backend } = await renderNewAccount();

    await act(async () =>
      backend.update({ friendships: [buildFriendship({ status: 'pending' })] }),
    );

    expect(queryButton('Turn on notifications')).toBeOnTheScreen();
  });

  it('appears after the first shared invite link', async () => {
    const getInviteLink = { url: 'https://example.com/invite/CODE', code: 'CODE' };
    await renderNewAccount({ route: { name: 'Invite' }, responses: { getInviteLink } });

    await pressButton('Share link');

    expect(queryButton('Turn on notifications')).toBeOnTheScreen();
  });

  it('appears after the first e-mail invite', async () => {
    const responses = { sendInvite: { status: 'sent' } };
    await renderNewAccount({ route: { name: 'Invite' }, responses });
    await enterText('Invite by e-mail', 'sam@example.com');

    await pressButton('Send invite');

    expect(queryButton('Turn on notifications')).toBeOnTheScreen();
  });

  describe('in a chat', () => {
    const route = { name: 'Chat', params: { conversationId: 'ann_theo' } };

    function setLastSender({ backend }, senderId) {
      const conversation = buildConversation({ lastEvent: buildEvent({ senderId }) });
      return act(async () => backend.update({ conversations: [conversation] }));
    }

    it.each([
      ['appears', USER_ID, 1],
      ['does not appear', 'theo', 0],
    ])('%s when the last event is from %s', async (_outcome, senderId, expectedCount) => {
      const session = await renderNewAccount({ route, conversations });

      await setLastSender(session, senderId);

      expect(screen.queryAllByText('Never miss a poke')).toHaveLength(expectedCount);
    });

    it('is deferred until the animation ends', async () => {
      const session = await renderNewAccount({ route, conversations });
      await enterText('Message', 'hello');
      await pressButton('Send');
      await setLastSender(session, USER_ID);
      const earlyButton = queryButton('Turn on notifications');

      await pressButton('Skip animation');

      expect(earlyButton).toBeNull();
      expect(queryButton('Turn on notifications')).toBeOnTheScreen();
    });
  });

  it('appears at the first search for a match', async () => {
    await renderNewAccount({
      tab: 'Friends',
      user: { privateOnly: false },
      responses: { joinMatchQueue: null, leaveMatchQueue: null },
    });

    await pressButton('Find me a new friend');

    expect(queryButton('Turn on notifications')).toBeOnTheScreen();
  });

  it('appears once per installation', async () => {
    await renderWithRequestablePermission();
    await pressButton('Not now');
    await screen.unmountAsync();

    await renderWithRequestablePermission();

    expect(queryButton('Turn on notifications')).toBeNull();
  });

  it('delays the daily reward until it closes', async () => {
    const { dispatch } = await renderWithRequestablePermission();
    await act(() => dispatch(dailyLoginSucceeded({ awardedCoins: 10, day: '2027-01-10' })));
    const earlyReward = screen.queryByText('+10 coins', { includeHiddenElements: true });

    await pressButton('Not now');
    await advanceTime(300);

    expect(earlyReward).toBeNull();
    expect(screen.getByText('+10 coins')).toBeOnTheScreen();
  });
});
