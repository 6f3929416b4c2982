import type { ActionItem } from '../../common/ActionItem';
import { useBookingActionItems } from '../bookings';
import { useCallActionItems } from '../calls';
import { useChecklistActionItems } from '../checklists';
import { useOrderActionItems } from '../orders';
import { usePassActionItems } from '../passes';
import { useQueueActionItems } from '../queue';
import { useRequestActionItems } from '../requests';
import { useTaskActionItems } from '../tasks';
import { useTimeActionItems } from '../time';

const URGENCY_RANKS: Record<ActionItem['urgency'], number> = { critical: 0, high: 1, normal: 2 };

/** Every module's items, most urgent first. A module that the employee cannot see returns none. */
export function useActionItems(): ActionItem[] {
  const items = [
    ...useCallActionItems(),
    ...useOrderActionItems(),
    ...useTimeActionItems(),
    ...useChecklistActionItems(),
    ...useQueueActionItems(),
    ...useRequestActionItems(),
    ...useBookingActionItems(),
    ...usePassActionItems(),
    ...useTaskActionItems(),
  ];
  return items.sort(
    (first, second) => URGENCY_RANKS[first.urgency] - URGENCY_RANKS[second.urgency] || first.since - second.since,
  );
}
