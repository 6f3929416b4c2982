import { useState, type ReactNode } from 'react';
import { BottomSheet, type BottomSheetProps } from '../../components/BottomSheet';
import { DiscardSheet } from './DiscardGuard';

/** A bottom sheet that asks before it closes with unsaved input. */
export function FormSheet({
  isDirty,
  onClose,
  children,
  ...sheetProps
}: BottomSheetProps & { isDirty: boolean }): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return (
    <BottomSheet {...sheetProps} onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}>
      {children}
      {isConfirmingDiscard && <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />}
    </BottomSheet>
  );
}
