import {
  calculateDistanceMeters,
  findRunPositionError,
  isWithinRadius,
  MINUTE_MS,
  type Position,
  type Site,
} from '@kezek/domain';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { LivePosition } from '../../../common/location/useLivePosition';
import { useFormatters } from '../../../data/useFormatters';

/** How long the last accurate position still counts after the fix is lost indoors. */
const MAX_LAST_FIX_AGE_MS = 15 * MINUTE_MS;

export interface OnSiteRestriction {
  /** The formatted distance to the site while a current reading is outside its radius. The items are then locked. */
  outsideDistance: string | undefined;
  sendDisabledReason: string | undefined;
  /** Rejects with a CommandError unless the phone is inside the radius. */
  getSendPosition: () => Promise<Position | null>;
}

export function useOnSiteRestriction(
  site: Site,
  { position, problem, getFreshPosition }: LivePosition,
): OnSiteRestriction {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const lastFixAtRef = useRef(0);

  useEffect(() => {
    lastFixAtRef.current = Date.now();
  }, [position]);

  const isInside = position !== null && isWithinRadius(position, site);
  const isFixLost = problem === 'timeout' || problem === 'inaccurate';
  const outsideDistance =
    position && !problem && !isInside ? formatDistance(calculateDistanceMeters(position, site)) : undefined;

  function getSendDisabledReason(): string | undefined {
    if (outsideDistance) return t('checklists.fill.outsideReason', { distance: outsideDistance });
    if (isInside && (!problem || isFixLost)) return undefined;
    return t(problem ? 'checklists.fill.positionReason' : 'location.locating');
  }

  async function getSendPosition(): Promise<Position | null> {
    const recentPosition = Date.now() - lastFixAtRef.current <= MAX_LAST_FIX_AGE_MS ? position : null;
    const sendPosition = (await getFreshPosition()) ?? recentPosition;
    const error = findRunPositionError(site, sendPosition);

    if (error) throw error;
    return sendPosition;
  }

  return { outsideDistance, sendDisabledReason: getSendDisabledReason(), getSendPosition };
}
