import { calculateBillTotal, sumQuantities, type Bill, type BillLine } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { BillIcon, TickCircleIcon } from '../../../components/icons';
import { layoutStyles } from '../../../components/layoutStyles';
import { Reveal } from '../../../components/Reveal';
import { StatusChip } from '../../../components/StatusChip';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../data/useFormatters';
import { createStylesHook, useTheme } from '../../../theme/theme';

/** The amount due, or the payment once the bill is paid. */
export function BillTotalCard({ bill, lines }: { bill: Bill; lines: BillLine[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney, formatRecentTime } = useFormatters();
  const styles = useStyles();
  const { method, paidAt, paidByName } = bill;
  const totalText = formatMoney(calculateBillTotal(lines));

  if (method === null || paidAt === null) {
    return (
      <Card style={styles.openCard}>
        <View style={layoutStyles.spacedRow}>
          <Text variant="label" tone="neutral">
            {t('orders.bill.amountDue')}
          </Text>
          <StatusChip label={t('orders.dishCount', { count: sumQuantities(lines) })} tone="info" icon={BillIcon} />
        </View>
        <Text variant="display" isTabular>
          {totalText}
        </Text>
      </Card>
    );
  }

  return (
    <Reveal>
      <Card style={styles.paidCard}>
        <TickCircleIcon size={56} variant="Bold" color={colors.tones.success.foreground} />
        <Text role="heading" variant="heading" tone="success">
          {t('orders.bill.paid')}
        </Text>
        <Text variant="display" tone="success" isTabular isCentered>
          {totalText}
        </Text>
        <Text variant="caption" tone="success" isCentered>
          {[t(`orders.paymentMethods.${method}`), formatRecentTime(paidAt), paidByName].join(' · ')}
        </Text>
      </Card>
    </Reveal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  openCard: { gap: 2 },
  paidCard: { alignItems: 'center', gap: 4, paddingVertical: 22, backgroundColor: colors.tones.success.background },
}));
