import { TASK_PRIORITIES } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardSheet } from '../../../common/forms/DiscardGuard';
import { Screen, ScrollContent } from '../../../common/Screen';
import { Card } from '../../../components/Card';
import { ChipGroup } from '../../../components/ChipGroup';
import { Field } from '../../../components/Field';
import { IconButton } from '../../../components/IconButton';
import { LocationIcon, TrashIcon } from '../../../components/icons';
import { DraftPhotoField, DraftTextField, SendDraftButton } from '../drafts/DraftControls';
import { hasDraftContent } from '../drafts/taskDraft';
import { useTaskDraft } from '../drafts/useTaskDraft';
import { AssigneeField } from './AssigneeField';
import { DueDateField } from './DueDateField';

export function NewTaskScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editor = useTaskDraft(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { draft, changeDraft } = editor;
  const hasContent = hasDraftContent(draft);

  function handleDiscard(): void {
    editor.discardDraft();
    setIsConfirmingDiscard(false);
  }

  return (
    <Screen
      title={t('tasks.newTask.title')}
      subtitle={hasContent ? t('tasks.drafts.saved') : undefined}
      actions={
        hasContent && (
          <IconButton icon={TrashIcon} label={t('tasks.newTask.clear')} onPress={() => setIsConfirmingDiscard(true)} />
        )
      }
      footer={<SendDraftButton editor={editor} onQueued={navigation.goBack} />}
    >
      <ScrollContent>
        <Card>
          <DraftTextField editor={editor} name="title" label={t('tasks.fields.title')} />
          <DraftTextField editor={editor} name="place" label={t('tasks.fields.place')} icon={LocationIcon} />
          <DraftTextField editor={editor} name="text" label={t('tasks.fields.description')} multiline />
          <DraftPhotoField editor={editor} />
        </Card>
        <Card>
          <AssigneeField value={draft.assignee} onChange={(assignee) => changeDraft({ assignee })} />
          <Field label={t('tasks.fields.priority')}>
            <ChipGroup
              variant="field"
              options={TASK_PRIORITIES.map((value) => ({ value, label: t(`tasks.priorities.${value}`) }))}
              value={draft.priority}
              onChange={(priority) => changeDraft({ priority })}
            />
          </Field>
          <DueDateField value={draft.dueDate} onChange={(dueDate) => changeDraft({ dueDate })} />
        </Card>
      </ScrollContent>
      {isConfirmingDiscard && <DiscardSheet onDiscard={handleDiscard} onClose={() => setIsConfirmingDiscard(false)} />}
    </Screen>
  );
}
