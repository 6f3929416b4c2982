import type { StaffProfile } from '@kezek/domain';
import { useLiveQuery, type LiveQuery } from './queries/useLiveQuery';

/** Every active employee, including the signed-in one. */
export function useStaffProfiles(): LiveQuery<StaffProfile[]> {
  return useLiveQuery({ collection: 'staffProfiles', where: [['isActive', '==', true]] });
}

/** Finds only active employees; a record that outlives employment stores the name itself. */
export function useStaffName(employeeId: string | null): string | undefined {
  return useStaffProfiles().data?.find((profile) => profile.id === employeeId)?.name;
}
