import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { SunIcon, VolumeIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { usePreferences, useUpdatePreferences } from '../../data/usePreferences';
import { useServices } from '../../services/Services';
import { showToast } from '../../services/showToast';
import { NotificationPermissionRow } from './NotificationPermissionRow';

export function AlertSettings(): ReactNode {
  const { t } = useTranslation();
  const { push } = useServices();
  const { keepScreenOn = false } = usePreferences();
  const updatePreferences = useUpdatePreferences();

  function playTestAlert(): void {
    push.playAlertSound();
    showToast({ kind: 'success', message: t('alerts.settings.testBody') });
  }

  return (
    <>
      <SectionTitle>{t('alerts.settings.title')}</SectionTitle>
      <Card>
        <NotificationPermissionRow />
        <Text variant="caption" tone="neutral">
          {t('alerts.settings.limit')}
        </Text>
        <Divider />
        <ListRow icon={VolumeIcon} title={t('alerts.settings.test')} hasChevron onPress={playTestAlert} />
        <Divider />
        <SwitchRow
          icon={SunIcon}
          title={t('alerts.settings.keepScreenOn')}
          value={keepScreenOn}
          onChange={(value) => updatePreferences({ keepScreenOn: value })}
        />
      </Card>
    </>
  );
}
