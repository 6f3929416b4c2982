import { formatPhoneNumber, type Locale } from '@kezek/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LanguageSwitch } from '../../common/LanguageSwitch';
import { Screen, ScrollContent } from '../../common/Screen';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Divider } from '../../components/Divider';
import { BuildingIcon, LogoutIcon } from '../../components/icons';
import { layoutStyles } from '../../components/layoutStyles';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { APPEARANCES, useDeviceSettings } from '../../data/DeviceSettingsProvider';
import { useAuthentication, useSession } from '../../data/session/sessionContexts';
import { useFormatters } from '../../data/useFormatters';
import { useUpdatePreferences } from '../../data/usePreferences';
import { AlertSettings } from '../alerts';
import { SiteReminderSettings } from '../checklists/sites';

function ProfileCard(): ReactNode {
  const { business, employee } = useSession();
  const { formatRoles } = useFormatters();

  return (
    <Card>
      <View style={layoutStyles.row}>
        <Avatar name={employee.name} size={60} />
        <View style={layoutStyles.fill}>
          <Text variant="headingLarge">{employee.name}</Text>
          <Text tone="neutral" isTabular>
            {formatPhoneNumber(employee.phone)}
          </Text>
        </View>
      </View>
      <Divider />
      <ListRow icon={BuildingIcon} tone="neutral" title={business.name} subtitle={formatRoles(employee.roles)} />
    </Card>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { signOut } = useAuthentication();
  const { appearance, updateSettings } = useDeviceSettings();
  const updatePreferences = useUpdatePreferences();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  function handleLocaleChange(locale: Locale): void {
    updateSettings({ locale });
    updatePreferences({ locale });
  }

  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <ProfileCard />
        <SectionTitle>{t('settings.language')}</SectionTitle>
        <LanguageSwitch onChange={handleLocaleChange} />
        <SectionTitle>{t('settings.appearance')}</SectionTitle>
        <SegmentedControl
          options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
          value={appearance}
          onChange={(value) => updateSettings({ appearance: value })}
        />
        <AlertSettings />
        <SiteReminderSettings />
        <Card variant="row" onPress={() => setIsConfirmingSignOut(true)}>
          <ListRow icon={LogoutIcon} tone="danger" title={t('settings.signOut')} />
        </Card>
      </ScrollContent>
      {isConfirmingSignOut && (
        <ConfirmSheet
          title={t('settings.signOutTitle')}
          text={t('settings.signOutText')}
          confirmLabel={t('settings.confirmSignOut')}
          isDestructive
          onConfirm={() => signOut('user_request')}
          onClose={() => setIsConfirmingSignOut(false)}
        />
      )}
    </Screen>
  );
}
