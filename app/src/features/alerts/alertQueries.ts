import type { ModuleName, NotificationType, StaffNotification, TimeMark } from '@kezek/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { doc, getDocsFromServer, writeBatch } from 'firebase/firestore';
import { useTranslation } from 'react-i18next';
import { buildFirestoreQuery, type QueryDescriptor } from '../../data/queries/liveTarget';
import { usePagedLiveQuery, type PagedLiveQuery } from '../../data/queries/usePagedLiveQuery';
import { useSession } from '../../data/session/sessionContexts';
import { getUnreadDescriptor } from '../../data/useUnreadNotifications';
import { useServices } from '../../services/Services';
import { showToast } from '../../services/showToast';

const PAGE_SIZE = 30;
const MARK_BATCH_SIZE = 200;

export interface NotificationFilter {
  scope: 'all' | 'unread' | ModuleName;
  type: 'all' | NotificationType;
}

export function useNotifications({ scope, type }: NotificationFilter): PagedLiveQuery<StaffNotification> {
  const where: QueryDescriptor<'notifications'>['where'] = [['employeeId', '==', useSession().employee.id]];

  if (type !== 'all') where.push(['type', '==', type]);
  else if (scope === 'unread') where.push(['read', '==', false]);
  else if (scope !== 'all') where.push(['module', '==', scope]);

  return usePagedLiveQuery({ collection: 'notifications', where, orderBy: ['at', 'desc'] }, PAGE_SIZE);
}

export function useMarkHistory(kind: 'all' | TimeMark['kind']): PagedLiveQuery<TimeMark> {
  const where: QueryDescriptor<'timeMarks'>['where'] = [['employeeId', '==', useSession().employee.id]];
  if (kind !== 'all') where.push(['kind', '==', kind]);

  return usePagedLiveQuery({ collection: 'timeMarks', where, orderBy: ['at', 'desc'] }, PAGE_SIZE);
}

/** Marks every unread notification, including those beyond the loaded pages. */
export function useMarkAllRead(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { firestore } = useServices().firebase;
  const { business, employee } = useSession();

  async function markRemainingRead(): Promise<void> {
    const snapshot = await getDocsFromServer(
      buildFirestoreQuery(doc(firestore, 'businesses', business.id), getUnreadDescriptor(employee.id, MARK_BATCH_SIZE)),
    );
    const batch = writeBatch(firestore);

    snapshot.forEach(({ ref }) => batch.update(ref, { read: true }));
    await batch.commit();
    if (snapshot.size === MARK_BATCH_SIZE) await markRemainingRead();
  }

  return useMutation({
    mutationFn: markRemainingRead,
    onError: () => showToast({ kind: 'error', message: t('errors.no_connection') }),
  });
}
