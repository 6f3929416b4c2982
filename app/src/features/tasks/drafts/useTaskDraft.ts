import { taskCommands } from '@kezek/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { usePhotoUploader } from '../../../common/photos/usePhotoUploader';
import { useDraft, useUpdateDraft } from '../../../data/drafts/useDraft';
import { useSession } from '../../../data/session/sessionContexts';
import { useServices } from '../../../services/Services';
import { buildDraftCommand, getDraftId, TASK_DRAFT_KIND, TASK_OUTBOX_KIND, type TaskDraft } from './taskDraft';

export interface TaskDraftEditor {
  draft: TaskDraft;
  /** Messages by field name; empty until Send is first pressed. */
  errors: Partial<Record<keyof TaskDraft, string>>;
  changeDraft: (changes: Partial<TaskDraft> | ((draft: TaskDraft) => Partial<TaskDraft>)) => void;
  discardDraft: () => void;
  registerInput: (name: keyof TaskDraft, input: TextInput | null) => void;
  /** Moves a valid draft to the outbox, then calls `onQueued`. Otherwise focuses an invalid input, which scrolls to it. */
  queueDraft: (onQueued: () => void) => void;
}

/** Edits the stored draft of a comment on `taskId`, or of a new task if it is null. */
export function useTaskDraft(taskId: string | null): TaskDraftEditor {
  const { t } = useTranslation();
  const { device } = useServices();
  const { employee } = useSession();
  const { deleteLocalPhotos } = usePhotoUploader();
  const updateDraft = useUpdateDraft(TASK_DRAFT_KIND);
  const updateOutbox = useUpdateDraft(TASK_OUTBOX_KIND);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const inputsByName = useRef(new Map<unknown, TextInput | null>());

  const draftId = getDraftId(taskId);
  const emptyDraft: TaskDraft = {
    taskId,
    text: '',
    photoIds: [],
    title: '',
    place: '',
    dueDate: null,
    priority: 'normal',
    assignee: { id: employee.id, name: employee.name },
    updatedAt: 0,
  };
  const draft = useDraft(TASK_DRAFT_KIND, draftId) ?? emptyDraft;
  const { name, input } = buildDraftCommand(draft);
  const issues = taskCommands[name].input.safeParse(input).error?.issues ?? [];
  const requiredMessage = t(taskId === null ? 'validation.required' : 'tasks.comments.contentRequired');
  const errorEntries = issues.map((issue) => [
    issue.path[0],
    issue.code === 'too_big' ? t('validation.tooLong', { maximum: issue.maximum }) : requiredMessage,
  ]);

  return {
    draft,
    errors: isSubmitted ? Object.fromEntries(errorEntries) : {},
    changeDraft(changes) {
      void updateDraft(draftId, (current = emptyDraft) => ({
        ...current,
        ...(typeof changes === 'function' ? changes(current) : changes),
        updatedAt: Date.now(),
      }));
    },
    discardDraft() {
      deleteLocalPhotos(draft.photoIds);
      setIsSubmitted(false);
      void updateDraft(draftId, () => undefined);
    },
    registerInput(fieldName, textInput) {
      inputsByName.current.set(fieldName, textInput);
    },
    queueDraft(onQueued) {
      setIsSubmitted(issues.length > 0);
      if (issues[0]) {
        inputsByName.current.get(issues[0].path[0])?.focus();
        return device.playHaptic('error');
      }

      // A second tap in the same frame finds the stored draft already removed.
      void updateDraft(draftId, (current) => {
        if (!current) return undefined;

        const commandId = device.generateId();
        void updateOutbox(commandId, () => ({ commandId, draft: current, refusal: null }));
        onQueued();
        return undefined;
      });
    },
  };
}
