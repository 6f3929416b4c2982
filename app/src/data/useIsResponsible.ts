import { ESCALATION_DELAY_MS, hasPermission, selectRecipients, type Permission } from '@kezek/domain';
import { useSession } from './session/sessionContexts';
import { useNow } from './useNow';
import { useStaffProfiles } from './useStaffProfiles';

const ESCALATION_CHECK_INTERVAL_MS = 5000;

interface GuestRequest {
  waiterId: string | null;
  createdAt: number;
}

/**
 * Returns a predicate: must this employee answer a guest's call or QR order? It follows the notification's
 * recipients, and after `ESCALATION_DELAY_MS` widens from the table's waiter to everyone on shift.
 */
export function useIsResponsible(permission: Permission): (request: GuestRequest) => boolean {
  const { business, employee } = useSession();
  const nowMs = useNow(ESCALATION_CHECK_INTERVAL_MS);
  const candidates = (useStaffProfiles().data ?? []).filter((profile) =>
    hasPermission({ business, employee: profile }, permission),
  );

  return ({ waiterId, createdAt }) => {
    const assigneeId = nowMs - createdAt >= ESCALATION_DELAY_MS ? null : waiterId;
    return selectRecipients({ business, nowMs }, candidates, assigneeId).some(({ id }) => id === employee.id);
  };
}
