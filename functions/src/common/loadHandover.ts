import type { Permission, StaffProfile } from '@kezek/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import { getRequiredDocument } from '../database/documents';
import type { CommandContext } from '../pipeline/context';
import { assertAssigneeOrManager, assertStatus, getHandoverTarget } from './assignments';

/** Loads a taken record and the colleague who is to receive it, and requires that the actor may hand it over. */
export async function loadHandover<Data extends { id: string; status: string; assigneeId: string | null }>(
  context: CommandContext,
  recordRef: DocumentReference<Data>,
  colleagueId: string,
  permission: Permission,
): Promise<[record: Data, colleague: StaffProfile]> {
  const [record, colleague] = await Promise.all([
    getRequiredDocument(context.transaction, recordRef),
    getHandoverTarget(context, colleagueId, permission),
  ]);

  assertStatus(record, ['taken']);
  assertAssigneeOrManager(context, record.assigneeId);
  return [record, colleague];
}
