import {
  OPEN_REQUEST_STATUSES,
  sortByName,
  sortRequestsByUrgency,
  type RequestType,
  type ServiceRequest,
} from '@kezek/domain';
import { applyPlaceholder } from '../../data/queries/applyPlaceholder';
import { combineQueries } from '../../data/queries/combineQueries';
import type { QueryDescriptor } from '../../data/queries/liveTarget';
import { useLiveDocument, useLiveQuery, type LiveQuery } from '../../data/queries/useLiveQuery';
import { usePagedLiveQuery, type PagedLiveQuery } from '../../data/queries/usePagedLiveQuery';
import { useSession } from '../../data/session/sessionContexts';

const FINISHED_PAGE_SIZE = 50;

export type OpenRequestTab = 'new' | 'assigned' | 'team';

/** Each list has the most urgent request first. */
export function useOpenRequests(): LiveQuery<Record<OpenRequestTab, ServiceRequest[]>> {
  const { employee } = useSession();
  const query = useLiveQuery({ collection: 'requests', where: [['status', 'in', OPEN_REQUEST_STATUSES]] });

  return combineQueries([query], (openRequests) => {
    const requests = sortRequestsByUrgency(openRequests);
    return {
      new: requests.filter(({ status }) => status === 'new'),
      assigned: requests.filter(({ assigneeId }) => assigneeId === employee.id),
      team: requests.filter(({ status, assigneeId }) => status === 'taken' && assigneeId !== employee.id),
    };
  });
}

/** An open request is shown from the list until its own snapshot arrives, so it opens offline too. */
export function useRequest(requestId: string): LiveQuery<ServiceRequest | null> {
  const openRequests = Object.values(useOpenRequests().data ?? {}).flat();
  const listedRequest = openRequests.find(({ id }) => id === requestId);
  return applyPlaceholder(useLiveDocument('requests', requestId), listedRequest);
}

/** The most recently finished first. A null `typeId` means every type. */
export function useFinishedRequests(typeId: string | null): PagedLiveQuery<ServiceRequest> {
  const where: QueryDescriptor<'requests'>['where'] = [['status', '==', 'done']];
  if (typeId !== null) where.push(['typeId', '==', typeId]);
  return usePagedLiveQuery({ collection: 'requests', where, orderBy: ['doneAt', 'desc'] }, FINISHED_PAGE_SIZE);
}

/** The types that accept new requests, by name. */
export function useRequestTypes(): LiveQuery<RequestType[]> {
  const query = useLiveQuery({ collection: 'requestTypes', where: [['isArchived', '==', false]] });
  return combineQueries([query], (types) => sortByName(types));
}
