import { formatPhoneNumber, type Delivery } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenContact } from '../../../common/useOpenContact';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { IconButton } from '../../../components/IconButton';
import { PhoneIcon, ProfileIcon } from '../../../components/icons';
import { layoutStyles } from '../../../components/layoutStyles';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { StatusChip } from '../../../components/StatusChip';
import { Text } from '../../../components/Text';
import { DeliveryStageChip } from './DeliveryStageChip';

export function DeliveryClientCard({ delivery }: { delivery: Delivery }): ReactNode {
  const { t } = useTranslation();
  const { callPhoneNumber } = useOpenContact();

  return (
    <Card>
      <View style={layoutStyles.wrappingRow}>
        <DeliveryStageChip delivery={delivery} />
        {delivery.courierName !== null && <StatusChip label={delivery.courierName} icon={ProfileIcon} />}
      </View>
      {delivery.reason !== null && <Notice tone="danger" title={delivery.reason} />}
      <Text variant="heading" selectable>
        {delivery.address}
      </Text>
      <Divider />
      <ListRow
        title={delivery.clientName ?? t('deliveries.client')}
        subtitle={formatPhoneNumber(delivery.clientPhone)}
        trailing={
          <IconButton
            icon={PhoneIcon}
            variant="success"
            label={t('deliveries.callClient')}
            onPress={() => callPhoneNumber(delivery.clientPhone)}
          />
        }
      />
    </Card>
  );
}
