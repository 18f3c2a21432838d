import { readConfig } from './config';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key-1',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-1',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'help@example.com',
};

beforeEach(() => {
  Object.assign(process.env, VARIABLES);
});

it('reads the configuration from the environment', () => {
  expect(readConfig()).toEqual({
    firebaseOptions: { apiKey: 'key-1', projectId: 'project-1' },
    links: { supportEmail: 'help@example.com' },
  });
});

it.each(Object.keys(VARIABLES))('names %s when it is blank', name => {
  process.env[name] = ' ';

  expect(readConfig).toThrow(`${name} is not set`);
});
