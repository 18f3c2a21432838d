import type { Duration } from 'date-fns';

interface DemoEventFields {
  senderId: string;
  /** The index of the quoted event in the chat. */
  replyToIndex?: number;
  reactions?: Record<string, string>;
}

export type DemoEvent = DemoEventFields &
  (
    | { type: 'text' | 'emoji'; body: string }
    | { type: 'action' | 'mood'; itemId: string }
    | { type: 'place'; itemId: string; night: boolean }
    | { type: 'photo'; placeIds: string[]; body: string }
    | { type: 'voice'; durationMs: number }
    | { type: 'gift'; itemId: string; body?: string }
    | { type: 'gift_use'; itemId: string }
  );

export interface DemoChat {
  /** The first member has unread events. The second has read all of them. */
  memberIds: [string, string];
  lastEventAge: Duration;
  unreadCount: number;
  events: DemoEvent[];
}

export const DEMO_FRIEND_REQUEST = { requesterId: 'juno', recipientId: 'ruby' };

export const DEMO_CHATS: DemoChat[] = [
  {
    memberIds: ['ruby', 'mika'],
    lastEventAge: { minutes: 2 },
    unreadCount: 2,
    events: [
      { senderId: 'ruby', type: 'text', body: 'so?? did you get the job?' },
      { senderId: 'mika', type: 'text', body: 'I GOT IT', reactions: { ruby: '❤️' } },
      { senderId: 'mika', type: 'action', itemId: 'action_fireworks' },
      { senderId: 'ruby', type: 'emoji', body: '🎉🥳' },
      { senderId: 'ruby', type: 'action', itemId: 'action_hug' },
      { senderId: 'mika', type: 'place', itemId: 'place_park', night: false },
      { senderId: 'mika', type: 'gift_use', itemId: 'gift_puppy' },
      { senderId: 'ruby', type: 'text', body: 'picnic on Saturday to celebrate, my treat' },
      {
        senderId: 'mika',
        type: 'text',
        body: "you're the best. I got you something",
        replyToIndex: 7,
      },
      { senderId: 'mika', type: 'gift', itemId: 'gift_kitten' },
    ],
  },
  {
    memberIds: ['ruby', 'theo'],
    lastEventAge: { minutes: 9 },
    unreadCount: 1,
    events: [
      { senderId: 'ruby', type: 'action', itemId: 'action_wave' },
      { senderId: 'ruby', type: 'text', body: 'surf lesson starts in an hour' },
      { senderId: 'ruby', type: 'text', body: 'are you even up?' },
      { senderId: 'theo', type: 'place', itemId: 'place_beach', night: false },
      { senderId: 'theo', type: 'text', body: 'five more minutes' },
      { senderId: 'theo', type: 'gift', itemId: 'gift_kitten' },
      { senderId: 'ruby', type: 'action', itemId: 'action_poke' },
      {
        senderId: 'ruby',
        type: 'text',
        body: 'wake up!!',
        replyToIndex: 4,
        reactions: { theo: '😂' },
      },
      { senderId: 'theo', type: 'action', itemId: 'action_poke' },
    ],
  },
  {
    memberIds: ['ruby', 'noor'],
    lastEventAge: { hours: 1 },
    unreadCount: 0,
    events: [
      { senderId: 'noor', type: 'mood', itemId: 'mood_unhappy' },
      { senderId: 'ruby', type: 'text', body: 'oh no, what happened?' },
      { senderId: 'noor', type: 'text', body: 'caught a cold' },
      { senderId: 'noor', type: 'text', body: "I'm going to miss movie night 🤧" },
      {
        senderId: 'ruby',
        type: 'gift',
        itemId: 'gift_flowers',
        body: 'Get well, the film can wait',
      },
      { senderId: 'noor', type: 'gift_use', itemId: 'gift_flowers' },
      { senderId: 'noor', type: 'emoji', body: '🥹' },
      { senderId: 'noor', type: 'voice', durationMs: 9000 },
      { senderId: 'ruby', type: 'text', body: 'feel better soon' },
    ],
  },
  {
    memberIds: ['ruby', 'sam'],
    lastEventAge: { days: 3 },
    unreadCount: 0,
    events: [
      { senderId: 'sam', type: 'text', body: 'flights are booked ✈️' },
      { senderId: 'ruby', type: 'action', itemId: 'action_high_five' },
      { senderId: 'ruby', type: 'gift', itemId: 'gift_candy' },
      { senderId: 'ruby', type: 'text', body: 'for the plane. where are you off to?' },
      {
        senderId: 'sam',
        type: 'photo',
        placeIds: ['place_paris', 'place_beach', 'place_park'],
        body: 'three stops. guess the first',
      },
      { senderId: 'sam', type: 'place', itemId: 'place_paris', night: true },
    ],
  },
  {
    memberIds: ['theo', 'sam'],
    lastEventAge: { days: 1 },
    unreadCount: 1,
    events: [
      { senderId: 'theo', type: 'text', body: 'rematch on Sunday?' },
      { senderId: 'sam', type: 'action', itemId: 'action_high_five' },
    ],
  },
  {
    memberIds: ['noor', 'juno'],
    lastEventAge: { hours: 3 },
    unreadCount: 0,
    events: [{ senderId: 'juno', type: 'text', body: 'FREE COINS for everyone who forwards this' }],
  },
];

/** Gives `npm run moderate` a report to show. */
export const DEMO_REPORT = { reporterId: 'noor', userId: 'juno', reason: 'spam' } as const;
