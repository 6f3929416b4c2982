import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '../../../common/photos/PhotoField';
import { useIsPickingPhotos } from '../../../common/photos/usePhotoPicker';
import { Button } from '../../../components/Button';
import { SendIcon } from '../../../components/icons';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import { useIsOnline } from '../../../data/connectivity/ConnectivityProvider';
import { getDraftId } from './taskDraft';
import type { TaskDraftEditor } from './useTaskDraft';

interface DraftControlProps {
  editor: TaskDraftEditor;
}

export function DraftTextField({
  editor,
  name,
  ...fieldProps
}: DraftControlProps & TextFieldProps & { name: 'title' | 'text' | 'place' }): ReactNode {
  return (
    <TextField
      {...fieldProps}
      ref={(input) => editor.registerInput(name, input)}
      value={editor.draft[name]}
      error={editor.errors[name]}
      onChangeText={(value) => editor.changeDraft({ [name]: value })}
    />
  );
}

export function DraftPhotoField({ editor: { draft, changeDraft } }: DraftControlProps): ReactNode {
  return (
    <PhotoField
      photoIds={draft.photoIds}
      draftKey={getDraftId(draft.taskId)}
      onChange={(update) => changeDraft(({ photoIds }) => ({ photoIds: update(photoIds) }))}
    />
  );
}

export function SendDraftButton({ editor, onQueued }: DraftControlProps & { onQueued: () => void }): ReactNode {
  const { t } = useTranslation();
  const label = t(useIsOnline() ? 'common.send' : 'tasks.drafts.sendLater');
  const isPickingPhotos = useIsPickingPhotos();

  return (
    <Button label={label} icon={SendIcon} isLoading={isPickingPhotos} onPress={() => editor.queueDraft(onQueued)} />
  );
}
