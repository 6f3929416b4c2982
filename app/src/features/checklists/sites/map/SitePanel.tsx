import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LocationProblemNotice } from '../../../../common/location/LocationProblemNotice';
import type { LivePosition } from '../../../../common/location/useLivePosition';
import { Divider } from '../../../../components/Divider';
import { layoutStyles } from '../../../../components/layoutStyles';
import { Reveal } from '../../../../components/Reveal';
import { Text } from '../../../../components/Text';
import { SiteChecklists } from '../SiteChecklists';
import { SiteDistanceText, SitePresenceChip, useSiteActions } from '../siteDetails';
import type { SiteSummary } from '../useSiteSummaries';
import { MapPanel } from './MapPanel';

export function SitePanel({ site, livePosition }: { site: SiteSummary; livePosition: LivePosition }): ReactNode {
  const { position } = livePosition;
  const actions = useSiteActions(site);

  return (
    <MapPanel
      header={
        <>
          <Reveal key={site.id}>
            <View style={layoutStyles.row}>
              <Text role="heading" variant="headingLarge" numberOfLines={2} style={layoutStyles.fill}>
                {site.name}
              </Text>
              <SitePresenceChip site={site} position={position} />
            </View>
            <SiteDistanceText site={site} position={position} />
          </Reveal>
          <Divider />
        </>
      }
      footer={actions}
    >
      <Reveal key={site.id} index={1} style={layoutStyles.stack}>
        <SiteChecklists site={site} />
      </Reveal>
      {!position && <LocationProblemNotice livePosition={livePosition} />}
    </MapPanel>
  );
}
