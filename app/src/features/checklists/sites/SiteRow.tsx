import { calculateDistanceMeters, isWithinRadius, type Coordinates, type SiteStatus } from '@kezek/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationIcon } from '../../../components/icons';
import { ListRow } from '../../../components/ListRow';
import { ScalePressable } from '../../../components/ScalePressable';
import { StatusChip } from '../../../components/StatusChip';
import { useHasPermission } from '../../../data/session/sessionContexts';
import { useFormatters } from '../../../data/useFormatters';
import { SITE_APPEARANCES } from './siteAppearances';
import { formatSiteProgress } from './siteText';
import type { SiteSummary } from './useSiteSummaries';

interface SiteRowContentProps {
  siteId: string;
  name: string;
  status: SiteStatus;
  subtitle: string;
  distanceText: string | null;
  isInside: boolean;
  onPress: (siteId: string) => void;
}

/** Takes formatted text, so that a new position or clock tick re-renders only the rows whose text changes. */
const SiteRowContent = memo(function SiteRowContent(props: SiteRowContentProps): ReactNode {
  const { siteId, name, status, subtitle, distanceText, isInside, onPress } = props;
  const insideProps = isInside ? ({ tone: 'success', icon: LocationIcon } as const) : {};

  return (
    <ScalePressable onPress={() => onPress(siteId)}>
      <ListRow
        {...SITE_APPEARANCES[status]}
        title={name}
        subtitle={subtitle}
        maxLineCount={2}
        trailing={distanceText && <StatusChip label={distanceText} {...insideProps} />}
      />
    </ScalePressable>
  );
});

interface SiteRowProps {
  site: SiteSummary;
  position: Coordinates | null;
  onPress: (siteId: string) => void;
}

export function SiteRow({ site, position, onPress }: SiteRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const idleText = useHasPermission('checklists.fill')
    ? t('sites.nothingDue')
    : t('sites.radius', { distance: formatDistance(site.radiusM) });

  return (
    <SiteRowContent
      siteId={site.id}
      name={site.name}
      status={site.status}
      subtitle={site.status === 'idle' ? idleText : formatSiteProgress(t, site)}
      distanceText={position && formatDistance(calculateDistanceMeters(position, site))}
      isInside={position !== null && isWithinRadius(position, site)}
      onPress={onPress}
    />
  );
}
