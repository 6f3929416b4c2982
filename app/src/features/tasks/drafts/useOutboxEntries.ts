import { useDrafts } from '../../../data/drafts/useDraft';
import { TASK_OUTBOX_KIND, type OutboxEntry } from './taskDraft';

/** Oldest first. */
export function useOutboxEntries(): OutboxEntry[] {
  return Object.values(useDrafts(TASK_OUTBOX_KIND)).sort(
    (first, second) => first.draft.updatedAt - second.draft.updatedAt,
  );
}
