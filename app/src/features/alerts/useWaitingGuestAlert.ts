import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { Navigator } from '../../common/NotificationPresenter';
import { BellRingIcon } from '../../components/icons';
import { useIsOnline } from '../../data/connectivity/ConnectivityProvider';
import { useUnansweredCalls } from '../calls';
import { useUnconfirmedOrders } from '../orders';
import type { BannerContent } from './AlertBanner';

const REPEAT_INTERVAL_MS = 30_000;

/** Alerts again every 30 s while a call is untaken or a QR order is unconfirmed. */
export function useWaitingGuestAlert(navigator: Navigator, showAlert: (content: BannerContent) => void): void {
  const { t } = useTranslation();
  const callCount = useUnansweredCalls().length;
  const orderCount = useUnconfirmedOrders().length;
  // Offline, the lists may show work that a colleague has already taken.
  const isActive = useIsOnline() && callCount + orderCount > 0;

  const showReminder = useEffectEvent(() => {
    const counts = [
      callCount > 0 && t('alerts.banner.waitingCalls', { count: callCount }),
      orderCount > 0 && t('alerts.banner.waitingOrders', { count: orderCount }),
    ];
    showAlert({
      icon: BellRingIcon,
      tone: 'danger',
      title: t('alerts.banner.waitingTitle'),
      body: counts.filter(Boolean).join(' · '),
      onPress: () => navigator.navigate('Tabs', { screen: 'Home' }, { pop: true }),
    });
  });

  useEffect(() => {
    if (!isActive) return undefined;

    const interval = setInterval(() => showReminder(), REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isActive]);
}
