import { useIsFetching } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DiscardSheet } from '../../../common/forms/DiscardGuard';
import { PhotoStrip } from '../../../common/photos/PhotoStrip';
import { usePhotoUploader } from '../../../common/photos/usePhotoUploader';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ClockIcon, SendIcon } from '../../../components/icons';
import { layoutStyles } from '../../../components/layoutStyles';
import { Notice } from '../../../components/Notice';
import { StatusChip } from '../../../components/StatusChip';
import { Text } from '../../../components/Text';
import { useDraft, useUpdateDraft } from '../../../data/drafts/useDraft';
import { formatError } from '../../../i18n/formatError';
import { getDraftId, hasDraftContent, TASK_DRAFT_KIND, TASK_OUTBOX_KIND, type OutboxEntry } from './taskDraft';
import { OUTBOX_QUERY_KEY } from './useOutboxReplay';

interface OutboxCardProps {
  entry: OutboxEntry;
  /** Opens the editor, once a refused entry is a draft again. Absent where the draft cannot be edited. */
  onEdit?: () => void;
}

function EntryActions({ entry: { commandId, draft }, onEdit }: OutboxCardProps): ReactNode {
  const { t } = useTranslation();
  const { deleteLocalPhotos } = usePhotoUploader();
  const updateOutbox = useUpdateDraft(TASK_OUTBOX_KIND);
  const updateDraft = useUpdateDraft(TASK_DRAFT_KIND);
  const otherDraft = useDraft(TASK_DRAFT_KIND, getDraftId(draft.taskId));
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function handleEditPress(): void {
    void updateDraft(getDraftId(draft.taskId), () => draft);
    void updateOutbox(commandId, () => undefined);
    onEdit?.();
  }

  function handleDiscard(): void {
    deleteLocalPhotos(draft.photoIds);
    void updateOutbox(commandId, () => undefined);
  }

  return (
    <View style={layoutStyles.wrappingRow}>
      <Button
        label={t('common.remove')}
        variant="secondary"
        size="compact"
        style={layoutStyles.grow}
        onPress={() => setIsConfirmingDiscard(true)}
      />
      {onEdit && (
        <Button
          label={t('common.edit')}
          size="compact"
          style={layoutStyles.grow}
          disabledReason={otherDraft && hasDraftContent(otherDraft) ? t('tasks.drafts.editBlocked') : undefined}
          onPress={handleEditPress}
        />
      )}
      {isConfirmingDiscard && <DiscardSheet onDiscard={handleDiscard} onClose={() => setIsConfirmingDiscard(false)} />}
    </View>
  );
}

/** A task or comment from the press of Send until the task service has it. */
export function OutboxCard({ entry, onEdit }: OutboxCardProps): ReactNode {
  const { t } = useTranslation();
  const { commandId, draft, refusal } = entry;
  const isSending = useIsFetching({ queryKey: [OUTBOX_QUERY_KEY, commandId] }) > 0;

  return (
    <Card variant="row">
      <View style={layoutStyles.spacedRow}>
        <Text variant="label" tone="neutral" style={layoutStyles.shrink}>
          {t(draft.taskId === null ? 'tasks.newTask.title' : 'tasks.comments.field')}
        </Text>
        {!refusal && isSending && <StatusChip label={t('tasks.drafts.sending')} tone="info" icon={SendIcon} />}
        {!refusal && !isSending && <StatusChip label={t('tasks.drafts.waiting')} tone="warning" icon={ClockIcon} />}
      </View>
      {draft.title !== '' && <Text variant="bodyStrong">{draft.title}</Text>}
      {draft.text !== '' && <Text selectable>{draft.text}</Text>}
      <PhotoStrip photoIds={draft.photoIds} />
      {refusal && <Notice tone="danger" title={t('tasks.drafts.refused')} text={formatError(t, refusal)} />}
      {/* A waiting entry can be removed, because one that always fails would block those behind it. */}
      {!isSending && <EntryActions entry={entry} onEdit={refusal ? onEdit : undefined} />}
    </Card>
  );
}
