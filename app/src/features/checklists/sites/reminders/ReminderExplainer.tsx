import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { BellRingIcon, LocationTickIcon, ShieldIcon } from '../../../../components/icons';
import { ListRow } from '../../../../components/ListRow';

const TOPICS = [
  { name: 'alert', icon: BellRingIcon, tone: 'accent' },
  { name: 'privacy', icon: ShieldIcon, tone: 'success' },
  { name: 'permission', icon: LocationTickIcon, tone: 'info' },
] as const;

/** Shown before the system's prompt for background location. */
export function ReminderExplainer(props: { onConfirm: () => void; onClose: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      title={t('sites.reminders.explainer.title')}
      confirmLabel={t('location.explainer.confirm')}
      cancelLabel={t('location.explainer.dismiss')}
      {...props}
    >
      {TOPICS.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(`sites.reminders.explainer.${name}Title`)}
          subtitle={t(`sites.reminders.explainer.${name}Text`)}
        />
      ))}
    </ConfirmSheet>
  );
}
