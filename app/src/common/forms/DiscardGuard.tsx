import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';

export function DiscardSheet({ onDiscard, onClose }: { onDiscard: () => void; onClose: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      title={t('common.discard.title')}
      text={t('common.discard.text')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

interface DiscardGuardProps {
  isDirty: boolean;
  /** Set it to true before leaving after a save, which happens before `isDirty` can re-render. */
  isSavedRef: RefObject<boolean>;
}

/** Asks before the user leaves a screen with unsaved input. */
export function DiscardGuard({ isDirty, isSavedRef }: DiscardGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) =>
    isSavedRef.current ? navigation.dispatch(data.action) : setBlockedAction(data.action),
  );

  return (
    blockedAction && (
      <DiscardSheet onDiscard={() => navigation.dispatch(blockedAction)} onClose={() => setBlockedAction(null)} />
    )
  );
}
