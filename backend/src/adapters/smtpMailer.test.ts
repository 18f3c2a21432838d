import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { RecipientRejectedError } from '../services/context';
import { closeServer, listenOnLoopback } from '../testing/loopbackServer';
import { SmtpMailer } from './smtpMailer';

const EMAIL = {
  to: 'dan@example.com',
  subject: 'Zoë invited you',
  text: 'Привет',
  html: '<p>Привет</p>',
};
const RECIPIENT_ERRORS = {
  'unknown@example.com': new Error('mailbox unavailable'),
  'busy@example.com': Object.assign(new Error('try later'), { responseCode: 451 }),
};
let receivedEmails;
let mailer;

const server = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  allowInsecureAuth: true,
  onAuth: ({ username, password }, _session, callback) =>
    callback(null, { user: { username, password } }),
  onRcptTo: ({ address }, _session, callback) => callback(RECIPIENT_ERRORS[address]),
  async onData(stream, { envelope, user }, callback) {
    const recipients = envelope.rcptTo.map(({ address }) => address);
    receivedEmails.push({ ...(await simpleParser(stream)), recipients, user });
    callback();
  },
});

beforeAll(async () => {
  const smtpUrl = `smtp://poppet:p%40ss@${await listenOnLoopback(server)}`;
  mailer = new SmtpMailer({ smtpUrl, from: 'hello@poppet.test' });
});
afterAll(() => closeServer(server));
beforeEach(() => {
  receivedEmails = [];
});

it('delivers the text and HTML parts in any script', async () => {
  await mailer.sendEmail(EMAIL);

  expect(receivedEmails).toMatchObject([
    {
      recipients: ['dan@example.com'],
      from: { value: [{ name: 'Poppet', address: 'hello@poppet.test' }] },
      subject: 'Zoë invited you',
      text: 'Привет',
      html: '<p>Привет</p>',
    },
  ]);
});

it('authenticates with the credentials in the URL', async () => {
  await mailer.sendEmail(EMAIL);

  expect(receivedEmails).toMatchObject([{ user: { username: 'poppet', password: 'p@ss' } }]);
});

it('keeps a line break in the subject from starting a header', async () => {
  await mailer.sendEmail({ ...EMAIL, subject: 'Hi\r\nBcc: eve@example.com' });

  expect(receivedEmails).toMatchObject([
    { recipients: ['dan@example.com'], subject: 'Hi Bcc: eve@example.com' },
  ]);
});

it('rejects when the server refuses the recipient', async () => {
  const result = mailer.sendEmail({ ...EMAIL, to: 'unknown@example.com' });

  await expect(result).rejects.toThrow('mailbox unavailable');
  await expect(result).rejects.toBeInstanceOf(RecipientRejectedError);
});

it('does not blame the recipient for a temporary failure', async () => {
  const result = mailer.sendEmail({ ...EMAIL, to: 'busy@example.com' });

  await expect(result).rejects.not.toBeInstanceOf(RecipientRejectedError);
});

it('adds the headers for one-click unsubscribing', async () => {
  await mailer.sendEmail({ ...EMAIL, unsubscribeUrl: 'https://poppet.test/stop' });

  expect(receivedEmails[0].headerLines.map(({ line }) => line)).toEqual(
    expect.arrayContaining([
      'List-Unsubscribe: <https://poppet.test/stop>',
      'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
    ]),
  );
});
