import { FUNCTIONS_REGION } from '@kezek/domain';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { FirebaseServices } from '../services/FirebaseServices';

export function createFirebaseServices(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseServices {
  const app = initializeApp(options, appName);

  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
    httpBaseUrl: `https://${FUNCTIONS_REGION}-${options.projectId}.cloudfunctions.net/handleHttpRequest`,
  };
}
