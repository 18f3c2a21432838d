export const PUSH_SERVER_PORT = 8088;
