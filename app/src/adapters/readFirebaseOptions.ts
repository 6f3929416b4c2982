import type { FirebaseOptions } from 'firebase/app';

declare const process: { env: Record<string, string | undefined> };

function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`The setting ${name} is missing. Set it in app/.env before building.`);
  return value;
}

/** Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions, so each name is written twice. */
export function readFirebaseOptions(): FirebaseOptions {
  return {
    apiKey: requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
    projectId: requireSetting('EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
  };
}
