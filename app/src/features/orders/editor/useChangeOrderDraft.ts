import { useCallback } from 'react';
import { useUpdateDraft } from '../../../data/drafts/useDraft';
import { EMPTY_ORDER_DRAFT, isDraftEmpty, ORDER_DRAFT, type OrderDraft } from './orderDraft';

/** Removes a draft that becomes empty, and resolves once the change is stored. */
export type DraftChanger = (getChanges: (draft: OrderDraft) => Partial<OrderDraft>) => Promise<void>;

/** `sessionIndex` is stored when the draft is created. */
export function useChangeOrderDraft(draftId: string, sessionIndex: number): DraftChanger {
  const updateDraft = useUpdateDraft(ORDER_DRAFT);

  return useCallback(
    (getChanges) =>
      updateDraft(draftId, (draft = { ...EMPTY_ORDER_DRAFT, sessionIndex }) => {
        const nextDraft = { ...draft, ...getChanges(draft) };
        return isDraftEmpty(nextDraft) ? undefined : nextDraft;
      }),
    [updateDraft, draftId, sessionIndex],
  );
}
