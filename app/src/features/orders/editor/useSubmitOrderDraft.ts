import { isOutcomeUnknown, type CommandError } from '@kezek/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/commands/useCommand';
import { useAccount } from '../../../data/session/sessionContexts';
import { formatError } from '../../../i18n/formatError';
import { useServices } from '../../../services/Services';
import { showToast } from '../../../services/showToast';
import { EMPTY_ORDER_DRAFT, listDraftLines, ORDER_DRAFT, type DraftTarget, type OrderDraft } from './orderDraft';
import { useChangeOrderDraft } from './useChangeOrderDraft';

/** The server raises these before it looks up the `commandId`, so an earlier attempt may still have succeeded. */
const AUTHORIZATION_ERROR_CODES: CommandError['code'][] = ['module_disabled', 'permission_denied'];

interface DraftSubmitter {
  /** Freezes the draft's lines as a submission, unless it already has one, and sends that. */
  submitDraft: () => Promise<void>;
  /** Sends the draft's submission, if it has one, with its stored `commandId`. */
  sendSubmission: () => void;
  isSubmitting: boolean;
}

/** `onSent` receives true if dishes were added while the outcome was unknown; they are now the table's next draft. */
export function useSubmitOrderDraft(
  target: DraftTarget,
  sessionIndex: number,
  onSent: (hasNextDraft: boolean) => void,
): DraftSubmitter {
  const { t } = useTranslation();
  const { device } = useServices();
  const draftStore = useAccount().drafts.getStore(ORDER_DRAFT);
  const sendOrder = useCommand('sendOrder');
  const confirmOrder = useCommand('confirmOrder');
  const [isStoring, setIsStoring] = useState(false);
  const { tableId, orderId } = target;
  const draftId = orderId ?? tableId;
  const changeDraft = useChangeOrderDraft(draftId, sessionIndex);
  const changeTableDraft = useChangeOrderDraft(tableId, sessionIndex);
  const getDraft = (): OrderDraft => draftStore.getState()[draftId] ?? EMPTY_ORDER_DRAFT;

  // A reopened editor can repeat a request that is still in flight, so a reply may find its submission settled.
  const isSettled = (commandId: string): boolean => getDraft().submission?.commandId !== commandId;

  function handleSuccess(commandId: string): void {
    if (isSettled(commandId)) return;

    const addedLines = getDraft().lines;
    void changeDraft(() => EMPTY_ORDER_DRAFT);
    void changeTableDraft(({ lines }) => ({ lines: [...lines, ...addedLines] }));
    onSent(addedLines.length > 0);
  }

  function handleError(commandId: string, error: CommandError): void {
    if (isOutcomeUnknown(error) || isSettled(commandId)) return;

    if (!AUTHORIZATION_ERROR_CODES.includes(error.code)) {
      void changeDraft((draft) => ({ lines: listDraftLines(draft), submission: null }));
    }
    showToast({ kind: 'error', message: formatError(t, error) });
  }

  function sendSubmission(): void {
    const draft = getDraft();
    const { submission, guestAllergy, comment } = draft;
    if (!submission) return;

    const { commandId } = submission;
    const lines = submission.lines.map(({ dishId, qty, note }) => ({ dishId, qty, note }));
    const content = { lines, guestAllergy, comment };
    const options = {
      commandId,
      onSuccess: () => handleSuccess(commandId),
      onError: (error: CommandError) => handleError(commandId, error),
    };

    if (orderId) confirmOrder.execute({ orderId, editedContent: content }, options);
    else sendOrder.execute({ ...content, tableId, sessionIndex: draft.sessionIndex }, options);
  }

  async function submitDraft(): Promise<void> {
    setIsStoring(true);
    // The commandId is stored before the request is made, so that a retry after a restart reuses it.
    await changeDraft(({ submission, lines }) =>
      submission ? {} : { lines: [], submission: { commandId: device.generateId(), target, lines } },
    );
    setIsStoring(false);
    sendSubmission();
  }

  return { submitDraft, sendSubmission, isSubmitting: isStoring || sendOrder.isPending || confirmOrder.isPending };
}
