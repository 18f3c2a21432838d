import {
  MAX_OUTFIT_COUNT,
  DAILY_LIMITS,
  getErrorCode,
  MAX_DISPLAY_NAME_LENGTH,
  EDIT_WINDOW_MINUTES,
  MAX_EVENT_BODY_LENGTH,
  MAX_EVENTS_PER_MINUTE,
  MAX_PHOTO_BYTES,
  MAX_VOICE_DURATION_MS,
  MIN_DISPLAY_NAME_LENGTH,
  MIN_PASSWORD_LENGTH,
  MIN_SEARCH_LENGTH,
  type ErrorCode,
} from '@poppet/core';

const MAX_VOICE_MINUTES = MAX_VOICE_DURATION_MS / 60_000;
const MAX_PHOTO_MEGABYTES = MAX_PHOTO_BYTES / 1024 / 1024;

export const ERROR_TEXT: Record<ErrorCode, string> = {
  offline: 'Connection needed',
  timeout: 'That took too long. Try again.',
  unknown: 'Something went wrong on our side. Try again.',
  invalid_request: "That didn't work. Update Poppet and try again.",
  unauthenticated: 'Your session has ended. Sign in again.',
  recent_sign_in_required: 'Enter your password again to continue.',

  invalid_email: 'Enter an e-mail address like name@example.com',
  email_in_use: 'This e-mail already has an account',
  invalid_credentials: "That e-mail and password don't match",
  weak_password: `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  too_many_attempts: 'Too many attempts. Wait a few minutes and try again.',
  account_disabled: 'This account has been suspended.',
  profile_missing: 'Finish setting up your account first.',
  display_name_too_short: `Use at least ${MIN_DISPLAY_NAME_LENGTH} characters`,
  display_name_too_long: `Use ${MAX_DISPLAY_NAME_LENGTH} characters or fewer`,
  display_name_invalid_characters:
    "Start with a letter or number, then use letters, numbers, spaces and ' . _ -",
  display_name_taken: 'That name is taken. Try another.',
  inviter_not_found: "We can't find that name. Check it, or leave this empty.",

  user_not_found: "We can't find that person.",
  self_target: "That's you!",
  user_blocked: 'You blocked this person. Unblock them in Settings first.',
  not_friends: "You aren't friends with this person.",
  search_too_short: `Type at least ${MIN_SEARCH_LENGTH} characters`,
  search_limit_reached: "You've reached today's search limit. Try again tomorrow.",
  contact_limit_reached: "You've checked a lot of contacts today. Try again tomorrow.",
  friend_request_not_found: 'That request is no longer waiting.',
  friend_request_cooldown: "You've asked this person recently. Try again in a few weeks.",
  friend_request_limit_reached: `You can send ${DAILY_LIMITS.friendRequests} friend requests a day. Try again tomorrow.`,
  report_limit_reached: `You can send ${DAILY_LIMITS.reports} reports a day. You can still block this person.`,
  invite_cooldown: 'You already invited this address in the last week',
  invite_limit_reached: `You can send ${DAILY_LIMITS.inviteEmails} invites a day. Try again tomorrow.`,
  invite_delivery_failed: "We couldn't send that invite. Check the address and try again.",
  private_mode_enabled: 'Turn off Private Chats Only in Settings to meet someone new.',

  conversation_not_found: "This chat isn't available.",
  conversation_read_only: 'This chat is read-only.',
  event_not_found: 'That message is no longer here.',
  event_not_deletable: 'You can only unsend your own messages and photos.',
  event_not_editable: 'You can only edit your own text messages.',
  edit_window_expired: `A message can be edited for ${EDIT_WINDOW_MINUTES} minutes.`,
  send_rate_exceeded: `That's over ${MAX_EVENTS_PER_MINUTE} messages a minute. The rest will follow.`,
  event_refused: "This message couldn't be sent.",
  body_too_long: `A message can have up to ${MAX_EVENT_BODY_LENGTH} characters.`,
  photo_too_large: `That photo is larger than ${MAX_PHOTO_MEGABYTES} MB.`,
  photo_unsupported_format: 'Only JPEG and PNG photos can be sent.',
  photo_unreadable: "We couldn't open that photo. Try another.",
  photo_limit_reached: `You can send ${DAILY_LIMITS.photoUploads} photos a day. Try again tomorrow.`,
  voice_too_long: `A voice message can be up to ${MAX_VOICE_MINUTES} minutes long.`,
  voice_unreadable: "We couldn't open that voice message.",
  voice_limit_reached: `You can send ${DAILY_LIMITS.voiceUploads} voice messages a day. Try again tomorrow.`,
  microphone_unavailable: "We couldn't record. A call or another app may be using the microphone.",
  media_not_found: "That's no longer available.",
  camera_unavailable: "The camera isn't available on this phone.",

  item_not_found: "That item isn't available.",
  item_not_owned: "You don't own that item yet. Find it in the Store.",
  item_wrong_slot: "That item can't be worn there.",
  outfit_limit_reached: `You can keep ${MAX_OUTFIT_COUNT} outfits. Remove one first.`,
  item_already_owned: 'You already own this.',
  gift_out_of_stock: 'You have none of that gift left.',
  insufficient_coins: 'Not enough coins',
};

export function getErrorText(error: unknown): string {
  return ERROR_TEXT[getErrorCode(error)];
}
