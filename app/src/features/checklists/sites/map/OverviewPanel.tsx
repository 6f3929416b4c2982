import { calculateSiteProgress, sortByDistance } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LocationProblemNotice } from '../../../../common/location/LocationProblemNotice';
import type { LivePosition } from '../../../../common/location/useLivePosition';
import { layoutStyles } from '../../../../components/layoutStyles';
import { ProgressBar } from '../../../../components/ProgressBar';
import { Reveal } from '../../../../components/Reveal';
import { Text } from '../../../../components/Text';
import { SiteRow } from '../SiteRow';
import { formatSiteProgress } from '../siteText';
import type { SiteSummary } from '../useSiteSummaries';
import { MapPanel } from './MapPanel';

const NEAREST_SITE_COUNT = 3;

interface OverviewPanelProps {
  sites: SiteSummary[];
  livePosition: LivePosition;
  onSitePress: (siteId: string) => void;
}

function OverviewHeader({ sites }: Pick<OverviewPanelProps, 'sites'>): ReactNode {
  const { t } = useTranslation();
  const progress = calculateSiteProgress(sites.flatMap(({ checklists }) => checklists));
  const { status, doneCount, totalCount } = progress;

  return (
    <>
      <View style={layoutStyles.row}>
        <Text role="heading" variant="headingLarge" style={layoutStyles.fill}>
          {t(status === 'idle' ? 'sites.map.nearest' : 'sites.map.today')}
        </Text>
        {status !== 'idle' && <Text variant="heading" tone="neutral" isTabular>{`${doneCount}/${totalCount}`}</Text>}
      </View>
      {status !== 'idle' && (
        <ProgressBar
          ratio={doneCount / totalCount}
          tone={status === 'done' ? 'success' : undefined}
          label={formatSiteProgress(t, progress)}
        />
      )}
    </>
  );
}

/** Shown while no site is selected: today's total progress and the nearest sites, unfinished ones first. */
export function OverviewPanel({ sites, livePosition, onSitePress }: OverviewPanelProps): ReactNode {
  const { position, problem } = livePosition;
  const sortedSites = position ? sortByDistance(sites, position) : sites;
  const nearestSites = [
    ...sortedSites.filter(({ doneCount, totalCount }) => doneCount < totalCount),
    ...sortedSites.filter(({ doneCount, totalCount }) => doneCount === totalCount),
  ].slice(0, NEAREST_SITE_COUNT);

  return (
    <MapPanel header={<OverviewHeader sites={sites} />}>
      {problem && !position ? (
        <LocationProblemNotice livePosition={livePosition} />
      ) : (
        nearestSites.map((site, index) => (
          <Reveal key={site.id} index={index}>
            <SiteRow site={site} position={position} onPress={onSitePress} />
          </Reveal>
        ))
      )}
    </MapPanel>
  );
}
