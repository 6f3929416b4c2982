import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconButton } from '../../../components/IconButton';
import { TrashIcon } from '../../../components/icons';
import type { ChecklistDraft } from '../checklistDraft';
import { useDeleteChecklistDraft } from '../useDeleteChecklistDraft';

/** Asks, deletes the draft and leaves the screen. A queued draft cannot be deleted: it may already be sent. */
export function DeleteDraftButton({ draft }: { draft: ChecklistDraft }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteDraft = useDeleteChecklistDraft();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    navigation.goBack();
    void deleteDraft(draft);
  }

  return (
    <>
      <IconButton
        icon={TrashIcon}
        label={t('checklists.fill.deleteDraft')}
        isDisabled={draft.queuedSend !== null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('checklists.fill.deleteDraft')}
          text={t('checklists.fill.deleteDraftText')}
          confirmLabel={t('common.discard.confirm')}
          isDestructive
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
