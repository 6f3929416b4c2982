import type { Order } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CommandButton } from '../../../common/CommandButton';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { layoutStyles } from '../../../components/layoutStyles';
import { useCommand } from '../../../data/commands/useCommand';
import { useOfflineReason } from '../../../data/connectivity/ConnectivityProvider';
import { useDraft, useUpdateDraft } from '../../../data/drafts/useDraft';
import { showToast } from '../../../services/showToast';
import { buildDraftFromOrder, isOrderEdited, ORDER_DRAFT } from '../editor/orderDraft';

interface UnconfirmedOrderActionsProps {
  order: Order;
  tableId: string;
  hasStoppedDish: boolean;
}

export function UnconfirmedOrderActions({ order, tableId, hasStoppedDish }: UnconfirmedOrderActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const updateDraft = useUpdateDraft(ORDER_DRAFT);
  const rejectOrder = useCommand('rejectOrder');
  const [isConfirmingRejection, setIsConfirmingRejection] = useState(false);
  const orderId = order.id;
  const isEdited = isOrderEdited(order, useDraft(ORDER_DRAFT, orderId));

  function getDisabledReason(): string | undefined {
    if (isEdited) return t('orders.qr.finishChanges');
    return hasStoppedDish ? t('orders.removeStoppedDish') : undefined;
  }

  function handleEditPress(): void {
    void updateDraft(orderId, (draft) => draft ?? buildDraftFromOrder(order));
    navigation.navigate('OrderEditor', { tableId, orderId });
  }

  function handleSettled(message: string): void {
    void updateDraft(orderId, () => undefined);
    setIsConfirmingRejection(false);
    showToast({ kind: 'success', message });
  }

  return (
    <View style={layoutStyles.wrappingRow}>
      <Button
        label={t('orders.qr.reject')}
        variant="secondary"
        size="compact"
        style={layoutStyles.grow}
        onPress={() => setIsConfirmingRejection(true)}
      />
      <Button
        label={t('common.edit')}
        variant="secondary"
        size="compact"
        style={layoutStyles.grow}
        onPress={handleEditPress}
      />
      <CommandButton
        command="confirmOrder"
        input={{ orderId }}
        label={t('orders.qr.confirm')}
        size="compact"
        style={styles.confirmButton}
        disabledReason={getDisabledReason()}
        onSuccess={() => handleSettled(t('orders.sent'))}
      />
      {isConfirmingRejection && (
        <ConfirmSheet
          title={t('orders.qr.rejectTitle', { number: order.number })}
          text={t('orders.qr.rejectText')}
          confirmLabel={t('orders.qr.rejectConfirm')}
          isDestructive
          isLoading={rejectOrder.isPending}
          disabledReason={offlineReason}
          onConfirm={() =>
            rejectOrder.execute({ orderId }, { onSuccess: () => handleSettled(t('orders.qr.rejected')) })
          }
          onClose={() => setIsConfirmingRejection(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ confirmButton: { flexGrow: 12 } });
