import { CommandError, isReliablePosition, isWithinRadius, type MarkReceipt, type ParsedInput } from '@kezek/domain';
import { getRequiredDocument } from '../database/documents';
import type { CommandContext } from '../pipeline/context';
import { createOwnMark, loadShiftState } from './ownMarks';

export async function markTimeByLocation(
  context: CommandContext,
  { kind, siteId, position }: ParsedInput<'markTimeByLocation'>,
): Promise<MarkReceipt> {
  const [site, shiftState] = await Promise.all([
    getRequiredDocument(context.transaction, context.collections.sites.doc(siteId)),
    loadShiftState(context),
  ]);

  if (!isReliablePosition(position)) {
    throw new CommandError(
      'mark_position_unreliable',
      `The position has accuracy=${position.accuracy} and mocked=${position.mocked}.`,
    );
  }
  if (site.isArchived || !isWithinRadius(position, site)) {
    throw new CommandError(
      'mark_outside_site',
      `Site ${site.id} is archived, or the position is outside its radiusM of ${site.radiusM}.`,
    );
  }

  return createOwnMark(context, shiftState, {
    kind,
    method: 'location',
    locationName: site.name,
    pointId: null,
    lat: position.lat,
    lng: position.lng,
  });
}
