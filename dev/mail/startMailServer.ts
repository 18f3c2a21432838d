import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { MAIL_SERVER_HOST, MAIL_SERVER_PORT } from './mailServerAddress';

const server = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onData(stream, { envelope }, callback) {
    simpleParser(stream).then(({ subject, text }) => {
      const recipients = envelope.rcptTo.map(({ address }) => address).join(', ');
      console.log(`\nTo: ${recipients}\nSubject: ${subject}\n\n${text}`);
      callback();
    }, callback);
  },
});

server.listen(MAIL_SERVER_PORT, MAIL_SERVER_HOST, () =>
  console.log(`SMTP server on ${MAIL_SERVER_HOST}:${MAIL_SERVER_PORT} prints each e-mail here.`),
);
