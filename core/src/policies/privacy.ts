import { REPORTED_EVENT_COUNT } from '../documents/report';
import {
  CLOSED_REPORT_RETENTION_DAYS,
  INVITE_LIFETIME_DAYS,
  INVITE_LINK_RETENTION_DAYS,
  MATCH_RETENTION_DAYS,
  NOTIFICATION_RETENTION_DAYS,
  UNUSED_UPLOAD_RETENTION_DAYS,
} from '../limits';
import type { Policy } from './policy';

/** Update this text whenever the server or the phone stores something new. */
export const PRIVACY_POLICY = {
  title: 'Privacy',
  summary: 'No ads and no trackers',
  topics: [
    {
      id: 'storedData',
      title: 'What we store',
      text: `Your e-mail, display name, avatar, outfits, mood, settings, friends, requests, matches, blocks, invites, chats, coins and items. Also your time zone, when you were last active, a daily count of your messages for streaks, the number of days on which you and each friend both wrote, whether you confirmed your age, and a token for each phone that gets your notifications. Your Notifications list keeps ${NOTIFICATION_RETENTION_DAYS} days.`,
    },
    {
      id: 'visibility',
      title: 'What others see',
      text: "A match, or anyone who looks you up, sees your name, avatar and mood. Friends see when you were last active, and a chat shows when you type and what you've seen, unless you turn these off in Settings. We never show your e-mail to anyone who doesn't know it. Once it is verified, someone who does can find you.",
    },
    {
      id: 'chats',
      title: 'Chats, photos and voice',
      text: `A chat is shown only to its two members, unless one of them reports it. It is stored on our servers, indexed so that you can search it, and is not end-to-end encrypted. A photo loses its location data before it leaves your phone. Each photo and voice message gets a secret link that anyone who has it can open. An upload that is never sent is deleted after ${UNUSED_UPLOAD_RETENTION_DAYS} days.`,
    },
    {
      id: 'removedContent',
      title: 'Unsending and editing',
      text: `Between friends, what you unsend or edit leaves our servers at once, unless it was already reported. In a chat with a match, we keep the original for ${MATCH_RETENTION_DAYS} days, hidden from both of you, in case it is reported. We can't take back a copy that someone saved.`,
    },
    {
      id: 'blocks',
      title: 'Blocking',
      text: "Someone you block isn't told. Nothing they send reaches you, and they keep seeing the name, avatar and mood that you had at the time.",
    },
    {
      id: 'reports',
      title: 'Reports',
      text: `A report gives our team the reason, both accounts, a copy of your last ${REPORTED_EVENT_COUNT} messages with their photos and voice, and what the other person removed from a match chat. We delete it ${CLOSED_REPORT_RETENTION_DAYS} days after we have dealt with it.`,
    },
    {
      id: 'invites',
      title: 'Contacts and invites',
      text: `If you allow it, your contacts' e-mail addresses are checked for accounts and not stored. Their names and numbers stay on your phone. We keep an address that you invite for ${INVITE_LIFETIME_DAYS} days. If its owner joins, you get coins and they get your friend request. It shows you their name once they accept.`,
    },
    {
      id: 'sharing',
      title: 'Invite links and GIFs',
      text: `Anyone who has one of your invite links sees your name and avatar. A link lasts ${INVITE_LINK_RETENTION_DAYS} days, unless you turn it off. A friend can share an animation from your chat as a GIF, which shows your avatar, and no name or message. We keep it under a secret link for about a day.`,
    },
    {
      id: 'abusePrevention',
      title: 'Preventing abuse',
      text: 'We keep a scrambled code in place of an address that was invited, earned someone coins or was suspended, so that limits and opt-outs still work after an account is deleted. The counts behind daily limits, including name checks and wrong invite codes from your network, last two days.',
    },
    {
      id: 'providers',
      title: 'Who helps us',
      text: "Google Firebase hosts accounts and data, and logs the network address of each request. Apple or Google delivers notifications, which include a friend's message unless you turn previews off. An e-mail provider delivers invites. When the app fails, it tells us where in its code, with no message, name or address.",
    },
    {
      id: 'device',
      title: 'On your phone',
      text: 'Your profile, friends, recent chats, drafts and unsent messages are saved so that Poppet works offline. Signing out removes them.',
    },
    {
      id: 'deletion',
      title: 'Deleting your account',
      text: `Delete account in Settings removes your profile, e-mail, friendships, coins and items. What you sent stays with the other person, from "Deleted user", unless you choose "Also erase what I sent". A chat is deleted once both of you are. Reports stay, and so does what you erase from a match chat, for ${MATCH_RETENTION_DAYS} days.`,
    },
  ],
} as const satisfies Policy;
