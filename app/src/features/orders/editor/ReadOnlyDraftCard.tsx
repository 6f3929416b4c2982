import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { MessageIcon } from '../../../components/icons';
import { Notice } from '../../../components/Notice';
import { AllergyNotice } from '../AllergyNotice';
import { OrderLineDetails } from '../OrderLineDetails';
import { OrderLineRow } from '../OrderLineRow';
import type { DraftLine } from './orderDraft';

interface ReadOnlyDraftCardProps {
  lines: DraftLine[];
  allergy: string | null;
  comment: string;
}

export function ReadOnlyDraftCard({ lines, allergy, comment }: ReadOnlyDraftCardProps): ReactNode {
  return (
    <Card>
      <AllergyNotice allergy={allergy} />
      {lines.map((line) => (
        <OrderLineRow key={line.id} line={line}>
          <OrderLineDetails allergens={line.allergens} note={line.note} />
        </OrderLineRow>
      ))}
      {comment.trim() !== '' && <Notice tone="neutral" icon={MessageIcon} title={comment.trim()} />}
    </Card>
  );
}
