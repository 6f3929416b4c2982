import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CalendarIcon, ClipboardIcon, ClockIcon } from '../../../components/icons';
import { ListRow } from '../../../components/ListRow';
import { useHasPermission } from '../../../data/session/sessionContexts';
import { useBusinessDate } from '../../../data/useNow';
import { ChecklistRow } from '../ChecklistRow';
import { useAssignedChecklists } from './useAssignedChecklists';
import type { SiteSummary } from './useSiteSummaries';

/** Names the checklists that were assigned after today's due time, which would otherwise look unsaved. */
function UpcomingChecklistsRow({ site }: { site: SiteSummary }): ReactNode {
  const { t } = useTranslation();
  const today = useBusinessDate();
  const todayTemplateIds = site.checklists.map(({ checklist }) => checklist.templateId);
  const titles = (useAssignedChecklists().data ?? [])
    .filter(({ siteId, startDate }) => siteId === site.id && startDate > today)
    .filter(({ templateId }) => !todayTemplateIds.includes(templateId))
    .map(({ title }) => title);
  if (titles.length === 0) return null;

  return (
    <ListRow icon={CalendarIcon} tone="info" title={t('sites.assignedFromTomorrow')} subtitle={titles.join(', ')} />
  );
}

export function SiteChecklists({ site }: { site: SiteSummary }): ReactNode {
  const { t } = useTranslation();

  if (!useHasPermission('checklists.fill')) {
    return <ListRow icon={ClockIcon} title={t('sites.map.markTitle')} subtitle={t('sites.map.markHint')} />;
  }
  return (
    <>
      {site.status === 'idle' && <ListRow icon={ClipboardIcon} tone="neutral" title={t('sites.nothingDue')} />}
      {site.checklists.map((entry) => (
        <ChecklistRow key={entry.checklist.id} {...entry} />
      ))}
      <UpcomingChecklistsRow site={site} />
    </>
  );
}
