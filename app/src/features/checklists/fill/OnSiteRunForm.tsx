import type { Site } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationProblemNotice } from '../../../common/location/LocationProblemNotice';
import { useLivePosition } from '../../../common/location/useLivePosition';
import { LockIcon } from '../../../components/icons';
import { Notice } from '../../../components/Notice';
import { useFormatters } from '../../../data/useFormatters';
import { RunForm, type RunFormProps } from './RunForm';
import { useOnSiteRestriction } from './useOnSiteRestriction';

/** Separate from `RunForm`, so that the position is watched only for a checklist that needs it. */
export function OnSiteRunForm({ site, ...formProps }: Omit<RunFormProps, 'restriction'> & { site: Site }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const livePosition = useLivePosition();
  const restriction = useOnSiteRestriction(site, livePosition);

  const notice = restriction.outsideDistance ? (
    <Notice
      tone="warning"
      icon={LockIcon}
      title={t('checklists.fill.outsideTitle', { distance: restriction.outsideDistance, site: site.name })}
      text={t('checklists.fill.outsideText', { radius: formatDistance(site.radiusM) })}
    />
  ) : (
    <LocationProblemNotice livePosition={livePosition} />
  );

  return <RunForm {...formProps} restriction={{ ...restriction, notice }} />;
}
