import {
  calculateDistanceMeters,
  findContainingCircle,
  isWithinRadius,
  sortByDistance,
  type Site,
} from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationProblemNotice } from '../../common/location/LocationProblemNotice';
import type { LivePosition } from '../../common/location/useLivePosition';
import { GpsIcon, LocationIcon, LocationOffIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useFormatters } from '../../data/useFormatters';

interface SitePresenceProps {
  livePosition: LivePosition;
  /** Undefined while loading. */
  sites: Site[] | undefined;
}

/** Says where the employee is in relation to the sites, or why that is not known. */
export function SitePresence({ livePosition, sites }: SitePresenceProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { position, problem } = livePosition;

  if (sites?.length === 0) {
    return <Notice tone="info" title={t('time.presence.noSitesTitle')} text={t('time.presence.noSitesText')} />;
  }
  if (problem) return <LocationProblemNotice livePosition={livePosition} />;

  const site = position && sites && (findContainingCircle(sites, position) ?? sortByDistance(sites, position)[0]);
  if (!position || !site) return <ListRow icon={GpsIcon} tone="neutral" title={t('location.locating')} />;

  const distance = formatDistance(calculateDistanceMeters(position, site));
  return isWithinRadius(position, site) ? (
    <ListRow
      icon={LocationIcon}
      tone="success"
      title={t('time.presence.insideTitle', { name: site.name })}
      subtitle={t('time.presence.insideText', { distance, accuracy: formatDistance(position.accuracy ?? 0) })}
    />
  ) : (
    <ListRow
      icon={LocationOffIcon}
      tone="warning"
      title={t('time.presence.outsideTitle', { name: site.name, distance })}
      subtitle={t('time.presence.outsideText', { radius: formatDistance(site.radiusM) })}
    />
  );
}
