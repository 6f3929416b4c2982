import type { MessageNotificationParams, Thread } from '@kezek/domain';
import type { TFunction } from 'i18next';

/** `Timur: I left my toolbox inside`. A client chat is titled with the client's name, so it is not repeated. */
export function formatLastMessage(t: TFunction, { threadType, lastMessage }: Thread, employeeId: string): string {
  const { authorId, authorName } = lastMessage;
  const preview = lastMessage.preview || t('conversations.photo');
  if (threadType === 'client' && authorId === null) return preview;

  const firstName = authorName?.split(' ')[0] ?? t('conversations.client');
  return `${authorId === employeeId ? t('conversations.you') : firstName}: ${preview}`;
}

/** `Asel, 2 unread, Not sent`, for screen readers. */
export function formatThreadLabel(
  t: TFunction,
  title: string,
  { unreadCount, hasFailedMessage }: { unreadCount: number; hasFailedMessage: boolean },
): string {
  const unreadText = unreadCount > 0 && t('common.unreadCount', { count: unreadCount });
  return [title, unreadText, hasFailedMessage && t('conversations.notSent')].filter(Boolean).join(', ');
}

/** The `formatText` of every `…messageReceived` notification presenter. */
export function formatMessageNotification(
  { title, preview, colleagueName }: MessageNotificationParams,
  t: TFunction,
): { title: string; body: string } {
  const text = preview || t('conversations.photo');
  return { title, body: colleagueName ? `${colleagueName}: ${text}` : text };
}
