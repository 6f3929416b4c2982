import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ActionItem } from '../../common/ActionItem';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { OfflineIcon, TickCircleIcon } from '../../components/icons';
import { layoutStyles } from '../../components/layoutStyles';
import { ListRow } from '../../components/ListRow';
import { ScalePressable } from '../../components/ScalePressable';
import { SkeletonRow } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { useIsOnline } from '../../data/connectivity/ConnectivityProvider';
import { useUnreadNotifications } from '../../data/useUnreadNotifications';
import { GAP } from '../../theme/theme';
import { useActionItems } from './useActionItems';

const COLLAPSED_ITEM_COUNT = 3;
const EXPANDED_ITEM_COUNT = 20;

function ActionItemRow({ item }: { item: ActionItem }): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  const { icon, tone, title, subtitle, onPress, action } = item;
  const button =
    typeof action === 'string' ? (
      <Button
        label={action}
        accessibilityLabel={`${action}: ${title}`}
        variant="secondary"
        size="compact"
        onPress={onPress}
      />
    ) : (
      action
    );

  return (
    <ListRow
      icon={isNarrowScreen ? undefined : icon}
      tone={tone}
      title={title}
      subtitle={subtitle}
      maxLineCount={2}
      onPress={onPress}
      trailing={button}
    />
  );
}

function EmptyRow(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // All of Home's listeners start together, so this one stands for the rest.
  const isLoading = useUnreadNotifications().status === 'loading';

  if (isLoading) return <SkeletonRow />;
  if (!isOnline)
    return (
      <ListRow
        icon={OfflineIcon}
        tone="warning"
        title={t('errors.no_connection')}
        subtitle={t('home.actionItems.offlineText')}
      />
    );
  return (
    <ListRow
      icon={TickCircleIcon}
      tone="success"
      title={t('home.actionItems.emptyTitle')}
      subtitle={t('home.actionItems.emptyText')}
    />
  );
}

export function ActionItemList(): ReactNode {
  const { t } = useTranslation();
  const items = useActionItems().slice(0, EXPANDED_ITEM_COUNT);
  const [isExpanded, setIsExpanded] = useState(false);
  const overflowCount = items.length - COLLAPSED_ITEM_COUNT;

  return (
    <Card style={styles.card}>
      <View style={layoutStyles.spacedRow}>
        <Text role="heading" variant="label" tone="neutral">
          {t('home.actionItems.title')}
        </Text>
        {overflowCount > 0 && (
          <ScalePressable
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.expandButton}
          >
            <Text variant="label" tone="accent">
              {isExpanded ? t('home.actionItems.showFewer') : t('home.actionItems.showMore', { count: overflowCount })}
            </Text>
          </ScalePressable>
        )}
      </View>
      {items.length === 0 && <EmptyRow />}
      {(isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT)).map((item, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Divider />}
          <ActionItemRow item={item} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP, paddingVertical: 14 },
  expandButton: { padding: 13, margin: -13 },
});
