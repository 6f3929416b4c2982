import { calculateMapBounds, findContainingCircle, type Coordinates, type MapBounds } from '@kezek/domain';
import { useMemo, useState } from 'react';
import { useIsNarrowScreen } from '../../../../components/useIsNarrowScreen';
import { useSites } from '../../../../data/useSites';
import { calculateSiteBounds, DEFAULT_MAP_BOUNDS } from './siteBounds';

const POINT_VIEW_RADIUS_METERS = 200;

interface SelectionState {
  bounds: MapBounds;
  siteId?: string;
  /** A tapped point, where a site can be added. */
  point?: Coordinates;
}

export interface MapSelection extends SelectionState {
  /** Stable across renders, because every pin receives it. */
  selectSite: (siteId: string) => void;
  selectPoint: (point: Coordinates) => void;
  clearSelection: () => void;
  showAllSites: () => void;
  showPosition: (position: Coordinates) => void;
}

function calculatePointBounds(point: Coordinates): MapBounds {
  return calculateMapBounds([{ ...point, radiusM: POINT_VIEW_RADIUS_METERS }]);
}

/**
 * What the site map has selected, and where its camera points. Each new `params` object selects its site.
 * Until something is selected, the first `position` selects the site that contains it.
 */
export function useMapSelection(params: { siteId?: string } | undefined, position: Coordinates | null): MapSelection {
  const sites = useSites().data;
  const isNarrowScreen = useIsNarrowScreen();
  const [state, setState] = useState<SelectionState | null>(null);
  const [previousParams, setPreviousParams] = useState(params);
  // Pending until the site is loaded: one that was just saved can arrive after the navigation that names it.
  const [requestedSiteId, setRequestedSiteId] = useState(params?.siteId);
  const requestedSite = sites?.find(({ id }) => id === requestedSiteId);
  const allSitesBounds = useMemo(() => (sites?.length ? calculateMapBounds(sites) : DEFAULT_MAP_BOUNDS), [sites]);

  if (params !== previousParams) {
    setPreviousParams(params);
    setRequestedSiteId(params?.siteId);
  } else if (requestedSite) {
    setRequestedSiteId(undefined);
    setState({ siteId: requestedSite.id, bounds: calculateSiteBounds(requestedSite, position ? [position] : []) });
  } else if (!state && sites && position) {
    const site = findContainingCircle(sites, position);
    if (site) setState({ siteId: site.id, bounds: calculateSiteBounds(site, isNarrowScreen ? [] : sites) });
    else setState({ bounds: sites.length > 0 ? allSitesBounds : calculatePointBounds(position) });
  }

  const bounds = state?.bounds ?? allSitesBounds;
  return {
    ...state,
    bounds,
    selectSite: setRequestedSiteId,
    selectPoint: (point) => setState({ point, bounds: calculatePointBounds(point) }),
    clearSelection: () => setState({ bounds }),
    // A copy, because only a new object moves the camera.
    showAllSites: () => setState({ bounds: { ...allSitesBounds } }),
    showPosition: (ownPosition) => setState((current) => ({ ...current, bounds: calculatePointBounds(ownPosition) })),
  };
}
