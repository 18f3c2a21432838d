import { SmtpMailer } from '@poppet/backend/src/adapters/smtpMailer';
import type { Environment } from '@poppet/backend/src/services/context';
import { DEFAULT_PORTS, getFunctionsUrl } from '../emulatorAddresses';
import { MAIL_SERVER_HOST, MAIL_SERVER_PORT } from '../mail/mailServerAddress';
import { FakePushSender, PUSH_DIRECTORY } from './fakePushSender';

export const devEnvironment = {
  mailer: new SmtpMailer({
    smtpUrl: `smtp://${MAIL_SERVER_HOST}:${MAIL_SERVER_PORT}`,
    from: 'hello@poppet.test',
  }),
  pushSender: new FakePushSender(PUSH_DIRECTORY),
  loadRenderer: () => import('./rendererEntry.js'),
  functionsUrl: getFunctionsUrl('localhost', DEFAULT_PORTS.functions),
  appDownloadUrl: 'http://localhost:8081',
  supportEmail: 'support@poppet.test',
} satisfies Environment;
