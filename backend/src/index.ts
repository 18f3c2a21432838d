import { FUNCTIONS_REGION } from '@poppet/core';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString, projectID } from 'firebase-functions/params';
import { GatewayPushSender } from './adapters/gatewayPushSender';
import { SmtpMailer } from './adapters/smtpMailer';
import { parseConfig } from './config';
import { createFunctions } from './createFunctions';
import { DEFAULT_FUNCTION_OPTIONS } from './handlers/functionOptions';

// Deployment asks for each declared parameter, and provides it as an environment variable.
defineString('APP_DOWNLOAD_URL', { description: 'HTTPS page that invite pages link to' });
defineString('MAIL_FROM', { description: 'Sender address of invite and report e-mails' });
defineString('SUPPORT_EMAIL', { description: 'Address that receives abuse reports' });
setGlobalOptions({
  ...DEFAULT_FUNCTION_OPTIONS,
  region: FUNCTIONS_REGION,
  secrets: [defineSecret('SMTP_URL'), defineSecret('PUSH_GATEWAY_URL')],
});

export = createFunctions(() => {
  const config = parseConfig(process.env);
  return {
    mailer: new SmtpMailer({ smtpUrl: config.SMTP_URL, from: config.MAIL_FROM }),
    pushSender: new GatewayPushSender(config.PUSH_GATEWAY_URL),
    loadRenderer: () => import('./rendererEntry.js'),
    functionsUrl: `https://${FUNCTIONS_REGION}-${projectID.value()}.cloudfunctions.net`,
    appDownloadUrl: config.APP_DOWNLOAD_URL,
    supportEmail: config.SUPPORT_EMAIL,
  };
});
