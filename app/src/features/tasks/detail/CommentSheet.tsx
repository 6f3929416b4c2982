import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { DraftPhotoField, DraftTextField, SendDraftButton } from '../drafts/DraftControls';
import type { TaskDraftEditor } from '../drafts/useTaskDraft';

interface CommentSheetProps {
  editor: TaskDraftEditor;
  taskTitle: string;
  onClose: () => void;
}

/** Closing it loses nothing, because the draft is stored at every change. */
export function CommentSheet({ editor, taskTitle, onClose }: CommentSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <BottomSheet
      title={t('tasks.comments.add')}
      subtitle={taskTitle}
      onClose={onClose}
      footer={<SendDraftButton editor={editor} onQueued={onClose} />}
    >
      <DraftTextField editor={editor} name="text" label={t('tasks.comments.field')} multiline autoFocus />
      <DraftPhotoField editor={editor} />
    </BottomSheet>
  );
}
