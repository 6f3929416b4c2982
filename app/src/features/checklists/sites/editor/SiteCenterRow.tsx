import { calculateDistanceMeters, type Coordinates } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationAddIcon, LocationTickIcon } from '../../../../components/icons';
import { ListRow } from '../../../../components/ListRow';
import { useFormatters } from '../../../../data/useFormatters';

interface SiteCenterRowProps {
  center: Coordinates | undefined;
  position: Coordinates | null;
}

/** Says in words where the site is, for a build with no map. */
export function SiteCenterRow({ center, position }: SiteCenterRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();

  if (!center) {
    return (
      <ListRow icon={LocationAddIcon} title={t('sites.editor.notPlaced')} subtitle={t('sites.editor.noMapHint')} />
    );
  }
  const distance = position && formatDistance(calculateDistanceMeters(position, center));
  return (
    <ListRow
      icon={LocationTickIcon}
      tone="success"
      title={t('sites.editor.pin')}
      subtitle={distance ? t('sites.distanceFromUser', { distance }) : undefined}
    />
  );
}
