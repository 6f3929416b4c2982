import type { CollectionReference, Transaction } from 'firebase-admin/firestore';

/** Returns the documents that exist, in the order of `ids`. Takes one round trip, or none if `ids` is empty. */
export async function getDocumentsByIds<Data>(
  transaction: Transaction,
  collection: CollectionReference<Data>,
  ids: readonly string[],
): Promise<Data[]> {
  if (ids.length === 0) return [];

  const snapshots = await transaction.getAll(...ids.map((id) => collection.doc(id)));
  return snapshots.flatMap((snapshot) => snapshot.data() ?? []);
}
