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

/** The `formatText` of every `…messageReceived` notification presenter. */
export function formatMessageNotification(
  { title, preview }: MessageNotificationParams,
  t: TFunction,
): { title: string; body: string } {
  return { title, body: preview || t('conversations.photo') };
}
