import { createTransport } from 'nodemailer';
import type { Email, Mailer } from '../services/context';

/** Shorter than the app's request timeout, so that the app receives the failure. */
const SMTP_TIMEOUT_MS = 10_000;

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

  async sendEmail(email: Email): Promise<void> {
    await this.transport.sendMail({ ...email });
  }
}
