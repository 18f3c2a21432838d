import { createContext } from '@poppet/backend/src/createContext';
import { runMigrations } from '@poppet/backend/src/migrations/runMigrations';
import { publishCatalog } from '@poppet/backend/src/services/catalog/publishCatalog';
import type { ServiceContext } from '@poppet/backend/src/services/context';
import { updateChatSettings } from '@poppet/backend/src/services/conversations/updateChatSettings';
import { sendFriendRequest } from '@poppet/backend/src/services/friendships/sendFriendRequest';
import { reportUser } from '@poppet/backend/src/services/safety/reportUser';
import { initializeApp } from 'firebase-admin/app';
import { devEnvironment } from '../backend/devEnvironment';
import { backdateContext } from './backdatedContext';
import { DEMO_ACCOUNTS, DEMO_PASSWORD, getDemoEmail } from './demoAccounts';
import { DEMO_CHATS, DEMO_FRIEND_REQUEST, DEMO_REPORT } from './demoChats';
import { seedAccount } from './seedAccount';
import { seedChat } from './seedChat';

async function seedDemoDataOnce(context: ServiceContext): Promise<void> {
  const markerRef = context.database.firestore.doc('devSeeds/demoData');
  if ((await markerRef.get()).exists) return;

  await Promise.all(DEMO_ACCOUNTS.map(account => seedAccount(context, account)));
  for (const chat of DEMO_CHATS) await seedChat(context, chat);
  const { requesterId, recipientId } = DEMO_FRIEND_REQUEST;
  await sendFriendRequest(backdateContext(context, { minutes: 25 }), requesterId, {
    userId: recipientId,
  });
  await updateChatSettings(context, 'ruby', { conversationId: 'mika_ruby', isPinned: true });
  await updateChatSettings(context, 'ruby', { conversationId: 'ruby_sam', mute: 'always' });
  // The mail server may not be listening yet.
  const mailer = { sendEmail: async () => {} };
  await reportUser({ ...context, mailer }, DEMO_REPORT.reporterId, DEMO_REPORT);
  await markerRef.set({ createdAt: context.getTime() });
}

async function seedEmulators(): Promise<void> {
  for (const name of ['FIRESTORE_EMULATOR_HOST', 'FIREBASE_AUTH_EMULATOR_HOST']) {
    if (!process.env[name]) throw new Error(`${name} is not set: use \`firebase emulators:exec\``);
  }
  const context = createContext(initializeApp(), devEnvironment);
  await publishCatalog(context.database);
  await runMigrations(context);
  await seedDemoDataOnce(context);

  console.log(`\nPreview:     ${devEnvironment.appDownloadUrl}`);
  console.log(`Test logins: ${DEMO_ACCOUNTS.map(getDemoEmail).join(', ')}`);
  console.log(`Password:    ${DEMO_PASSWORD}\n`);
}

void seedEmulators();
