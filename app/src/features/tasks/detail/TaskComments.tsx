import type { TaskComment, TaskSummary } from '@kezek/domain';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { EditIcon, MessageIcon } from '../../../components/icons';
import { layoutStyles } from '../../../components/layoutStyles';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../data/useFormatters';
import { OutboxCard } from '../drafts/OutboxCard';
import { hasDraftContent } from '../drafts/taskDraft';
import { useOutboxEntries } from '../drafts/useOutboxEntries';
import { useTaskDraft } from '../drafts/useTaskDraft';
import { CommentSheet } from './CommentSheet';
import { TaskContentView } from './TaskContentView';

const CommentCard = memo(function CommentCard({ comment }: { comment: TaskComment }): ReactNode {
  const { formatRecentTime } = useFormatters();

  return (
    <Card variant="row">
      <View style={layoutStyles.spacedRow}>
        <Text variant="label" tone={comment.isOwn ? 'accent' : 'info'} style={layoutStyles.shrink}>
          {comment.authorName}
        </Text>
        <Text variant="small" tone="neutral" isTabular>
          {formatRecentTime(comment.at)}
        </Text>
      </View>
      <TaskContentView content={comment} />
    </Card>
  );
});

interface TaskCommentsProps {
  task: TaskSummary;
  comments: TaskComment[];
  canComment: boolean;
}

export function TaskComments({ task, comments, canComment }: TaskCommentsProps): ReactNode {
  const { t } = useTranslation();
  const editor = useTaskDraft(task.externalId);
  const outboxEntries = useOutboxEntries().filter(({ draft }) => draft.taskId === task.externalId);
  const [isEditing, setIsEditing] = useState(false);
  const openEditor = (): void => setIsEditing(true);

  return (
    <>
      {(canComment || comments.length > 0) && <SectionTitle>{t('tasks.comments.title')}</SectionTitle>}
      {canComment && (
        <Card variant="row" onPress={openEditor}>
          {hasDraftContent(editor.draft) ? (
            <ListRow
              icon={EditIcon}
              tone="warning"
              title={t('tasks.comments.continueDraft')}
              subtitle={editor.draft.text}
              maxLineCount={2}
              hasChevron
            />
          ) : (
            <ListRow
              icon={MessageIcon}
              title={t('tasks.comments.add')}
              subtitle={t('tasks.comments.addHint')}
              hasChevron
            />
          )}
        </Card>
      )}
      {outboxEntries.reverse().map((entry) => (
        <OutboxCard key={entry.commandId} entry={entry} onEdit={openEditor} />
      ))}
      {[...comments].reverse().map((comment) => (
        <CommentCard key={comment.id} comment={comment} />
      ))}
      {isEditing && <CommentSheet editor={editor} taskTitle={task.title} onClose={() => setIsEditing(false)} />}
    </>
  );
}
