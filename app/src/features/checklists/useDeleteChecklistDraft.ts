import { getRunId, listAnswerPhotoIds } from '@kezek/domain';
import { useCallback } from 'react';
import { usePhotoUploader } from '../../common/photos/usePhotoUploader';
import { useUpdateDraft } from '../../data/drafts/useDraft';
import { CHECKLIST_DRAFT_KIND, type ChecklistDraft } from './checklistDraft';

/** The files are deleted last, so a stored draft never names a missing photo. */
export function useDeleteChecklistDraft(): (draft: ChecklistDraft) => Promise<void> {
  const updateDraft = useUpdateDraft(CHECKLIST_DRAFT_KIND);
  const { deleteLocalPhotos } = usePhotoUploader();

  return useCallback(
    async ({ checklistId, date, answers }) => {
      await updateDraft(getRunId(checklistId, date), () => undefined);
      deleteLocalPhotos(listAnswerPhotoIds(answers));
    },
    [updateDraft, deleteLocalPhotos],
  );
}
