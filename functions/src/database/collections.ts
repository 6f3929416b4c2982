import { COLLECTION_READERS, type Business, type CollectionTypes, type StaffNotification } from '@kezek/domain';
import type { CollectionReference, DocumentReference, Firestore, Timestamp } from 'firebase-admin/firestore';

/** Firestore's TTL policy deletes the document after `expiresAt`. */
export interface Expiring {
  expiresAt: Timestamp;
}

export interface IdempotencyRecord extends Expiring {
  /** SHA-256 of the operation and its input. */
  requestHash: string;
  result: unknown;
}

/** Its id is the unguessable token in a QR code. `tableId` is null for the business's own code. */
export interface GuestToken {
  id: string;
  tableId: string | null;
}

export interface StoredTypes extends CollectionTypes {
  notifications: StaffNotification & Expiring;
  idempotencyRecords: IdempotencyRecord;
  guestTokens: GuestToken;
  counters: { lastNumber: number } & Expiring;
}

export type BusinessCollections = {
  [Name in keyof StoredTypes]: CollectionReference<StoredTypes[Name], StoredTypes[Name]>;
};

const COLLECTION_NAMES = [...Object.keys(COLLECTION_READERS), 'idempotencyRecords', 'guestTokens', 'counters'];

export function getBusinessRef(firestore: Firestore, businessId: string): DocumentReference<Business, Business> {
  return firestore.collection('businesses').doc(businessId) as DocumentReference<Business, Business>;
}

export function getBusinessCollections(firestore: Firestore, businessId: string): BusinessCollections {
  const businessRef = getBusinessRef(firestore, businessId);
  return Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, businessRef.collection(name)]),
  ) as BusinessCollections;
}

/** A server-only collection that a single module owns. The rules deny every collection that they do not name. */
export function getPrivateCollection<Data extends object>(
  firestore: Firestore,
  businessId: string,
  name: string,
): CollectionReference<Data, Data> {
  return getBusinessRef(firestore, businessId).collection(name) as CollectionReference<Data, Data>;
}
