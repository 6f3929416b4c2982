import { getRunId, selectItemAnswers, type Checklist, type ChecklistAnswer, type Position } from '@kezek/domain';
import { useCallback } from 'react';
import { useDraft, useUpdateDraft } from '../../../data/drafts/useDraft';
import { useServices } from '../../../services/Services';
import { CHECKLIST_DRAFT_KIND, type ChecklistDraft } from '../checklistDraft';

export type UpdateAnswer = (itemId: string, update: (answer: ChecklistAnswer | undefined) => ChecklistAnswer) => void;

interface RunDraft {
  /** Undefined until the first answer. */
  draft: ChecklistDraft | undefined;
  /** Stable across renders. */
  updateAnswer: UpdateAnswer;
  /** Hands the draft to `useChecklistReplay`. */
  queueSend: (position: Position | null) => Promise<void>;
}

export function useRunDraft({ id: checklistId, title, items }: Checklist, date: string): RunDraft {
  const { device } = useServices();
  const runId = getRunId(checklistId, date);
  const updateDraft = useUpdateDraft(CHECKLIST_DRAFT_KIND);

  const updateAnswer = useCallback<UpdateAnswer>(
    (itemId, update) =>
      void updateDraft(runId, (draft) => {
        if (draft?.queuedSend) return draft;

        const answers = { ...draft?.answers, [itemId]: update(draft?.answers[itemId]) };
        return { checklistId, date, title, items, answers, queuedSend: null, refusal: null };
      }),
    [updateDraft, runId, checklistId, date, title, items],
  );

  function queueSend(position: Position | null): Promise<void> {
    return updateDraft(runId, (draft) => {
      if (!draft || draft.queuedSend) return draft;

      const queuedSend = { commandId: device.generateId(), answers: selectItemAnswers(items, draft.answers), position };
      return { ...draft, queuedSend, refusal: null };
    });
  }

  return { draft: useDraft(CHECKLIST_DRAFT_KIND, runId), updateAnswer, queueSend };
}
