import { canEditCollection, LOCALE_NAMES, LOCALES } from '@kezek/domain';
import { AppShell, Box, Burger, Group, Menu, Skeleton, Stack, Text, UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Global, Logout } from 'iconsax-reactjs';
import { Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate, NavLink, Outlet, ScrollRestoration, useLocation } from 'react-router';
import { useLocale } from '../../common/i18n';
import { ListSkeleton } from '../components/ListSkeleton';
import { useFirebase, useSession } from '../data/contexts';
import { signOutOfConsole } from '../data/session';
import { PAGES } from './pages';

function LanguageMenu(): ReactNode {
  const { t, i18n } = useTranslation();
  const currentLocale = useLocale();

  return (
    <Menu position="top-start" width="target">
      <Menu.Target>
        <UnstyledButton className="sidebar-link" mt="auto" title={t('console.language')}>
          <Global size={20} />
          {LOCALE_NAMES[currentLocale]}
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        {LOCALES.map((locale) => (
          <Menu.Item key={locale} lang={locale} onClick={() => void i18n.changeLanguage(locale)}>
            {LOCALE_NAMES[locale]}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}

export function ConsoleLayout(): ReactNode {
  const { t } = useTranslation();
  const firebase = useFirebase();
  const session = useSession();
  const { pathname } = useLocation();
  const [isMenuOpen, menu] = useDisclosure();
  const pages = PAGES.filter(({ collectionName }) => !collectionName || canEditCollection(session, collectionName));

  if (!pages.some(({ path }) => path === pathname)) return <Navigate to="/" replace />;
  return (
    <AppShell
      withBorder={false}
      header={{ height: { base: 56, sm: 0 } }}
      navbar={{ width: 264, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}
    >
      <AppShell.Header hiddenFrom="sm" className="screen-only">
        <Group h="100%" px="sm" wrap="nowrap">
          <Burger opened={isMenuOpen} onClick={menu.toggle} aria-label={t('console.navigation')} />
          <Text fw={700} truncate>
            {session.business.name}
          </Text>
        </Group>
      </AppShell.Header>
      <AppShell.Navbar p={12} bg="none" className="screen-only">
        <Stack gap={2} className="sidebar">
          <Group gap={8} px={4} mb="md" wrap="nowrap">
            <img src="logo.svg" alt="Kezek" width={44} height={44} />
            <Box miw={0}>
              <Text fw={700} truncate>
                {session.business.name}
              </Text>
              <Text size="xs" c="var(--onTabBarSecondary)" truncate>
                {session.employee.name}
              </Text>
            </Box>
          </Group>
          {pages.map(({ path, titleKey, icon: PageIcon }) => (
            <NavLink key={path} to={path} className="sidebar-link" onClick={menu.close}>
              <PageIcon size={20} variant={path === pathname ? 'Bold' : 'Linear'} />
              {t(titleKey)}
            </NavLink>
          ))}
          <LanguageMenu />
          <UnstyledButton className="sidebar-link" onClick={() => void signOutOfConsole(firebase)}>
            <Logout size={20} />
            {t('console.signOut')}
          </UnstyledButton>
        </Stack>
      </AppShell.Navbar>
      <AppShell.Main>
        <ScrollRestoration />
        <Box maw={1280} mx="auto" px={{ base: 12, sm: 24 }} py={28}>
          <Suspense
            key={pathname}
            fallback={
              <>
                <Skeleton h={36} w={240} mb={40} radius={12} />
                <ListSkeleton />
              </>
            }
          >
            <Outlet />
          </Suspense>
        </Box>
      </AppShell.Main>
    </AppShell>
  );
}
