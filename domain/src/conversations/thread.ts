import type { Permission } from '../core';

export const THREAD_TYPES = ['request', 'booking', 'visit', 'client'] as const;
export type ThreadType = (typeof THREAD_TYPES)[number];

export const THREAD_PERMISSIONS: Record<ThreadType, Permission> = {
  request: 'requests.handle',
  booking: 'bookings.handle',
  visit: 'passes.check',
  client: 'bookings.handle',
};

export const MESSAGE_NOTIFICATION_TYPES = {
  request: 'requests.messageReceived',
  booking: 'bookings.messageReceived',
  visit: 'passes.messageReceived',
  client: 'bookings.clientMessageReceived',
} as const satisfies Record<ThreadType, string>;

const MAX_PREVIEW_LENGTH = 120;

export interface ThreadReference {
  threadType: ThreadType;
  /** The id of the request, booking or pass; for a client chat, the platform's id of the client. */
  threadId: string;
}

export interface Message extends ThreadReference {
  id: string;
  /** The message's position in its thread, from 1. */
  sequenceNumber: number;
  /** The id under which the sender's phone holds the message until it is delivered. Null for a client's. */
  localId: string | null;
  /** Null for a client's message. */
  authorId: string | null;
  /** Null for a client who gave no name. */
  authorName: string | null;
  /** Empty if the message is only photos. */
  text: string;
  photoIds: string[];
  at: number;
}

/** The summary of a conversation. It exists from the first message on. */
export interface Thread extends ThreadReference {
  /** From `getThreadKey`. */
  id: string;
  clientName: string | null;
  clientPhone: string | null;
  lastMessage: Pick<Message, 'authorId' | 'authorName'> & { preview: string };
  lastMessageAt: number;
  messageCount: number;
  /** How many messages each employee has read, by employee id. */
  readCounts: Record<string, number>;
  /** How many messages there were when an employee last wrote. */
  answeredCount: number;
}

export interface MessageNotificationParams {
  title: string;
  /** Empty if the message is only photos. */
  preview: string;
  /** Absent for a client's message. */
  colleagueName?: string;
}

export function getThreadKey({ threadType, threadId }: ThreadReference): string {
  return `${threadType}_${threadId}`;
}

/** A client chat is a shared inbox, so a colleague's reply clears it for everyone. */
export function countUnreadMessages(thread: Thread, employeeId: string): number {
  const sharedReadCount = thread.threadType === 'client' ? thread.answeredCount : 0;
  return thread.messageCount - Math.max(thread.readCounts[employeeId] ?? 0, sharedReadCount);
}

/** Shortens `text` to one line, without splitting a surrogate pair. */
export function createTextPreview(text: string): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  return characters.slice(0, MAX_PREVIEW_LENGTH).join('') + (characters.length > MAX_PREVIEW_LENGTH ? '…' : '');
}
