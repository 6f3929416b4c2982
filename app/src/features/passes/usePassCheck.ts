import { getPassVerdict, type PassVerdict, type VisitPass } from '@kezek/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsOnline } from '../../data/connectivity/ConnectivityProvider';
import { useLiveQuery, type LiveQuery } from '../../data/queries/useLiveQuery';
import { useAccount } from '../../data/session/sessionContexts';
import { useNow } from '../../data/useNow';
import { useServices } from '../../services/Services';

interface PassCheck {
  /** At most one pass; none for an unknown code. */
  matchingPasses: LiveQuery<VisitPass[]>;
  verdictQuery: UseQueryResult<PassVerdict>;
}

/** The server's verdict on `code`, requested again whenever the live record or the clock suggests another one. */
export function usePassCheck(code: string): PassCheck {
  const { commands } = useAccount();
  const { device } = useServices();
  const nowMs = useNow();
  const isOnline = useIsOnline();
  const matchingPasses = useLiveQuery({ collection: 'visitPasses', where: [['code', '==', code]], limit: 1 });
  const expectedVerdict = matchingPasses.data && getPassVerdict(matchingPasses.data[0], nowMs);

  const verdictQuery = useQuery({
    queryKey: ['passVerdict', code, expectedVerdict],
    enabled: isOnline && expectedVerdict !== undefined,
    // A verdict is never reused for a later check.
    gcTime: 0,
    async queryFn() {
      const { verdict } = await commands.send('checkPass', { code });
      device.playHaptic(verdict === 'valid' ? 'success' : 'error');
      return verdict;
    },
  });

  return { matchingPasses, verdictQuery };
}
