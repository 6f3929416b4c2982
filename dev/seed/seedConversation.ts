import { randomUUID } from 'node:crypto';
import type { ThreadReference } from '@kezek/domain';
import { clientMessageSchema, receiveClientMessage } from '../../functions/src/conversations/receiveClientMessage';
import type { TestEmployee } from '../fixtures/TestEmployee';
import type { SeedContext } from './SeedContext';

interface SeedMessage {
  text: string;
  minutesAgo: number;
  /** Absent for the client's message. */
  author?: TestEmployee;
  photoIds?: string[];
}

/** Sends `messages` in order. The thread's record must exist; a client chat needs `clientName` instead. */
export async function seedConversation(
  { business, getPastInstant }: SeedContext,
  thread: ThreadReference & { clientName?: string; clientPhone?: string },
  messages: SeedMessage[],
): Promise<void> {
  for (const { author, minutesAgo, ...content } of messages) {
    const input = clientMessageSchema.parse({ ...thread, ...content });
    const nowMs = getPastInstant(minutesAgo);

    if (author) await author.executeCommand('sendMessage', { ...input, localId: randomUUID() }, { nowMs });
    else await business.runTransaction((context) => receiveClientMessage(context, input), nowMs);
  }
}
