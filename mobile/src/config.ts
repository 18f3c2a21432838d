import type { AppLinks } from './services/appServices';

declare const process: { env: Record<string, string | undefined> };

export interface AppConfig {
  firebaseOptions: { apiKey: string; projectId: string };
  links: AppLinks;
}

/** Throws an error that names the variable if a value of `.env.example` is missing. */
export function readConfig(): AppConfig {
  // The bundler inlines a variable only where the source spells out `process.env.NAME`.
  const variables = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_SUPPORT_EMAIL: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
  };

  function requireVariable(name: keyof typeof variables): string {
    const value = variables[name]?.trim();
    if (!value) throw new Error(`${name} is not set. Add it to mobile/.env and rebuild.`);
    return value;
  }

  return {
    firebaseOptions: {
      apiKey: requireVariable('EXPO_PUBLIC_FIREBASE_API_KEY'),
      projectId: requireVariable('EXPO_PUBLIC_FIREBASE_PROJECT_ID'),
    },
    links: { supportEmail: requireVariable('EXPO_PUBLIC_SUPPORT_EMAIL') },
  };
}
