import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { BellIcon, BellRingIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { useDevicePermission } from '../../data/useDevicePermission';
import { useServices } from '../../services/Services';

/** Shows whether notifications are allowed. If not, a tap explains them before the system asks. */
export function NotificationPermissionRow(): ReactNode {
  const { t } = useTranslation();
  const { push, device } = useServices();
  const { status, requestPermission } = useDevicePermission('notifications', push);
  const [isExplaining, setIsExplaining] = useState(false);

  if (status === 'granted') return <ListRow icon={BellRingIcon} tone="success" title={t('alerts.settings.enabled')} />;

  function handleConfirm(): void {
    setIsExplaining(false);
    void requestPermission();
  }

  return (
    <>
      <ListRow
        icon={BellIcon}
        tone="warning"
        title={t('alerts.settings.disabled')}
        subtitle={t(status === 'denied' ? 'alerts.settings.deniedHint' : 'alerts.settings.requestHint')}
        hasChevron
        onPress={() => (status === 'denied' ? device.openSettings() : setIsExplaining(true))}
      />
      {isExplaining && (
        <ConfirmSheet
          title={t('alerts.settings.explainerTitle')}
          text={t('alerts.settings.explainerText')}
          confirmLabel={t('alerts.settings.explainerConfirm')}
          onConfirm={handleConfirm}
          onClose={() => setIsExplaining(false)}
        >
          <Notice tone="neutral" title={t('alerts.settings.limit')} />
        </ConfirmSheet>
      )}
    </>
  );
}

/** Stays on Home until the system's prompt has been answered. */
export function NotificationPrompt(): ReactNode {
  const { status } = useDevicePermission('notifications', useServices().push);

  return (
    status === 'requestable' && (
      <Card>
        <NotificationPermissionRow />
      </Card>
    )
  );
}
