import { isOutcomeUnknown, isTaskSyncErrorCode, type CommandError } from '@kezek/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePhotoUploader } from '../../../common/photos/usePhotoUploader';
import { toCommandError } from '../../../data/commands/toCommandError';
import { useIsOnline } from '../../../data/connectivity/ConnectivityProvider';
import { useUpdateDraft } from '../../../data/drafts/useDraft';
import { useAccount, useHasPermission } from '../../../data/session/sessionContexts';
import { formatError } from '../../../i18n/formatError';
import { useServices } from '../../../services/Services';
import { showToast, type ToastContent } from '../../../services/showToast';
import { buildDraftCommand, TASK_OUTBOX_KIND, type OutboxEntry } from './taskDraft';
import { useOutboxEntries } from './useOutboxEntries';

const RETRY_INTERVAL_MS = 15_000;

/** Followed by the `commandId` of the entry that is being sent. */
export const OUTBOX_QUERY_KEY = 'sendTaskDraft';

/** After these errors, an earlier attempt may have been applied, so the entry keeps its `commandId`. */
function isRetryable(error: CommandError): boolean {
  return (
    isOutcomeUnknown(error) ||
    isTaskSyncErrorCode(error.code) ||
    ['session_ended', 'unauthenticated', 'module_disabled'].includes(error.code)
  );
}

/** Sends the outbox in order. Send only queues, so online and offline sends take this one path. */
export function useOutboxReplay(): void {
  const { t } = useTranslation();
  const { commands } = useAccount();
  const { device } = useServices();
  const { uploadPhotos, deleteLocalPhotos } = usePhotoUploader();
  const updateOutbox = useUpdateDraft(TASK_OUTBOX_KIND);
  const canWork = useHasPermission('tasks.work');
  const isOnline = useIsOnline();
  const nextEntry = useOutboxEntries().find(({ refusal }) => refusal === null);

  function reportOutcome(kind: ToastContent['kind'], message: string): void {
    device.playHaptic(kind);
    showToast({ kind, message });
  }

  async function sendEntry({ commandId, draft }: OutboxEntry): Promise<null> {
    const { name, input } = buildDraftCommand(draft);

    try {
      await uploadPhotos(draft.photoIds);
      await commands.send(name, input, commandId);
      await updateOutbox(commandId, () => undefined);
      deleteLocalPhotos(draft.photoIds);
      reportOutcome('success', t(name === 'createTask' ? 'tasks.newTask.created' : 'tasks.comments.sent'));
    } catch (error) {
      const commandError = toCommandError(error);
      if (isRetryable(commandError)) throw commandError;

      await updateOutbox(commandId, () => ({ commandId, draft, refusal: commandError.toJSON() }));
      reportOutcome('error', formatError(t, commandError));
    }
    return null;
  }

  // A query runs one attempt at a time, and repeats it at an interval and whenever it is enabled again.
  useQuery({
    queryKey: [OUTBOX_QUERY_KEY, nextEntry?.commandId],
    queryFn: nextEntry ? () => sendEntry(nextEntry) : skipToken,
    enabled: canWork && isOnline,
    refetchInterval: RETRY_INTERVAL_MS,
  });
}
