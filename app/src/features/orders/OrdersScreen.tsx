import { hasPermission, type Permission } from '@kezek/domain';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ChartIcon } from '../../components/icons';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSession } from '../../data/session/sessionContexts';
import { DeliveriesSection } from './deliveries/DeliveriesSection';
import { KitchenSection } from './kitchen/KitchenSection';
import { StopListSection } from './kitchen/StopListSection';
import type { SectionProps } from './SectionProps';
import { TablesSection } from './tables';

type SectionName = 'tables' | 'kitchen' | 'stopList' | 'deliveries';

const SECTIONS: { name: SectionName; permission: Permission; Component: ComponentType<SectionProps> }[] = [
  { name: 'tables', permission: 'orders.serve', Component: TablesSection },
  { name: 'kitchen', permission: 'orders.cook', Component: KitchenSection },
  { name: 'stopList', permission: 'orders.cook', Component: StopListSection },
  { name: 'deliveries', permission: 'orders.deliver', Component: DeliveriesSection },
];

/** Shows the requested section, or the first one that the employee's roles allow. */
export function OrdersScreen({ route }: StaticScreenProps<{ section?: SectionName } | undefined>): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useNavigation();
  const allowedSections = SECTIONS.filter(({ permission }) => hasPermission(session, permission));
  const section = allowedSections.find(({ name }) => name === route.params?.section) ?? allowedSections[0];
  if (!section) return null;

  return (
    <section.Component
      sectionSwitch={
        allowedSections.length > 1 && (
          <SegmentedControl
            options={allowedSections.map(({ name }) => ({ value: name, label: t(`kitchen.sections.${name}`) }))}
            value={section.name}
            onChange={(name) => navigation.navigate('Orders', { section: name })}
          />
        )
      }
      actions={
        hasPermission(session, 'orders.manage') && (
          <IconButton
            icon={ChartIcon}
            label={t('analytics.title')}
            onPress={() => navigation.navigate('SalesAnalytics')}
          />
        )
      }
    />
  );
}
