import {
  calculateBillTotal,
  getGroupAllergy,
  getGroupLabel,
  getSessionIndex,
  isUnconfirmedOrder,
  sumQuantities,
  type Dish,
} from '@kezek/domain';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../../../common/Screen';
import { Button } from '../../../components/Button';
import { RefreshIcon, SendIcon } from '../../../components/icons';
import { layoutStyles } from '../../../components/layoutStyles';
import { Notice } from '../../../components/Notice';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';
import { useOfflineReason } from '../../../data/connectivity/ConnectivityProvider';
import { useDraft } from '../../../data/drafts/useDraft';
import { useFormatters } from '../../../data/useFormatters';
import { useServices } from '../../../services/Services';
import { showToast } from '../../../services/showToast';
import { formatTableName } from '../orderText';
import { useTableGroup } from '../tables/useTableGroups';
import { useDishes } from '../useMenu';
import { DraftReview } from './DraftReview';
import { MenuList } from './MenuList';
import {
  addPortion,
  EMPTY_ORDER_DRAFT,
  isDraftStale,
  listDraftLines,
  ORDER_DRAFT,
  removePortion,
  type DraftTarget,
} from './orderDraft';
import { StaleDraftScreen } from './StaleDraftScreen';
import { useChangeOrderDraft } from './useChangeOrderDraft';
import { useSubmitOrderDraft } from './useSubmitOrderDraft';

export function OrderEditorScreen({ route }: StaticScreenProps<DraftTarget>): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { device } = useServices();
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const isNarrowScreen = useIsNarrowScreen();
  const { tableId, orderId } = route.params;
  const [isReviewing, setIsReviewing] = useState(orderId !== undefined);

  const group = useTableGroup(tableId).data;
  const table = group?.tables.find(({ id }) => id === tableId);
  const sessionIndex = table ? getSessionIndex(table) : 0;
  const dishes = useDishes().data;
  const draftId = orderId ?? tableId;
  const draft = useDraft(ORDER_DRAFT, draftId) ?? { ...EMPTY_ORDER_DRAFT, sessionIndex };
  const changeDraft = useChangeOrderDraft(draftId, sessionIndex);
  const { submitDraft, sendSubmission, isSubmitting } = useSubmitOrderDraft(route.params, sessionIndex, handleSent);

  function handleSent(hasNextDraft: boolean): void {
    showToast({ kind: 'success', message: t(hasNextDraft ? 'orders.editor.firstOrderSent' : 'orders.sent') });
    if (!navigation.isFocused()) return;
    if (hasNextDraft) navigation.navigate('OrderEditor', { tableId });
    else navigation.goBack();
  }

  const tableAllergy = group ? getGroupAllergy(group) : null;
  const allLines = listDraftLines(draft);
  const isUnsettled = draft.submission !== null && !isSubmitting;
  const isAnswered =
    orderId && group && !group.orders.some((order) => order.id === orderId && isUnconfirmedOrder(order));
  const unavailableLines = draft.lines.filter(
    (line) => dishes && !dishes.some((dish) => dish.id === line.dishId && !dish.onStop),
  );

  // A dish added after a lost reply settles the first order, as soon as there is a connection.
  const shouldSettle = draft.submission !== null && draft.lines.length > 0 && offlineReason === undefined;
  const settleSubmission = useEffectEvent(sendSubmission);
  useEffect(() => (shouldSettle ? settleSubmission() : undefined), [shouldSettle]);

  const handleDishAdd = useCallback(
    (dish: Dish) => {
      device.playHaptic('selection');
      void changeDraft(({ lines }) => ({ lines: addPortion(lines, dish, device.generateId()) }));
    },
    [changeDraft, device],
  );
  const handleDishRemove = useCallback(
    (dish: Dish) => void changeDraft(({ lines }) => ({ lines: removePortion(lines, dish.id) })),
    [changeDraft],
  );

  function getDisabledReason(): string | undefined {
    if (offlineReason || draft.submission) return offlineReason;
    if (draft.lines.length === 0) return t('orders.editor.addDishFirst');
    if (isAnswered) return t('orders.qr.alreadyAnswered');
    return unavailableLines.length > 0 ? t('orders.removeStoppedDish') : undefined;
  }

  if (!orderId && table && isDraftStale(draft, table)) {
    return <StaleDraftScreen table={table} draft={draft} changeDraft={changeDraft} />;
  }

  const submitLabel = t(orderId ? 'orders.qr.confirm' : 'common.send');
  const submitIcon = isUnsettled ? RefreshIcon : SendIcon;

  return (
    <Screen
      title={t(orderId ? 'orders.editor.editTitle' : 'orders.newOrder')}
      subtitle={[group && formatTableName(t, getGroupLabel(group)), formatMoney(calculateBillTotal(allLines))]
        .filter(Boolean)
        .join(' · ')}
      toolbar={
        isUnsettled && (
          <Notice tone="warning" title={t('orders.editor.unsettledTitle')} text={t('orders.editor.unsettledText')} />
        )
      }
      footer={
        <View style={layoutStyles.row}>
          <Button
            label={
              isReviewing ? t('orders.editor.menu') : t('orders.editor.review', { count: sumQuantities(allLines) })
            }
            variant="surface"
            onPress={() => setIsReviewing(!isReviewing)}
          />
          <Button
            label={isUnsettled ? t('common.retry') : submitLabel}
            icon={isNarrowScreen ? undefined : submitIcon}
            isLoading={isSubmitting}
            disabledReason={getDisabledReason()}
            onPress={submitDraft}
            style={layoutStyles.fill}
          />
        </View>
      }
    >
      {isReviewing ? (
        <DraftReview
          draft={draft}
          changeDraft={changeDraft}
          tableAllergy={tableAllergy}
          unavailableLines={unavailableLines}
        />
      ) : (
        <MenuList draft={draft} tableAllergy={tableAllergy} onAdd={handleDishAdd} onRemove={handleDishRemove} />
      )}
    </Screen>
  );
}
