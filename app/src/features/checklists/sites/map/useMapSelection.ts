import { calculateMapBounds, findContainingCircle, type Coordinates, type MapBounds } from '@kezek/domain';
import { useCallback, useMemo, useState } from 'react';
import { useSites } from '../../../../data/useSites';
import { calculateNeighborhoodBounds, calculateSiteBounds, DEFAULT_MAP_BOUNDS } from './siteBounds';

const POSITION_VIEW_RADIUS_METERS = 200;

interface SelectionState {
  bounds: MapBounds;
  siteId?: string;
  /** A tapped point, where a site can be added. */
  point?: Coordinates;
}

export interface MapSelection extends Omit<SelectionState, 'bounds'> {
  /** Null until the sites are loaded. */
  bounds: MapBounds | null;
  selectSite: (siteId: string) => void;
  /** With no `point`, clears the selection. The camera does not move. */
  selectPoint: (point?: Coordinates) => void;
  showAllSites: () => void;
  showPosition: (position: Coordinates) => void;
}

function calculatePositionBounds(position: Coordinates): MapBounds {
  return calculateMapBounds([{ ...position, radiusM: POSITION_VIEW_RADIUS_METERS }]);
}

/**
 * What the site map has selected, and where its camera points. Each new `params` object selects its site.
 * Until something is selected, the first `position` selects the site that contains it.
 */
export function useMapSelection(params: { siteId?: string } | undefined, position: Coordinates | null): MapSelection {
  const sites = useSites().data;
  const [state, setState] = useState<SelectionState | null>(null);
  const [appliedParams, setAppliedParams] = useState<typeof params>();
  const allSitesBounds = useMemo(() => (sites?.length ? calculateMapBounds(sites) : DEFAULT_MAP_BOUNDS), [sites]);

  // A site that was just saved can arrive after the navigation that names it.
  const requestedSite = params === appliedParams ? undefined : sites?.find(({ id }) => id === params?.siteId);
  if (requestedSite) {
    setAppliedParams(params);
    setState({ siteId: requestedSite.id, bounds: calculateSiteBounds(requestedSite) });
  } else if (!state && sites && position) {
    const currentSite = findContainingCircle(sites, position);
    if (currentSite) setState({ siteId: currentSite.id, bounds: calculateNeighborhoodBounds(currentSite, sites) });
    else setState({ bounds: sites.length > 0 ? allSitesBounds : calculatePositionBounds(position) });
  }

  const selectSite = useCallback(
    (siteId: string) => {
      const site = sites?.find(({ id }) => id === siteId);
      if (site) setState({ siteId, bounds: calculateSiteBounds(site) });
    },
    [sites],
  );

  const bounds = state?.bounds ?? allSitesBounds;
  return {
    ...state,
    bounds: sites ? bounds : null,
    selectSite,
    selectPoint: (point) => setState({ bounds, point }),
    // A copy, because only a new object moves the camera.
    showAllSites: () => setState({ bounds: { ...allSitesBounds } }),
    showPosition: (ownPosition) =>
      setState((current) => ({ ...current, bounds: calculatePositionBounds(ownPosition) })),
  };
}
