import { calculateDistanceMeters, isWithinRadius, type Position, type Site } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { LocationIcon } from '../../../components/icons';
import { layoutStyles } from '../../../components/layoutStyles';
import { ProgressBar } from '../../../components/ProgressBar';
import { StatusChip } from '../../../components/StatusChip';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../data/useFormatters';
import { SiteChecklists } from '../sites/SiteChecklists';
import type { SiteSummary } from '../sites/useSiteSummaries';

function DistanceChip({ site, position }: { site: Site; position: Position }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();

  if (isWithinRadius(position, site))
    return <StatusChip icon={LocationIcon} tone="success" label={t('sites.inside')} />;

  const distance = formatDistance(calculateDistanceMeters(position, site));
  return <StatusChip icon={LocationIcon} label={t('sites.distanceFromUser', { distance })} />;
}

export function CurrentSiteCard({ site, position }: { site: SiteSummary; position: Position | null }): ReactNode {
  const { t } = useTranslation();
  const { status, doneCount, totalCount } = site;
  const progressText = t('sites.progress', { doneCount, totalCount });

  return (
    <Card>
      <View style={layoutStyles.wrappingRow}>
        <View style={[layoutStyles.grow, layoutStyles.shrink]}>
          <Text role="heading" variant="headingLarge">
            {site.name}
          </Text>
          {status !== 'idle' && (
            <Text variant="caption" tone="neutral" isTabular>
              {progressText}
            </Text>
          )}
        </View>
        {position && <DistanceChip site={site} position={position} />}
      </View>
      {status !== 'idle' && (
        <ProgressBar
          ratio={doneCount / totalCount}
          label={progressText}
          tone={status === 'done' ? 'success' : undefined}
        />
      )}
      <SiteChecklists site={site} />
    </Card>
  );
}
