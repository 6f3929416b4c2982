import { createFirebaseServices } from '@kezek/app/src/adapters/createFirebaseServices';
import type { FirebaseServices } from '@kezek/app/src/services/FirebaseServices';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { EMULATOR_PROJECT_ID, getHttpBaseUrl, type EmulatorAddress } from './emulatorConfig';

export function connectToEmulators(
  address: EmulatorAddress,
  persistence: Persistence,
  appName?: string,
): FirebaseServices {
  const { auth, firestore, functions } = createFirebaseServices(
    { projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator' },
    persistence,
    appName,
  );

  connectAuthEmulator(auth, `http://${address.host}:${address.authPort}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, address.host, address.firestorePort);
  connectFunctionsEmulator(functions, address.host, address.functionsPort);
  return { auth, firestore, functions, httpBaseUrl: getHttpBaseUrl(address) };
}
