import type { ModuleName } from '@kezek/domain';
import { queryDocumentsUnlocked } from '../../functions/src/database/documents';
import type { SeedContext } from './SeedContext';

const MAX_UNREAD_AGE_MINUTES = 5;

/** Handlers notify everyone on shift; in mid-service, only a module's latest notifications would be unread. */
export async function markEarlierNotificationsRead(
  { business, getPastInstant }: SeedContext,
  moduleName: ModuleName,
): Promise<void> {
  const notifications = await queryDocumentsUnlocked(
    business.collections.notifications.where('module', '==', moduleName),
  );
  const readUntil = getPastInstant(MAX_UNREAD_AGE_MINUTES);

  await business.setDocuments(
    'notifications',
    notifications.map((notification) => ({ ...notification, read: notification.at < readUntil })),
  );
}
