import { CommandError, type CheckPoint, type MarkReceipt, type ParsedInput } from '@kezek/domain';
import { getRequiredDocument } from '../database/documents';
import type { CommandContext } from '../pipeline/context';
import { findCheckPointId } from './checkPointCodes';
import { createOwnMark, loadShiftState } from './ownMarks';

async function findActiveCheckPoint(context: CommandContext, code: string): Promise<CheckPoint | null> {
  const pointId = await findCheckPointId(context, code);
  if (!pointId) return null;

  const point = await getRequiredDocument(context.transaction, context.collections.checkPoints.doc(pointId));
  const site = await getRequiredDocument(context.transaction, context.collections.sites.doc(point.siteId));
  return site.isArchived ? null : point;
}

export async function markTimeByCode(
  context: CommandContext,
  { kind, code }: ParsedInput<'markTimeByCode'>,
): Promise<MarkReceipt> {
  const [point, shiftState] = await Promise.all([findActiveCheckPoint(context, code), loadShiftState(context)]);

  if (!point) {
    throw new CommandError('unknown_check_point', 'The code matches the qrSecret of no point at an active site.');
  }

  return createOwnMark(context, shiftState, {
    kind,
    method: 'qr',
    locationName: point.name,
    pointId: point.id,
    lat: null,
    lng: null,
  });
}
