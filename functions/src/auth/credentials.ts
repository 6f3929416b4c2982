import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

/** Server-only and keyed by E.164 number, so that a phone number belongs to one active account. */
export interface Credential {
  businessId: string;
  employeeId: string;
  pinHash: string;
}

export function getCredentialRef(firestore: Firestore, phone: string): DocumentReference<Credential, Credential> {
  return firestore.collection('credentials').doc(phone) as DocumentReference<Credential, Credential>;
}
