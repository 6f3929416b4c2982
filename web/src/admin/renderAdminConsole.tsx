import '@fontsource-variable/inter/index.css';
import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import './admin.css';
import type { FirebaseServices } from '@kezek/app/src/services/FirebaseServices';
import { MantineProvider } from '@mantine/core';
import { ModalsProvider } from '@mantine/modals';
import { Notifications } from '@mantine/notifications';
import { createHashRouter, RouterProvider } from 'react-router';
import { createI18n } from '../common/i18n';
import { renderPage } from '../common/renderPage';
import { FirebaseContext } from './data/contexts';
import { adminCatalog } from './i18n/adminCatalog';
import { ErrorPage } from './shell/ErrorPage';
import { PAGES } from './shell/pages';
import { SessionGate } from './shell/SessionGate';
import { resolveCssVariables, theme } from './theme';

export function renderAdminConsole(firebase: FirebaseServices): void {
  // Routes are in the fragment, because the page's own path has a prefix that depends on the deployment.
  const router = createHashRouter([
    {
      Component: SessionGate,
      ErrorBoundary: ErrorPage,
      children: [
        ...PAGES.map(({ path, Component }) => ({ path, Component, ErrorBoundary: ErrorPage })),
        { path: '*', element: null },
      ],
    },
  ]);

  renderPage(
    createI18n('translation', adminCatalog),
    <FirebaseContext value={firebase}>
      <MantineProvider theme={theme} cssVariablesResolver={resolveCssVariables} defaultColorScheme="auto">
        <Notifications position="bottom-center" className="screen-only" />
        <ModalsProvider>
          <RouterProvider router={router} />
        </ModalsProvider>
      </MantineProvider>
    </FirebaseContext>,
  );
}
