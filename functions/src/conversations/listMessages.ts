import { sequenceNumberSchema, threadReferenceSchema, type Message } from '@kezek/domain';
import { z } from 'zod';
import { queryDocumentsUnlocked } from '../database/documents';
import type { BusinessContext } from '../pipeline/context';
import { assertThreadTypeEnabled } from './assertThreadTypeEnabled';

const PAGE_SIZE = 100;

export const messageQuerySchema = threadReferenceSchema.extend({
  after: z.string().transform(Number).pipe(sequenceNumberSchema).default(0),
});

interface PlatformMessage extends Pick<Message, 'sequenceNumber' | 'authorName' | 'text' | 'photoIds' | 'at'> {
  sender: 'client' | 'staff';
}

function toPlatformMessage({ sequenceNumber, authorId, authorName, text, photoIds, at }: Message): PlatformMessage {
  return { sequenceNumber, sender: authorId === null ? 'client' : 'staff', authorName, text, photoIds, at };
}

/** Lists one page of the messages whose sequence number is above `after`, oldest first. */
export async function listMessages(
  context: BusinessContext,
  { threadType, threadId, after }: z.output<typeof messageQuerySchema>,
): Promise<{ messages: PlatformMessage[]; hasMore: boolean }> {
  assertThreadTypeEnabled(context.business, threadType);
  const messages = await queryDocumentsUnlocked(
    context.collections.messages
      .where('threadType', '==', threadType)
      .where('threadId', '==', threadId)
      .where('sequenceNumber', '>', after)
      .orderBy('sequenceNumber')
      .limit(PAGE_SIZE + 1),
  );

  return { messages: messages.slice(0, PAGE_SIZE).map(toPlatformMessage), hasMore: messages.length > PAGE_SIZE };
}
