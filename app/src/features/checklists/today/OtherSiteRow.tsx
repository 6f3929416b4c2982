import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { BuildingIcon } from '../../../components/icons';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import type { Tone } from '../../../theme/palettes';

interface OtherSiteRowProps {
  siteId: string;
  name: string;
  progressText: string;
  /** Null with no position. */
  distanceText: string | null;
  doneCount: number;
  pendingCount: number;
  overdueCount: number;
  onSelect: (siteId: string) => void;
}

function getSiteTone({ doneCount, pendingCount, overdueCount }: OtherSiteRowProps): Tone {
  if (overdueCount > 0) return 'danger';
  if (pendingCount > 0) return 'accent';
  return doneCount > 0 ? 'success' : 'neutral';
}

export const OtherSiteRow = memo(function OtherSiteRow(props: OtherSiteRowProps): ReactNode {
  const { t } = useTranslation();
  const { siteId, name, progressText, distanceText, overdueCount, onSelect } = props;
  const overdueText = t('checklists.overdueCount', { count: overdueCount });

  return (
    <Card variant="row" onPress={() => onSelect(siteId)}>
      <ListRow
        icon={BuildingIcon}
        tone={getSiteTone(props)}
        title={name}
        subtitle={overdueCount > 0 ? `${progressText} · ${overdueText}` : progressText}
        trailing={
          <Text variant="label" tone="neutral" isTabular>
            {distanceText}
          </Text>
        }
      />
    </Card>
  );
});
