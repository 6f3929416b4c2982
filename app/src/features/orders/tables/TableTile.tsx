import type { TableStatus, TableSummary } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BellIcon, BillIcon, DishIcon, EditIcon, QrCodeIcon } from '../../../components/icons';
import { ScalePressable } from '../../../components/ScalePressable';
import { Text } from '../../../components/Text';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';
import { useFormatters } from '../../../data/useFormatters';
import type { Tone } from '../../../theme/palettes';
import { createStylesHook, RADIUS, useTheme } from '../../../theme/theme';
import { formatTableName } from '../orderText';

const STATUS_TONES: Partial<Record<TableStatus, Tone>> = { awaiting: 'warning', call: 'danger', bill: 'info' };
const MAX_SHORT_LABEL_LENGTH = 3;

interface TableTileProps extends TableSummary {
  /** This phone holds an unsent order for the table. */
  hasDraft: boolean;
}

export const TableTile = memo(function TableTile(props: TableTileProps): ReactNode {
  const { id, label, status, orderCount, readyDishCount, hasCall, hasDraft, unpaidTotal } = props;
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { tones } = useTheme().colors;
  const navigation = useNavigation();
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();

  function formatCaption(): string | undefined {
    if (readyDishCount > 0) return t('orders.tables.readyCount', { count: readyDishCount });
    if (status === 'bill') return formatMoney(unpaidTotal);
    if (orderCount > 0) return t('orders.orderCount', { count: orderCount });
    return hasDraft ? t('orders.tables.draft') : undefined;
  }

  const tone = STATUS_TONES[status] ?? (readyDishCount > 0 ? 'success' : undefined);
  const textTone = tone ?? (status === 'free' ? 'neutral' : undefined);
  const statusText = t(`orders.tables.statuses.${status}`);
  const callText = hasCall && status !== 'call' && t('orders.tables.statuses.call');
  const isShortLabel = label.length <= MAX_SHORT_LABEL_LENGTH;
  const caption = formatCaption();
  const indicators = [
    { isShown: status === 'awaiting', Icon: QrCodeIcon, color: tones.warning.foreground },
    { isShown: hasCall, Icon: BellIcon, color: tones.danger.foreground },
    { isShown: status === 'bill', Icon: BillIcon, color: tones.info.foreground },
    { isShown: readyDishCount > 0, Icon: DishIcon, color: tones.success.foreground },
    { isShown: hasDraft && !tone, Icon: EditIcon, color: tones.accent.foreground },
  ];

  return (
    <ScalePressable
      aria-label={[formatTableName(t, label), statusText, callText, caption].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('TableDetail', { tableId: id })}
      style={[
        styles.tile,
        textTone === 'neutral' && styles.freeTile,
        tone && { backgroundColor: tones[tone].background, borderColor: tones[tone].foreground },
      ]}
    >
      <View style={styles.header}>
        <Text
          variant={isShortLabel ? 'figure' : 'heading'}
          tone={textTone}
          numberOfLines={2}
          style={[styles.label, isShortLabel && { fontSize: isNarrowScreen ? 21 : 24 }]}
        >
          {label}
        </Text>
        <View style={styles.indicators}>
          {indicators.map(
            ({ isShown, Icon, color }, index) => isShown && <Icon key={index} size={19} color={color} variant="Bold" />,
          )}
        </View>
      </View>
      <View>
        <Text variant="chip" tone={textTone} numberOfLines={1}>
          {statusText}
        </Text>
        {caption !== undefined && (
          <Text variant="small" tone={tone ?? 'neutral'} isTabular>
            {caption}
          </Text>
        )}
      </View>
    </ScalePressable>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    minHeight: 112,
    paddingVertical: 10,
    paddingLeft: 10,
    paddingRight: 4,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  freeTile: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline, backgroundColor: 'transparent' },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  label: { maxWidth: '100%' },
  indicators: { flexDirection: 'row', gap: 2, paddingRight: 5 },
}));
