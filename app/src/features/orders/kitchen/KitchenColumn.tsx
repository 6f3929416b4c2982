import { countKitchenItems, type KitchenStage, type KitchenTicket } from '@kezek/domain';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useContentPadding } from '../../../common/Screen';
import { Text } from '../../../components/Text';
import { createStylesHook, GAP, RADIUS } from '../../../theme/theme';

/** Lets the last card scroll clear of the Undo toast. */
const TOAST_CLEARANCE = 130;

interface KitchenColumnProps {
  stage: KitchenStage;
  tickets: KitchenTicket[];
  renderTicket: (ticket: KitchenTicket) => ReactElement;
}

export function KitchenColumn({ stage, tickets, renderTicket }: KitchenColumnProps): ReactNode {
  const { t } = useTranslation();
  const { paddingBottom } = useContentPadding();
  const styles = useStyles();

  return (
    <View style={styles.column}>
      <Text role="heading" variant="label" tone="neutral" isTabular style={styles.title}>
        {`${t(`kitchen.stages.${stage}.title`)} · ${countKitchenItems(tickets)}`}
      </Text>
      <FlashList
        data={tickets}
        keyExtractor={(ticket) => ticket.id}
        renderItem={({ item }) => <View style={styles.cell}>{renderTicket(item)}</View>}
        ListEmptyComponent={
          <View style={styles.placeholder}>
            <Text variant="caption" tone="neutral" isCentered>
              {t(`kitchen.stages.${stage}.empty`)}
            </Text>
          </View>
        }
        ListFooterComponent={<View style={styles.footer} />}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom }}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  column: { flex: 1, gap: 8 },
  title: { paddingTop: 2, paddingHorizontal: 4 },
  cell: { paddingBottom: GAP },
  footer: { height: TOAST_CLEARANCE },
  placeholder: {
    justifyContent: 'center',
    minHeight: 104,
    padding: 12,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
