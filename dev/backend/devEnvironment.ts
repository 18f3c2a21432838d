import { SmtpMailer } from '@poppet/backend/src/adapters/smtpMailer';
import type { Environment } from '@poppet/backend/src/services/context';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { MAIL_SERVER_HOST, MAIL_SERVER_PORT } from '../mail/mailServerAddress';
import { FakePushSender } from './fakePushSender';

export const devEnvironment = {
  mailer: new SmtpMailer({
    smtpUrl: `smtp://${MAIL_SERVER_HOST}:${MAIL_SERVER_PORT}`,
    from: 'hello@poppet.test',
  }),
  pushSender: new FakePushSender(path.join(tmpdir(), 'poppet-pushes')),
  appDownloadUrl: 'http://localhost:8081',
  supportEmail: 'support@poppet.test',
} satisfies Environment;
