import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconButton } from '../../../components/IconButton';
import { TrashIcon } from '../../../components/icons';
import { useCommand } from '../../../data/commands/useCommand';
import { useOfflineReason } from '../../../data/connectivity/ConnectivityProvider';
import { showToast } from '../../../services/showToast';

export function CancelBillButton({ billId }: { billId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const cancelBill = useCommand('cancelBill');
  const [isConfirming, setIsConfirming] = useState(false);

  function handleSuccess(): void {
    setIsConfirming(false);
    showToast({ kind: 'success', message: t('orders.bill.cancelled') });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <IconButton icon={TrashIcon} label={t('orders.bill.cancel')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('orders.bill.cancelTitle')}
          text={t('orders.bill.cancelText')}
          confirmLabel={t('orders.bill.cancel')}
          cancelLabel={t('orders.bill.keep')}
          isDestructive
          isLoading={cancelBill.isPending}
          disabledReason={offlineReason}
          onConfirm={() => cancelBill.execute({ billId }, { onSuccess: handleSuccess })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
