import { useCallback } from 'react';
import { useUpdateDraft } from '../../../data/drafts/useDraft';
import { EMPTY_ORDER_DRAFT, isDraftEmpty, ORDER_DRAFT, type OrderDraft } from './orderDraft';

type DraftChanger = (draftId: string, getChanges: (draft: OrderDraft) => Partial<OrderDraft>) => Promise<void>;

/** The returned function removes a draft that becomes empty, and resolves once the change is stored. */
export function useChangeOrderDraft(): DraftChanger {
  const updateDraft = useUpdateDraft(ORDER_DRAFT);

  return useCallback(
    (draftId, getChanges) =>
      updateDraft(draftId, (draft = EMPTY_ORDER_DRAFT) => {
        const nextDraft = { ...draft, ...getChanges(draft) };
        return isDraftEmpty(nextDraft) ? undefined : nextDraft;
      }),
    [updateDraft],
  );
}
