import { createTransport } from 'nodemailer';
import { type Email, type Mailer, RecipientRejectedError } from '../services/context';

/** Shorter than the app's request timeout, so that the app receives the failure. */
const SMTP_TIMEOUT_MS = 10_000;
const FIRST_PERMANENT_REPLY_CODE = 500;

interface SmtpError extends Error {
  command?: string;
  responseCode?: number;
}

export class SmtpMailer implements Mailer {
  private readonly transport;

  constructor({ smtpUrl, from }: { smtpUrl: string; from: string }) {
    this.transport = createTransport(
      {
        url: smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: { name: 'Poppet', address: from } },
    );
  }

  async sendEmail({ unsubscribeUrl, ...message }: Email): Promise<void> {
    const headers = unsubscribeUrl
      ? {
          'List-Unsubscribe': `<${unsubscribeUrl}>`,
          'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
        }
      : undefined;
    try {
      await this.transport.sendMail({ ...message, headers });
    } catch (error) {
      const { command, responseCode = 0, message: reason } = error as SmtpError;
      const isRecipientRejected =
        command === 'RCPT TO' && responseCode >= FIRST_PERMANENT_REPLY_CODE;
      throw isRecipientRejected ? new RecipientRejectedError(reason) : error;
    }
  }
}
