import { getVisibleModules, type StaffNotification } from '@kezek/domain';
import { useCallback, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MODULE_ICONS, openModule } from '../../common/modules';
import type { Navigator } from '../../common/NotificationPresenter';
import { BellRingIcon } from '../../components/icons';
import { useIsForeground } from '../../data/connectivity/ConnectivityProvider';
import { useSession, useSignOutListener } from '../../data/session/sessionContexts';
import { useFormatters } from '../../data/useFormatters';
import type { PushMessage } from '../../services/PushGateway';
import { useServices } from '../../services/Services';
import { AlertBanner, type BannerContent } from './AlertBanner';
import { getPresenter } from './notificationPresenters';
import { useNewNotifications } from './useNewNotifications';
import { useOpenNotification } from './useOpenNotification';
import { useWaitingGuestAlert } from './useWaitingGuestAlert';

/** Announces new work, with a banner in the foreground and through the system otherwise, and opens what is tapped. */
export function AlertHost({ navigator }: { navigator: Navigator }): ReactNode {
  const { t } = useTranslation();
  const { push } = useServices();
  const session = useSession();
  const formatters = useFormatters();
  const isForeground = useIsForeground();
  const openNotification = useOpenNotification(navigator);
  const [banner, setBanner] = useState<BannerContent | null>(null);
  const dismissBanner = useCallback(() => setBanner(null), []);

  function showAlert(content: BannerContent): void {
    push.playAlertSound();
    setBanner(content);
  }

  function openMessage({ module, notification }: PushMessage): void {
    if (notification) openNotification(notification);
    else if (getVisibleModules(session).includes(module)) openModule(navigator, module);
  }

  function showMessage(message: PushMessage): void {
    const { icon, tone } = message.notification
      ? getPresenter(message.notification.type)
      : { icon: MODULE_ICONS[message.module], tone: 'accent' as const };
    showAlert({ icon, tone, title: message.title, body: message.body, onPress: () => openMessage(message) });
  }

  function showSummary(messages: PushMessage[]): void {
    showAlert({
      icon: BellRingIcon,
      tone: 'accent',
      title: t('alerts.banner.summaryTitle', { count: messages.length }),
      body: [...new Set(messages.map(({ module }) => t(`modules.${module}`)))].join(' · '),
      onPress: () => navigator.navigate('Tabs', { screen: 'Alerts' }, { pop: true }),
    });
  }

  function toMessage(notification: StaffNotification): PushMessage {
    const text = getPresenter(notification.type).formatText(notification.params, t, formatters);
    return { ...text, id: notification.id, module: notification.module, notification };
  }

  useNewNotifications((notifications) => {
    const messages = notifications.map(toMessage);

    if (!isForeground) messages.forEach((message) => void push.present(message));
    else if (messages.length > 1) showSummary(messages);
    else messages.forEach(showMessage);
  });
  useWaitingGuestAlert(navigator, showAlert);

  const handleReceive = useEffectEvent(showMessage);
  const handleOpen = useEffectEvent(openMessage);
  useEffect(() => void push.register(), [push]);
  useEffect(() => push.onReceive((message) => handleReceive(message)), [push]);
  useEffect(() => push.onOpen((message) => handleOpen(message)), [push]);
  useSignOutListener(useCallback(() => void push.unregister(), [push]));

  return banner && <AlertBanner content={banner} onDismiss={dismissBanner} />;
}
