import type { RunStatus } from '../checklistRun';

/** `idle` means that no checklist is due today. */
export type SiteStatus = 'idle' | 'pending' | 'overdue' | 'done';

export interface SiteProgress {
  status: SiteStatus;
  doneCount: number;
  overdueCount: number;
  totalCount: number;
}

export function calculateSiteProgress(runs: readonly { status: RunStatus }[]): SiteProgress {
  const counts = {
    doneCount: runs.filter(({ status }) => status === 'done').length,
    overdueCount: runs.filter(({ status }) => status === 'overdue').length,
    totalCount: runs.length,
  };

  if (counts.totalCount === 0) return { ...counts, status: 'idle' };
  if (counts.overdueCount > 0) return { ...counts, status: 'overdue' };
  return { ...counts, status: counts.doneCount === counts.totalCount ? 'done' : 'pending' };
}
