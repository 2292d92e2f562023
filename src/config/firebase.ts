export interface FirebaseConfig {
  apiKey: string;
  authDomain: string;
  projectId: string;
  appId: string;
}

function required(name: string, value: string | undefined): string {
  if (value) return value;
  throw new Error(
    `EXPO_PUBLIC_FIREBASE_${name} is not set. Copy .env.example to .env, fill it in and build again.`,
  );
}

/** Expo inlines each variable at build time, so each must be written out in full. */
export function readFirebaseConfig(): FirebaseConfig {
  return {
    apiKey: required('API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
    authDomain: required('AUTH_DOMAIN', process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN),
    projectId: required('PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
    appId: required('APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
  };
}
