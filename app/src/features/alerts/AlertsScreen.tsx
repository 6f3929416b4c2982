import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useHasPermission } from '../../data/session/sessionContexts';
import { HistorySection } from './HistorySection';
import { NotificationsSection } from './NotificationsSection';

type Section = 'notifications' | 'history';

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const hasHistory = useHasPermission('time.mark');
  const [section, setSection] = useState<Section>('notifications');

  const sectionSwitch = hasHistory && (
    <SegmentedControl<Section>
      options={[
        { value: 'notifications', label: t('alerts.title') },
        { value: 'history', label: t('alerts.history.title') },
      ]}
      value={section}
      onChange={setSection}
    />
  );

  if (hasHistory && section === 'history') return <HistorySection sectionSwitch={sectionSwitch} />;
  return <NotificationsSection sectionSwitch={sectionSwitch} />;
}
