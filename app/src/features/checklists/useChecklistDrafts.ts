import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '../../data/session/sessionContexts';
import { CHECKLIST_DRAFT_KIND, type ChecklistDraft } from './checklistDraft';

/** The drafts that match `predicate`. Typing in any other draft does not re-render the caller. */
export function useChecklistDrafts(predicate: (draft: ChecklistDraft) => boolean): ChecklistDraft[] {
  return useStore(
    useAccount().drafts.getStore(CHECKLIST_DRAFT_KIND),
    useShallow((drafts) => Object.values(drafts).filter(predicate)),
  );
}
