import { getSessionIndex, type Table } from '@kezek/domain';
import { useUpdateDraft } from '../../../data/drafts/useDraft';
import { useAccount } from '../../../data/session/sessionContexts';
import { EMPTY_ORDER_DRAFT, getCurrentDraft, mergeDrafts, ORDER_DRAFT } from './orderDraft';

/** Makes unsent orders follow moved guests. A draft with a submission stays, because it may only be repeated unchanged. */
export function useMoveOrderDrafts(): (sourceTables: Table[], targetTable: Table) => void {
  const draftStore = useAccount().drafts.getStore(ORDER_DRAFT);
  const updateDraft = useUpdateDraft(ORDER_DRAFT);

  return (sourceTables, targetTable) => {
    const sessionIndex = getSessionIndex(targetTable);

    for (const sourceTable of sourceTables) {
      const source = getCurrentDraft(draftStore.getState(), sourceTable);
      const target = getCurrentDraft(draftStore.getState(), targetTable) ?? { ...EMPTY_ORDER_DRAFT, sessionIndex };
      if (!source || source.submission || target.submission) continue;

      void updateDraft(targetTable.id, () => mergeDrafts(target, source));
      void updateDraft(sourceTable.id, () => undefined);
    }
  };
}
