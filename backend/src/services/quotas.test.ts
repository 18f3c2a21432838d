import { DEFAULT_AVATAR } from '@poppet/core';
import { createUser, JPEG_BYTES, setQuotaUsage } from '../testing/fixtures';
import { runBeforeNextCommit } from '../testing/interleaving';
import { getDocument } from '../testing/storedData';
import { advanceTime, context } from '../testing/testContext';
import { findContacts } from './discovery/findContacts';
import { searchUsers } from './discovery/searchUsers';
import { sendFriendRequest } from './friendships/sendFriendRequest';
import { sendInvite } from './invites/sendInvite';
import { joinMatchQueue } from './matching/matchQueue';
import { uploadMedia } from './media/uploadMedia';
import { updateDisplayName } from './profiles/displayNames';
import { saveAvatar } from './profiles/saveAvatar';
import { consumeQuota } from './quotas';
import { reportUser } from './safety/reportUser';

const QUOTAS = [
  {
    quotaName: 'photoUploads',
    limit: 200,
    code: 'photo_limit_reached',
    callService: () => uploadMedia(context, 'ann', JPEG_BYTES),
  },
  {
    quotaName: 'inviteEmails',
    limit: 20,
    code: 'invite_limit_reached',
    callService: name =>
      sendInvite(context, 'ann', { channel: 'email', target: `${name}@example.org` }),
  },
  {
    quotaName: 'friendRequests',
    limit: 100,
    code: 'friend_request_limit_reached',
    callService: userId => sendFriendRequest(context, 'ann', { userId }),
  },
  {
    quotaName: 'reports',
    limit: 20,
    code: 'report_limit_reached',
    callService: userId => reportUser(context, 'ann', { userId, reason: 'spam' }),
  },
  {
    quotaName: 'searches',
    limit: 1000,
    code: 'search_limit_reached',
    callService: searchText => searchUsers(context, 'ann', { searchText }),
  },
  {
    quotaName: 'contactEmails',
    limit: 10_000,
    code: 'contact_limit_reached',
    callService: name => findContacts(context, 'ann', { emails: [`${name}@example.com`] }),
  },
  {
    quotaName: 'nameChanges',
    limit: 10,
    code: 'name_change_limit_reached',
    callService: name => updateDisplayName(context, 'ann', { displayName: `Not ${name}` }),
  },
  {
    quotaName: 'avatarChanges',
    limit: 100,
    code: 'avatar_change_limit_reached',
    callService: () => saveAvatar(context, 'ann', { avatar: DEFAULT_AVATAR }),
  },
  {
    quotaName: 'matchSearches',
    limit: 300,
    code: 'match_limit_reached',
    callService: requestId => joinMatchQueue(context, 'ann', { requestId }),
  },
];

beforeEach(() =>
  Promise.all([createUser('ann', { privateOnly: false }), createUser('bob'), createUser('cat')]),
);

describe.each(QUOTAS)('$quotaName', ({ quotaName, limit, code, callService }) => {
  it(`allows ${limit} a day`, async () => {
    await setQuotaUsage('ann', quotaName, limit - 1);
    await callService('bob');

    await expect(callService('cat')).rejects.toMatchObject({ code });
  });

  it('resets at midnight UTC', async () => {
    await setQuotaUsage('ann', quotaName, limit);
    advanceTime({ hours: 12 });

    await callService('bob');

    expect(await getDocument(`rateLimits/ann_${quotaName}`)).toMatchObject({ usedCount: 1 });
  });
});

it('refuses a usage whose last unit another request consumes before the commit', async () => {
  const usage = { userId: 'ann', quotaName: 'reports' };
  await setQuotaUsage('ann', 'reports', 19);
  runBeforeNextCommit(() => consumeQuota(context, usage));

  await expect(consumeQuota(context, usage)).rejects.toMatchObject({
    code: 'report_limit_reached',
  });
});
