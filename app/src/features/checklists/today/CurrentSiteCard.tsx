import {
  calculateDistanceMeters,
  countRuns,
  isWithinRadius,
  type Position,
  type Site,
  type TodayChecklist,
} from '@kezek/domain';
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
import { ChecklistRow } from '../ChecklistRow';
import { formatSentCount } from '../useChecklistCaption';

interface CurrentSiteCardProps {
  site: Site;
  position: Position | null;
  checklists: TodayChecklist[];
}

function DistanceChip({ site, position }: { site: Site; position: Position }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();

  if (isWithinRadius(position, site)) {
    return <StatusChip icon={LocationIcon} tone="success" label={t('checklists.today.insideSite')} />;
  }
  const distance = formatDistance(calculateDistanceMeters(position, site));
  return <StatusChip icon={LocationIcon} label={t('checklists.today.distance', { distance })} />;
}

export function CurrentSiteCard({ site, position, checklists }: CurrentSiteCardProps): ReactNode {
  const { t } = useTranslation();
  const progressText = formatSentCount(t, checklists);
  const doneRatio = countRuns(checklists).done / checklists.length;

  return (
    <Card>
      <View style={layoutStyles.wrappingRow}>
        <View style={[layoutStyles.grow, layoutStyles.shrink]}>
          <Text role="heading" variant="headingLarge">
            {site.name}
          </Text>
          <Text variant="caption" tone="neutral" isTabular>
            {checklists.length > 0 ? progressText : t('checklists.today.emptySite')}
          </Text>
        </View>
        {position && <DistanceChip site={site} position={position} />}
      </View>
      {checklists.length > 0 && (
        <ProgressBar ratio={doneRatio} label={progressText} tone={doneRatio === 1 ? 'success' : undefined} />
      )}
      {checklists.map((todayChecklist) => (
        <ChecklistRow key={todayChecklist.checklist.id} {...todayChecklist} />
      ))}
    </Card>
  );
}
