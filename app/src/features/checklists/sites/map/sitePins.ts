import type { Coordinates } from '@kezek/domain';
import type { TFunction } from 'i18next';
import { LocationIcon } from '../../../../components/icons';
import type { MapPin } from '../../../../services/MapService';
import { SITE_APPEARANCES } from '../siteAppearances';
import { formatSiteProgress } from '../siteText';
import type { SiteSummary } from '../useSiteSummaries';

/** With more sites, names would cover each other, so only the selected site's is shown. */
const MAX_CAPTION_COUNT = 12;

export function createSitePins(t: TFunction, sites: readonly SiteSummary[], selectedSiteId?: string): MapPin[] {
  const hasChecklists = sites.some(({ status }) => status !== 'idle');

  return sites.map((site) => {
    const { id, name, lat, lng, radiusM, status } = site;
    const isSelected = id === selectedSiteId;
    const caption = isSelected || sites.length <= MAX_CAPTION_COUNT ? name : undefined;
    const pin = { id, lat, lng, radiusM, label: name, caption, isSelected, ...SITE_APPEARANCES[status] };
    // The neutral tone only sets idle sites apart from busy ones.
    if (status === 'idle') return hasChecklists ? pin : { ...pin, tone: 'accent' };

    return {
      ...pin,
      label: `${name}: ${formatSiteProgress(t, site)}`,
      text: `${site.doneCount}/${site.totalCount}`,
      icon: status === 'pending' ? undefined : pin.icon,
    };
  });
}

/** The pin of a site that is being placed or edited. */
export function createDraftPin(t: TFunction, center: Coordinates, radiusM: number): MapPin {
  const label = t('sites.editor.pin');
  return { ...center, id: 'draft', radiusM, label, tone: 'accent', icon: LocationIcon, isSelected: true };
}
