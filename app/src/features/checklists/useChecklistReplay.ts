import { getRunId, isOutcomeUnknown, listAnswerPhotoIds, type CommandError } from '@kezek/domain';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { usePhotoUploader } from '../../common/photos/usePhotoUploader';
import { toCommandError } from '../../data/commands/toCommandError';
import { useIsOnline } from '../../data/connectivity/ConnectivityProvider';
import { useUpdateDraft } from '../../data/drafts/useDraft';
import { useAccount, useHasPermission } from '../../data/session/sessionContexts';
import { formatError } from '../../i18n/formatError';
import { useServices } from '../../services/Services';
import { showToast } from '../../services/showToast';
import { CHECKLIST_DRAFT_KIND, type ChecklistDraft } from './checklistDraft';
import { useChecklistDrafts } from './useChecklistDrafts';
import { useDeleteChecklistDraft } from './useDeleteChecklistDraft';

const RETRY_INTERVAL_MS = 10_000;

/** A send that was interrupted by the end of a session stays queued for its author's next one. */
function isRetryable(error: CommandError): boolean {
  return isOutcomeUnknown(error) || error.code === 'session_ended' || error.code === 'unauthenticated';
}

/** Sends each queued draft, photos first. Send only queues, so online and offline sends take this one path. */
export function useChecklistReplay(): void {
  const { t } = useTranslation();
  const { device } = useServices();
  const { commands } = useAccount();
  const { uploadPhotos } = usePhotoUploader();
  const updateDraft = useUpdateDraft(CHECKLIST_DRAFT_KIND);
  const deleteDraft = useDeleteChecklistDraft();
  const isOnline = useIsOnline();
  const canFill = useHasPermission('checklists.fill');
  const drafts = useChecklistDrafts((draft) => draft.queuedSend !== null);
  const pendingCommandIdsRef = useRef(new Set<string>());

  async function recordRefusal({ checklistId, date, title }: ChecklistDraft, error: CommandError): Promise<void> {
    const refusal = { code: error.code, params: error.params };
    await updateDraft(getRunId(checklistId, date), (draft) => draft && { ...draft, queuedSend: null, refusal });
    device.playHaptic('error');
    showToast({ kind: 'error', message: t('checklists.refusedToast', { title, reason: formatError(t, error) }) });
  }

  async function sendDraft(draft: ChecklistDraft): Promise<void> {
    if (!draft.queuedSend || pendingCommandIdsRef.current.has(draft.queuedSend.commandId)) return;

    const { checklistId, date, title } = draft;
    const { commandId, answers, position } = draft.queuedSend;
    pendingCommandIdsRef.current.add(commandId);

    try {
      await uploadPhotos(listAnswerPhotoIds(answers));
      await commands.send('sendChecklistRun', { checklistId, date, answers, position }, commandId);
      await deleteDraft(draft);
      device.playHaptic('success');
      showToast({ kind: 'success', message: t('checklists.sentToast', { title }) });
    } catch (error) {
      const commandError = toCommandError(error);
      if (!isRetryable(commandError)) await recordRefusal(draft, commandError);
    } finally {
      pendingCommandIdsRef.current.delete(commandId);
    }
  }

  const sendQueuedDrafts = useEffectEvent(() => drafts.forEach((draft) => void sendDraft(draft)));
  const joinedCommandIds = drafts.flatMap(({ queuedSend }) => queuedSend?.commandId ?? []).join();

  useEffect(() => {
    if (!isOnline || !canFill || !joinedCommandIds) return undefined;

    sendQueuedDrafts();
    const interval = setInterval(() => sendQueuedDrafts(), RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isOnline, canFill, joinedCommandIds]);
}
