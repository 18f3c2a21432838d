export const MAIL_SERVER_HOST = '127.0.0.1';
export const MAIL_SERVER_PORT = 2525;
