import type { StaffNotification } from '@kezek/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormatters } from '../../data/useFormatters';
import { createStylesHook, RADIUS } from '../../theme/theme';
import { getPresenter } from './notificationPresenters';

interface NotificationRowProps {
  notification: StaffNotification;
  onPress: (notification: StaffNotification) => void;
}

export const NotificationRow = memo(function NotificationRow({
  notification,
  onPress,
}: NotificationRowProps): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const styles = useStyles();
  const presenter = getPresenter(notification.type);
  const { title, body } = presenter.formatText(notification.params, t, formatters);
  const time = formatters.formatTime(notification.at);
  const accessibilityLabel = [title, body, time, !notification.read && t('alerts.unread')].filter(Boolean).join(', ');

  return (
    <Card variant="row" accessibilityLabel={accessibilityLabel} onPress={() => onPress(notification)}>
      <ListRow
        icon={presenter.icon}
        tone={presenter.tone}
        title={title}
        subtitle={body}
        maxLineCount={2}
        trailing={
          <View style={styles.trailing}>
            {!notification.read && <View style={styles.unreadIndicator} />}
            <Text variant="small" tone="neutral" isTabular>
              {time}
            </Text>
          </View>
        }
      />
    </Card>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  unreadIndicator: { width: 8, height: 8, borderRadius: RADIUS.full, backgroundColor: colors.brand },
}));
