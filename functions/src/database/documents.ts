import { CommandError } from '@kezek/domain';
import type { DocumentReference, Query, Transaction } from 'firebase-admin/firestore';

export async function getOptionalDocument<Data>(
  transaction: Transaction,
  documentRef: DocumentReference<Data>,
): Promise<Data | undefined> {
  const snapshot = await transaction.get(documentRef);
  return snapshot.data();
}

export async function getRequiredDocument<Data>(
  transaction: Transaction,
  documentRef: DocumentReference<Data>,
): Promise<Data> {
  const data = await getOptionalDocument(transaction, documentRef);

  if (!data) {
    throw new CommandError('not_found', `Collection "${documentRef.parent.id}" has no document "${documentRef.id}".`);
  }
  return data;
}

export async function queryDocuments<Data>(transaction: Transaction, query: Query<Data>): Promise<Data[]> {
  const snapshot = await transaction.get(query);
  return snapshot.docs.map((document) => document.data());
}

/** Reads outside the transaction, for data that needs no lock, such as recipients or the menu. */
export async function queryDocumentsUnlocked<Data>(query: Query<Data>): Promise<Data[]> {
  const snapshot = await query.get();
  return snapshot.docs.map((document) => document.data());
}
