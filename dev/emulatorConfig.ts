import { FUNCTIONS_REGION } from '@kezek/domain';
import firebaseConfig from '../firebase.json';

/** The `demo-` prefix tells the Firebase CLI and SDKs that no real project exists. */
export const EMULATOR_PROJECT_ID = 'demo-kezek';

export interface EmulatorAddress {
  host: string;
  authPort: number;
  firestorePort: number;
  functionsPort: number;
}

export const LOCAL_EMULATORS: EmulatorAddress = {
  host: '127.0.0.1',
  authPort: firebaseConfig.emulators.auth.port,
  firestorePort: firebaseConfig.emulators.firestore.port,
  functionsPort: firebaseConfig.emulators.functions.port,
};

/** The address of the `handleHttpRequest` function. */
export function getHttpBaseUrl({ host, functionsPort }: EmulatorAddress = LOCAL_EMULATORS): string {
  return `http://${host}:${functionsPort}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}/handleHttpRequest`;
}
