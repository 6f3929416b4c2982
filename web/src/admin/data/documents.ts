import {
  getCalendarDate,
  canReadCollection,
  sortRecords,
  type AdminCollectionName,
  type ArchivableCollectionName,
  type CollectionName,
  type CollectionTypes,
  type DateRange,
} from '@kezek/domain';
import { useSuspenseQueries, useSuspenseQuery } from '@tanstack/react-query';
import {
  collection,
  getCountFromServer,
  getDocsFromServer,
  query,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import { useMemo, useState } from 'react';
import { useFirebase, useSession } from './contexts';

/** The business's calendar date when the component was mounted. */
export function useToday(): string {
  const { business } = useSession();
  return useState(() => getCalendarDate(Date.now(), business.timezone))[0];
}

/** Suspends until loaded. `dateRange` filters by the `date` field. A disabled module's collection is empty. */
export function useDocuments<Name extends CollectionName>(name: Name, dateRange?: DateRange): CollectionTypes[Name][] {
  const { firestore } = useFirebase();
  const session = useSession();
  const isReadable = canReadCollection(session, name);

  async function fetchDocuments(): Promise<CollectionTypes[Name][]> {
    if (!isReadable) return [];

    const filters = dateRange ? [where('date', '>=', dateRange.startDate), where('date', '<=', dateRange.endDate)] : [];
    const snapshot = await getDocsFromServer(
      query(collection(firestore, 'businesses', session.business.id, name), ...filters),
    );
    return snapshot.docs.map((document) => document.data() as CollectionTypes[Name]);
  }

  return useSuspenseQuery({ queryKey: [session.business.id, name, dateRange, isReadable], queryFn: fetchDocuments })
    .data;
}

/** In display order. */
export function useActiveRecords<Name extends ArchivableCollectionName>(name: Name): CollectionTypes[Name][] {
  const records = useDocuments(name);
  return useMemo(() => sortRecords(records.filter((record) => !record.isArchived)), [records]);
}

function getCurrentRecordFilters(name: AdminCollectionName, today: string): QueryConstraint[] {
  if (name === 'employees') return [where('isActive', '==', true)];
  if (name === 'shifts') return [where('date', '>=', today)];
  return name === 'checkPoints' ? [] : [where('isArchived', '==', false)];
}

/** Counts each collection's active records; for shifts, those from today on. */
export function useCurrentRecordCounts(names: AdminCollectionName[]): number[] {
  const { firestore } = useFirebase();
  const { business } = useSession();
  const today = useToday();

  async function fetchCount(name: AdminCollectionName): Promise<number> {
    const collectionRef = collection(firestore, 'businesses', business.id, name);
    const snapshot = await getCountFromServer(query(collectionRef, ...getCurrentRecordFilters(name, today)));
    return snapshot.data().count;
  }

  const queries = names.map((name) => ({ queryKey: [business.id, name, 'count'], queryFn: () => fetchCount(name) }));
  return useSuspenseQueries({ queries }).map((result) => result.data);
}
