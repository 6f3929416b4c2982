import { combineAllergyNotes, MAX_NOTE_LENGTH, MAX_ORDER_NOTE_LENGTH } from '@kezek/domain';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollContent } from '../../../common/Screen';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { DishIcon } from '../../../components/icons';
import { SectionTitle } from '../../../components/SectionTitle';
import { AllergyNotice } from '../AllergyNotice';
import { DraftLineCard } from './DraftLineCard';
import { DraftTextField } from './DraftTextField';
import { changeLine, type DraftLine, type OrderDraft } from './orderDraft';
import { ReadOnlyDraftCard } from './ReadOnlyDraftCard';
import type { DraftChanger } from './useChangeOrderDraft';

interface DraftReviewProps {
  draft: OrderDraft;
  changeDraft: DraftChanger;
  /** From the table session's earlier orders. */
  tableAllergy: string | null;
  unavailableLines: DraftLine[];
}

/** The draft's lines with their notes, then the allergy and the comment. A submitted order is read-only. */
export function DraftReview({ draft, changeDraft, tableAllergy, unavailableLines }: DraftReviewProps): ReactNode {
  const { t } = useTranslation();

  const handleLineChange = useCallback(
    (lineId: string, changes: Partial<DraftLine>) =>
      void changeDraft(({ lines }) => ({ lines: changeLine(lines, lineId, changes) })),
    [changeDraft],
  );

  const lineCards = draft.lines.map((line) => (
    <DraftLineCard
      key={line.id}
      line={line}
      isUnavailable={unavailableLines.includes(line)}
      onChange={handleLineChange}
    />
  ));

  if (draft.submission) {
    return (
      <ScrollContent>
        <ReadOnlyDraftCard
          lines={draft.submission.lines}
          allergy={combineAllergyNotes([tableAllergy, draft.guestAllergy.trim()])}
          comment={draft.comment}
        />
        {lineCards.length > 0 && <SectionTitle>{t('orders.editor.nextOrder')}</SectionTitle>}
        {lineCards}
      </ScrollContent>
    );
  }

  return (
    <ScrollContent>
      <AllergyNotice allergy={tableAllergy} />
      {lineCards.length === 0 && (
        <EmptyState icon={DishIcon} title={t('orders.editor.emptyTitle')} text={t('orders.editor.emptyText')} />
      )}
      {lineCards}
      <Card>
        <DraftTextField
          label={t('orders.editor.allergy')}
          placeholder={t('orders.editor.allergyPlaceholder')}
          multiline
          maximum={MAX_ORDER_NOTE_LENGTH}
          value={draft.guestAllergy}
          onChangeText={(guestAllergy) => void changeDraft(() => ({ guestAllergy }))}
        />
        <DraftTextField
          label={t('orders.editor.comment')}
          placeholder={t('orders.editor.commentPlaceholder')}
          multiline
          maximum={MAX_NOTE_LENGTH}
          value={draft.comment}
          onChangeText={(comment) => void changeDraft(() => ({ comment }))}
        />
      </Card>
    </ScrollContent>
  );
}
