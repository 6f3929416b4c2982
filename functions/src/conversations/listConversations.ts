import { instantSchema, isPermissionEnabled, MINUTE_MS, THREAD_PERMISSIONS, type Thread } from '@kezek/domain';
import { z } from 'zod';
import { queryDocumentsUnlocked } from '../database/documents';
import type { BusinessContext } from '../pipeline/context';

const PAGE_SIZE = 100;

/** `lastMessageAt` is assigned before its transaction commits, so each poll repeats the end of the previous one. */
const POLL_OVERLAP_MS = MINUTE_MS;

export const conversationQuerySchema = z.object({ since: z.string().transform(Number).pipe(instantSchema).default(0) });

interface ConversationPage {
  conversations: Pick<Thread, 'threadType' | 'threadId' | 'messageCount'>[];
  hasMore: boolean;
  nextSince: number;
}

/** Lists one page of the conversations whose last message is at or after `since`, least recently active first. */
export async function listConversations(
  { collections, business, nowMs }: BusinessContext,
  { since }: z.output<typeof conversationQuerySchema>,
): Promise<ConversationPage> {
  const threads = await queryDocumentsUnlocked(
    collections.threads
      .where('lastMessageAt', '>=', since)
      .orderBy('lastMessageAt')
      .limit(PAGE_SIZE + 1),
  );

  return {
    conversations: threads
      .slice(0, PAGE_SIZE)
      .filter(({ threadType }) => isPermissionEnabled(business, THREAD_PERMISSIONS[threadType]))
      .map(({ threadType, threadId, messageCount }) => ({ threadType, threadId, messageCount })),
    hasMore: threads.length > PAGE_SIZE,
    nextSince: threads[PAGE_SIZE]?.lastMessageAt ?? nowMs - POLL_OVERLAP_MS,
  };
}
