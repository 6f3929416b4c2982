import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { LocationOffIcon, LocationTickIcon } from '../../../../components/icons';
import { Notice } from '../../../../components/Notice';
import { SwitchRow } from '../../../../components/SwitchRow';
import { useHasPermission, useSession } from '../../../../data/session/sessionContexts';
import { useDevicePermission } from '../../../../data/useDevicePermission';
import { useUpdatePreferences } from '../../../../data/usePreferences';
import { useServices } from '../../../../services/Services';
import { ReminderExplainer } from './ReminderExplainer';
import { useReminderAccess } from './useReminderAccess';

export function SiteReminderSettings(): ReactNode {
  const { t } = useTranslation();
  const { business } = useSession();
  const { device, location, push } = useServices();
  const { isSwitchedOn, backgroundPermission } = useReminderAccess();
  const foregroundPermission = useDevicePermission('location', location);
  const notificationPermission = useDevicePermission('notifications', push);
  const updatePreferences = useUpdatePreferences();
  const [isExplaining, setIsExplaining] = useState(false);
  if (!useHasPermission('checklists.fill')) return null;

  const { status } = backgroundPermission;

  function handleChange(isOn: boolean): void {
    if (isOn && status === 'requestable') setIsExplaining(true);
    else updatePreferences({ siteRemindersOn: isOn });
  }

  async function handleExplainerConfirm(): Promise<void> {
    setIsExplaining(false);
    updatePreferences({ siteRemindersOn: true });
    if ((await foregroundPermission.requestPermission()) !== 'granted') return;
    if ((await backgroundPermission.requestPermission()) === 'granted')
      await notificationPermission.requestPermission();
  }

  const remedy =
    status === 'denied' || foregroundPermission.status === 'denied'
      ? { label: t('common.openSettings'), onPress: () => device.openSettings() }
      : { label: t('location.allow'), onPress: () => setIsExplaining(true) };

  return (
    <Card variant="row">
      <SwitchRow
        icon={LocationTickIcon}
        title={t('sites.reminders.title')}
        subtitle={t(business.siteRemindersAllowed ? 'sites.reminders.subtitle' : 'sites.reminders.notAllowed')}
        isDisabled={!business.siteRemindersAllowed}
        value={isSwitchedOn}
        onChange={handleChange}
      />
      {isSwitchedOn && status && status !== 'granted' && (
        <Notice
          tone="warning"
          icon={LocationOffIcon}
          title={t('sites.reminders.permissionTitle')}
          text={t('sites.reminders.permissionText')}
        >
          <Button {...remedy} variant="surface" size="compact" />
        </Notice>
      )}
      {isExplaining && <ReminderExplainer onConfirm={handleExplainerConfirm} onClose={() => setIsExplaining(false)} />}
    </Card>
  );
}
