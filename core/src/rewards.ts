export const SIGN_UP_COINS = 100;
export const DAILY_LOGIN_COINS = 10;
export const INVITE_COINS = 50;
export const MAX_REWARDED_INVITE_COUNT = 10;
export const STREAK_COINS = 5;
export const STREAK_EVENT_COUNT = 20;
