import { getAssignedStationId, hasPermission } from '@kezek/domain';
import { useSession } from '../../../data/session/sessionContexts';
import { useOpenOrders } from '../useOpenOrders';
import { useKitchenBoard } from './useKitchenBoard';

/** The board of a cook's station. Undefined for a manager who is not a cook, for whom cooking is not a duty. */
export function useOwnKitchenBoard(): ReturnType<typeof useKitchenBoard> {
  const session = useSession();
  const openOrders = useOpenOrders().data;
  const isCook = session.employee.roles.includes('cook') && hasPermission(session, 'orders.cook');

  return useKitchenBoard(isCook ? openOrders : undefined, getAssignedStationId(session));
}
