import { findContainingCircle, type MarkReceipt, type Site, type TimeMarkKind } from '@kezek/domain';
import { useMutation } from '@tanstack/react-query';
import { useRequestLocationAccess } from '../../common/location/LocationAccessProvider';
import { useLivePosition, type LivePosition } from '../../common/location/useLivePosition';
import { useCommand } from '../../data/commands/useCommand';
import { useSites } from '../../data/useSites';

interface LocationMark {
  livePosition: LivePosition;
  sites: Site[] | undefined;
  /** False once it is known that the mark would be refused. */
  isAvailable: boolean;
  isPending: boolean;
  /** Asks for location access first, if it has not been asked for. */
  markByLocation: (kind: TimeMarkKind) => void;
}

export function useLocationMark(onSuccess: (receipt: MarkReceipt) => void): LocationMark {
  const livePosition = useLivePosition();
  const sites = useSites().data;
  const requestLocationAccess = useRequestLocationAccess();
  const markTime = useCommand('markTimeByLocation');
  const { position, problem } = livePosition;

  const locateAndMark = useMutation({
    async mutationFn(kind: TimeMarkKind) {
      // An unusable reading also updates `livePosition`, from which the card explains it.
      const freshPosition = await livePosition.getFreshPosition();
      const site = freshPosition && findContainingCircle(sites ?? [], freshPosition);
      if (site) markTime.execute({ kind, siteId: site.id, position: freshPosition }, { onSuccess });
    },
  });

  function markByLocation(kind: TimeMarkKind): void {
    if (problem === 'not_requested') requestLocationAccess({ onGranted: () => locateAndMark.mutate(kind) });
    else locateAndMark.mutate(kind);
  }

  const hasProblem = problem !== null && problem !== 'not_requested';
  const isOutside = !!position && !!sites && !findContainingCircle(sites, position);

  return {
    livePosition,
    sites,
    isAvailable: !hasProblem && !isOutside && sites?.length !== 0,
    isPending: locateAndMark.isPending || markTime.isPending,
    markByLocation,
  };
}
