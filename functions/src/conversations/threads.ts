import {
  createTextPreview,
  getThreadKey,
  THREAD_PERMISSIONS,
  type Message,
  type Thread,
  type ThreadReference,
} from '@kezek/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import { attachPhotos } from '../photos/attachPhotos';
import type { StoredPhoto } from '../photos/photoStorage';
import type { BusinessContext } from '../pipeline/context';

type MessageContent = Omit<Message, 'id' | 'sequenceNumber' | 'photoIds' | 'at'> & { photos: StoredPhoto[] };
type ThreadClient = Pick<Thread, 'clientName' | 'clientPhone'>;

export function getThreadRef(context: BusinessContext, reference: ThreadReference): DocumentReference<Thread, Thread> {
  return context.collections.threads.doc(getThreadKey(reference));
}

/** Writes a message and its thread's summary. `thread` is undefined for the first message. */
export function appendMessage(
  context: BusinessContext,
  thread: Thread | undefined,
  { clientName, clientPhone }: ThreadClient,
  { photos, ...content }: MessageContent,
): { sequenceNumber: number } {
  const { threadType, threadId, authorId, authorName } = content;
  const threadRef = getThreadRef(context, content);
  const messageRef = context.collections.messages.doc();
  const { messageCount = 0, answeredCount = 0, readCounts = {} } = thread ?? {};
  const sequenceNumber = messageCount + 1;
  const photoIds = photos.map(({ id }) => id);

  attachPhotos(context, photos, { permission: THREAD_PERMISSIONS[threadType] });
  context.transaction.create(messageRef, {
    ...content,
    id: messageRef.id,
    sequenceNumber,
    photoIds,
    at: context.nowMs,
  });
  context.transaction.set(threadRef, {
    id: threadRef.id,
    threadType,
    threadId,
    clientName,
    clientPhone,
    lastMessage: { authorId, authorName, preview: createTextPreview(content.text) },
    lastMessageAt: context.nowMs,
    messageCount: sequenceNumber,
    readCounts: authorId ? { ...readCounts, [authorId]: sequenceNumber } : readCounts,
    answeredCount: authorId ? sequenceNumber : answeredCount,
  });
  return { sequenceNumber };
}
