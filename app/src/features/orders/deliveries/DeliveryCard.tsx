import type { Delivery } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AgeChip } from '../../../common/AgeChip';
import { Card } from '../../../components/Card';
import { ProfileIcon, TruckIcon } from '../../../components/icons';
import { layoutStyles } from '../../../components/layoutStyles';
import { ListRow } from '../../../components/ListRow';
import { ScalePressable } from '../../../components/ScalePressable';
import { StatusChip } from '../../../components/StatusChip';
import { useSession } from '../../../data/session/sessionContexts';
import { useFormatters } from '../../../data/useFormatters';
import { DeliveryStageChip } from './DeliveryStageChip';
import { TakeDeliveryButton } from './TakeDeliveryButton';

const WARNING_AGE_MINUTES = 40;
const DANGER_AGE_MINUTES = 60;

export const DeliveryCard = memo(function DeliveryCard({ delivery }: { delivery: Delivery }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatRecentTime } = useFormatters();
  const { employee } = useSession();
  const navigation = useNavigation();
  const courierLabel = delivery.courierId === employee.id ? t('deliveries.own') : delivery.courierName;

  return (
    <Card>
      <ScalePressable
        onPress={() => navigation.navigate('CourierOrder', { deliveryId: delivery.id })}
        style={layoutStyles.stack}
      >
        <ListRow
          icon={TruckIcon}
          title={`${t('deliveries.numberedTitle', { number: delivery.orderNumber })} · ${formatMoney(delivery.total)}`}
          subtitle={delivery.address}
          maxLineCount={2}
          hasChevron
        />
        <View style={layoutStyles.wrappingRow}>
          <DeliveryStageChip delivery={delivery} />
          {delivery.closedAt === null ? (
            <AgeChip
              since={delivery.createdAt}
              warningMinutes={WARNING_AGE_MINUTES}
              dangerMinutes={DANGER_AGE_MINUTES}
            />
          ) : (
            <StatusChip label={formatRecentTime(delivery.closedAt)} />
          )}
          {delivery.method !== null && <StatusChip label={t(`orders.paymentMethods.${delivery.method}`)} />}
          {courierLabel !== null && <StatusChip label={courierLabel} icon={ProfileIcon} />}
        </View>
      </ScalePressable>
      {delivery.status === 'new' && <TakeDeliveryButton delivery={delivery} size="compact" />}
    </Card>
  );
});
