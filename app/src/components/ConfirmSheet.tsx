import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from './BottomSheet';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface ConfirmSheetProps extends Pick<ButtonProps, 'isLoading' | 'disabledReason'> {
  title: string;
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before an irreversible action or a system permission prompt. */
export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
  children,
  ...buttonProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={onConfirm}
            {...buttonProps}
          />
          <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onClose} />
        </>
      }
    >
      {text !== undefined && <Text tone="neutral">{text}</Text>}
      {children}
    </BottomSheet>
  );
}
