import type { Business } from './business';
import type { StaffProfile } from './employee';
import { hasPermission, type Permission } from './permissions';

interface ShiftContext {
  business: Pick<Business, 'enabledModules'>;
  nowMs: number;
}

/** Where the Time module is off, every active employee counts as on shift. */
export function isOnShift({ business, nowMs }: ShiftContext, profile: StaffProfile): boolean {
  if (!profile.isActive) return false;
  if (!business.enabledModules.includes('time')) return true;
  return profile.onShiftUntil !== null && profile.onShiftUntil > nowMs;
}

export function canReceiveHandover(context: ShiftContext, profile: StaffProfile, permission: Permission): boolean {
  return isOnShift(context, profile) && hasPermission({ employee: profile, business: context.business }, permission);
}

/** The assignee if on shift; otherwise every candidate on shift; otherwise every candidate. */
export function selectRecipients(
  context: ShiftContext,
  candidates: StaffProfile[],
  assigneeId: string | null,
): StaffProfile[] {
  const onShiftCandidates = candidates.filter((profile) => isOnShift(context, profile));
  const assignee = onShiftCandidates.find((profile) => profile.id === assigneeId);

  if (assignee) return [assignee];
  return onShiftCandidates.length > 0 ? onShiftCandidates : candidates;
}
