import { getVisibleModules, ROLES } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScrollContent } from '../../common/Screen';
import { Avatar } from '../../components/Avatar';
import { EmptyState } from '../../components/EmptyState';
import { CategoryIcon } from '../../components/icons';
import { Reveal } from '../../components/Reveal';
import { useSession } from '../../data/session/sessionContexts';
import { NotificationPrompt } from '../alerts';
import { ShiftCard } from '../time';
import { ActionItemList } from './ActionItemList';
import { ModuleGrid } from './ModuleGrid';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { business, employee } = session;
  const modules = getVisibleModules(session);

  const [firstName] = employee.name.split(' ');
  const mainRole = t(`roles.${ROLES.find((role) => employee.roles.includes(role)) ?? 'employee'}`);
  const roleSummary =
    employee.roles.length > 1 ? t('home.moreRoles', { role: mainRole, count: employee.roles.length - 1 }) : mainRole;

  return (
    <Screen
      title={t('home.greeting', { name: firstName })}
      subtitle={`${roleSummary} · ${business.name}`}
      leading={<Avatar name={employee.name} size={52} variant="surface" />}
    >
      <ScrollContent>
        {modules.length === 0 ? (
          <EmptyState icon={CategoryIcon} title={t('home.noModulesTitle')} text={t('home.noModulesText')} />
        ) : (
          <>
            <NotificationPrompt />
            <Reveal>
              <ActionItemList />
            </Reveal>
            {modules.includes('time') && (
              <Reveal index={1}>
                <ShiftCard />
              </Reveal>
            )}
            <ModuleGrid modules={modules} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
