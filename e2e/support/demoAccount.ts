import { DEMO_ACCOUNTS, DEMO_PASSWORD, getDemoEmail } from '@poppet/dev/seed/demoAccounts';

/** The seeded account with friends, chats and gifts. Tests share it, so they only read its data. */
export const DEMO_ACCOUNT = { email: getDemoEmail(DEMO_ACCOUNTS[0]), password: DEMO_PASSWORD };
