import type { SiteProgress } from '@kezek/domain';
import type { TFunction } from 'i18next';

function appendOverdueCount(t: TFunction, text: string, overdueCount: number): string {
  return overdueCount > 0 ? `${text} · ${t('sites.overdueCount', { count: overdueCount })}` : text;
}

/** `1 of 3 sent · 1 overdue` */
export function formatSiteProgress(t: TFunction, { doneCount, overdueCount, totalCount }: SiteProgress): string {
  return appendOverdueCount(t, t('sites.progress', { doneCount, totalCount }), overdueCount);
}

/** `3 sites · 1 overdue`; undefined until there are sites. */
export function formatSitesSubtitle(t: TFunction, sites: readonly SiteProgress[] = []): string | undefined {
  if (sites.length === 0) return undefined;

  const overdueCount = sites.reduce((sum, site) => sum + site.overdueCount, 0);
  return appendOverdueCount(t, t('sites.siteCount', { count: sites.length }), overdueCount);
}
