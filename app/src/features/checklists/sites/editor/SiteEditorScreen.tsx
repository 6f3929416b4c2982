import {
  DEFAULT_SITE_RADIUS_METERS,
  type Checklist,
  type Coordinates,
  type Site,
  type SiteDetails,
} from '@kezek/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { combineQueries } from '../../../../data/queries/combineQueries';
import { useHasPermission } from '../../../../data/session/sessionContexts';
import { useSites } from '../../../../data/useSites';
import { FormLoader } from '../FormLoader';
import { useAssignedChecklists } from '../useAssignedChecklists';
import { SiteForm } from './SiteForm';
import type { SiteFormOptions } from './useSiteForm';

/** With no `siteId`, the editor creates a site at `center`. */
type SiteEditorParams = { siteId?: string; center?: Coordinates } & Omit<SiteFormOptions, 'initialDetails'>;

export function SiteEditorScreen({ route }: StaticScreenProps<SiteEditorParams>): ReactNode {
  const { t } = useTranslation();
  const { siteId, center, ...formOptions } = route.params;
  const canAssignChecklists = useHasPermission('checklists.manage');
  const sitesQuery = useSites();
  const checklistsQuery = useAssignedChecklists();

  function findDetails(sites: Site[], checklists?: Checklist[]): SiteDetails | null {
    const site = sites.find(({ id }) => id === siteId);
    if (!site) return null;

    const { name, lat, lng, radiusM } = site;
    const siteChecklists = checklists?.filter((checklist) => checklist.siteId === siteId);
    return {
      name,
      radiusM,
      center: { lat, lng },
      templateIds: siteChecklists?.map(({ templateId }) => templateId) ?? null,
    };
  }

  if (!siteId) {
    const templateIds = canAssignChecklists ? [] : null;
    const initialDetails = { name: '', center, radiusM: DEFAULT_SITE_RADIUS_METERS, templateIds };
    return <SiteForm siteId={null} initialDetails={initialDetails} {...formOptions} />;
  }

  const detailsQuery = canAssignChecklists
    ? combineQueries([sitesQuery, checklistsQuery], findDetails)
    : combineQueries([sitesQuery], findDetails);
  return (
    <FormLoader title={t('sites.editor.editTitle')} query={detailsQuery}>
      {(initialDetails) => <SiteForm siteId={siteId} initialDetails={initialDetails} {...formOptions} />}
    </FormLoader>
  );
}
