import { MAX_ORDER_NOTE_LENGTH, type Delivery } from '@kezek/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextPromptSheet } from '../../../common/forms/TextPromptSheet';
import { HandoverSheet } from '../../../common/HandoverSheet';
import { ActionSheet, type SheetAction } from '../../../components/ActionSheet';
import { IconButton } from '../../../components/IconButton';
import { CloseCircleIcon, MoreIcon, SwapIcon, UndoIcon } from '../../../components/icons';
import { useCommand } from '../../../data/commands/useCommand';
import { useOfflineReason } from '../../../data/connectivity/ConnectivityProvider';

const COMMON_FAILURE_REASONS = ['noAnswer', 'refused', 'wrongAddress'] as const;

/** The header button for an open delivery's rare actions, with their sheets. */
export function DeliveryMenu({ delivery }: { delivery: Delivery }): ReactNode {
  const { t } = useTranslation();
  const disabledReason = useOfflineReason();
  const returnDelivery = useCommand('returnDelivery');
  const [openSheet, setOpenSheet] = useState<'menu' | 'handover' | 'failure' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const deliveryId = delivery.id;
  const title = t('deliveries.numberedTitle', { number: delivery.orderNumber });

  const returnAction: SheetAction = {
    icon: UndoIcon,
    label: t('deliveries.returnToList'),
    disabledReason,
    onPress: () => returnDelivery.execute({ deliveryId }),
  };
  const actions: SheetAction[] = [
    { icon: SwapIcon, label: t('common.handover.action'), disabledReason, onPress: () => setOpenSheet('handover') },
    ...(delivery.status === 'taken' ? [returnAction] : []),
    {
      icon: CloseCircleIcon,
      label: t('deliveries.failure.title'),
      isDestructive: true,
      disabledReason,
      onPress: () => setOpenSheet('failure'),
    },
  ];

  return (
    <>
      <IconButton icon={MoreIcon} label={t('common.moreActions')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && <ActionSheet title={title} actions={actions} onClose={closeSheet} />}
      {openSheet === 'handover' && (
        <HandoverSheet
          title={title}
          permission="orders.deliver"
          assigneeId={delivery.courierId}
          command="handOverDelivery"
          buildInput={(colleagueId) => ({ deliveryId, colleagueId })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'failure' && (
        <TextPromptSheet
          title={t('deliveries.failure.title')}
          subtitle={t('deliveries.failure.subtitle')}
          fieldLabel={t('deliveries.failure.reason')}
          maxLength={MAX_ORDER_NOTE_LENGTH}
          suggestions={COMMON_FAILURE_REASONS.map((reason) => t(`deliveries.failure.reasons.${reason}`))}
          submitLabel={t('deliveries.failure.confirm')}
          isDestructive
          command="failDelivery"
          buildInput={(reason) => ({ deliveryId, reason })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
