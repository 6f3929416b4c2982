import type { CollectionName, CollectionTypes } from '@kezek/domain';
import type { QueryKey } from '@tanstack/react-query';
import {
  collection,
  limit,
  orderBy,
  query,
  where,
  type DocumentReference,
  type OrderByDirection,
  type Query,
  type WhereFilterOp,
} from 'firebase/firestore';

export const LIVE_QUERY_KEY_PREFIX = 'live';

type FieldName<Name extends CollectionName> = Name extends unknown ? keyof CollectionTypes[Name] & string : never;

/** A query as plain data, so that it is its own cache key. Bound it by status, date or `limit`. */
export interface QueryDescriptor<Name extends CollectionName = CollectionName> {
  collection: Name;
  where?: [field: FieldName<Name>, operator: WhereFilterOp, value: unknown][];
  orderBy?: [field: FieldName<Name>, direction: OrderByDirection];
  limit?: number;
}

/** A query, or a document by its path below the business; the empty path is the business itself. */
export type LiveTarget = QueryDescriptor | { documentPath: [] | [CollectionName, string] };

export function getQueryKey(target: LiveTarget | null): QueryKey {
  return [LIVE_QUERY_KEY_PREFIX, target];
}

export function buildFirestoreQuery<Name extends CollectionName>(
  businessRef: DocumentReference,
  descriptor: QueryDescriptor<Name>,
): Query {
  return query(
    collection(businessRef, descriptor.collection),
    ...(descriptor.where ?? []).map((filter) => where(...filter)),
    ...(descriptor.orderBy ? [orderBy(...descriptor.orderBy)] : []),
    ...(descriptor.limit ? [limit(descriptor.limit)] : []),
  );
}
