import { parseConfig } from './config';

const VARIABLES = {
  SMTP_URL: 'smtps://user:secret@smtp.example.com:465',
  PUSH_GATEWAY_URL: 'https://user:secret@push.example.com/api/push',
  APP_DOWNLOAD_URL: 'https://example.com/download',
  MAIL_FROM: 'hello@example.com',
  SUPPORT_EMAIL: 'support@example.com',
};

it('returns a complete configuration', () => {
  expect(parseConfig({ ...VARIABLES, PATH: '/bin' })).toEqual(VARIABLES);
});

it.each(Object.keys(VARIABLES))('names %s when it is missing', name => {
  expect(() => parseConfig({ ...VARIABLES, [name]: undefined })).toThrow(name);
});

it('names a URL with the wrong protocol', () => {
  expect(() => parseConfig({ ...VARIABLES, SMTP_URL: 'https://example.com' })).toThrow('SMTP_URL');
});
