import { combineAllergyNotes, MAX_NOTE_LENGTH, MAX_ORDER_NOTE_LENGTH } from '@kezek/domain';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollContent } from '../../../common/Screen';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { DishIcon } from '../../../components/icons';
import { SectionTitle } from '../../../components/SectionTitle';
import { AllergyNotice } from '../AllergyNotice';
import { OrderLineRow } from '../OrderLineRow';
import { DraftLineCard } from './DraftLineCard';
import { DraftTextField } from './DraftTextField';
import { changeLine, type DraftLine, type OrderDraft } from './orderDraft';
import { useChangeOrderDraft } from './useChangeOrderDraft';

interface DraftReviewProps {
  draftId: string;
  draft: OrderDraft;
  /** From the table session's earlier orders. */
  tableAllergy: string | null;
  unavailableLines: DraftLine[];
}

/** The draft's lines with their notes, then the allergy and the comment. A submitted order is read-only. */
export function DraftReview({ draftId, draft, tableAllergy, unavailableLines }: DraftReviewProps): ReactNode {
  const { t } = useTranslation();
  const changeDraft = useChangeOrderDraft();

  const handleLineChange = useCallback(
    (lineId: string, changes: Partial<DraftLine>) =>
      void changeDraft(draftId, ({ lines }) => ({ lines: changeLine(lines, lineId, changes) })),
    [changeDraft, draftId],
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
        <Card>
          <AllergyNotice allergy={combineAllergyNotes([tableAllergy, draft.guestAllergy.trim()])} />
          {draft.submission.lines.map((line) => (
            <OrderLineRow key={line.id} line={line} />
          ))}
        </Card>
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
          onChangeText={(guestAllergy) => void changeDraft(draftId, () => ({ guestAllergy }))}
        />
        <DraftTextField
          label={t('orders.editor.comment')}
          placeholder={t('orders.editor.commentPlaceholder')}
          multiline
          maximum={MAX_NOTE_LENGTH}
          value={draft.comment}
          onChangeText={(comment) => void changeDraft(draftId, () => ({ comment }))}
        />
      </Card>
    </ScrollContent>
  );
}
