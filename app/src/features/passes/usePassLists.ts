import { getBusinessDate, getBusinessDayBounds, getPassVerdict, type VisitPass } from '@kezek/domain';
import { combineQueries } from '../../data/queries/combineQueries';
import { useLiveQuery, type LiveQuery } from '../../data/queries/useLiveQuery';
import { useSession } from '../../data/session/sessionContexts';
import { useNow } from '../../data/useNow';

export const PASS_LIST_NAMES = ['pending', 'expected', 'inside'] as const;
export type PassListName = (typeof PASS_LIST_NAMES)[number];

/** Visitors who have not come yet are first. */
function compareExpectedOrder(first: VisitPass, second: VisitPass): number {
  return Math.sign(first.entries.length) - Math.sign(second.entries.length) || first.validFrom - second.validFrom;
}

/** Passes awaiting approval, expected today, and inside now. */
export function usePassLists(): LiveQuery<Record<PassListName, VisitPass[]>> {
  const { business } = useSession();
  const nowMs = useNow();
  // The queries use the day's bounds, not `nowMs`, so that their listeners and cache keys stay the same all day.
  const { startMs, endMs } = getBusinessDayBounds(getBusinessDate(nowMs, business), business);

  const pendingPasses = useLiveQuery({
    collection: 'visitPasses',
    where: [
      ['status', '==', 'pending'],
      ['validTo', '>=', startMs],
    ],
  });
  const approvedPasses = useLiveQuery({
    collection: 'visitPasses',
    where: [
      ['status', '==', 'approved'],
      ['validTo', '>=', startMs],
      ['validFrom', '<', endMs],
    ],
    orderBy: ['validTo', 'asc'],
  });
  const insidePasses = useLiveQuery({ collection: 'visitPasses', where: [['isInside', '==', true]] });

  return combineQueries([pendingPasses, approvedPasses, insidePasses], (pending, approved, inside) => ({
    pending: pending.filter((pass) => getPassVerdict(pass, nowMs) !== 'expired').sort(compareExpectedOrder),
    expected: approved
      .filter((pass) => !pass.isInside && getPassVerdict(pass, nowMs) !== 'expired')
      .sort(compareExpectedOrder),
    inside: [...inside].sort((first, second) => first.validTo - second.validTo),
  }));
}
