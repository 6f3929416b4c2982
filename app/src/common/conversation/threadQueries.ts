import type { Message, Thread, ThreadReference, ThreadType } from '@kezek/domain';
import { combineQueries } from '../../data/queries/combineQueries';
import { useLiveQuery, type LiveQuery } from '../../data/queries/useLiveQuery';
import { usePagedLiveQuery, type PagedLiveQuery } from '../../data/queries/usePagedLiveQuery';

const MESSAGE_PAGE_SIZE = 30;
const THREAD_PAGE_SIZE = 30;

function buildThreadFilters({ threadType, threadId }: ThreadReference): [keyof ThreadReference, '==', string][] {
  return [
    ['threadType', '==', threadType],
    ['threadId', '==', threadId],
  ];
}

/** `data` is null before the first message. It is a query because the rules refuse a get of a missing thread. */
export function useThread(reference: ThreadReference): LiveQuery<Thread | null> {
  const threads = useLiveQuery({ collection: 'threads', where: buildThreadFilters(reference), limit: 1 });
  return combineQueries([threads], ([thread]) => thread ?? null);
}

/** The most recently active first. */
export function useRecentThreads(threadType: ThreadType): PagedLiveQuery<Thread> {
  return usePagedLiveQuery(
    { collection: 'threads', where: [['threadType', '==', threadType]], orderBy: ['lastMessageAt', 'desc'] },
    THREAD_PAGE_SIZE,
  );
}

/** Newest first. */
export function useMessages(reference: ThreadReference): PagedLiveQuery<Message> {
  return usePagedLiveQuery(
    { collection: 'messages', where: buildThreadFilters(reference), orderBy: ['sequenceNumber', 'desc'] },
    MESSAGE_PAGE_SIZE,
  );
}
