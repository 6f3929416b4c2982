import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

export interface FirebaseServices {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** The address of the `handleHttpRequest` function, with no trailing slash. */
  httpBaseUrl: string;
}
