import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { i18n } from 'i18next';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { I18nextProvider } from 'react-i18next';
import { PaletteStyle } from './PaletteStyle';

export function renderPage(i18n: i18n, content: ReactNode): void {
  // Offline, a request fails with a message instead of waiting for the connection.
  const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
  });

  createRoot(document.body.appendChild(document.createElement('div'))).render(
    <I18nextProvider i18n={i18n}>
      <PaletteStyle />
      <QueryClientProvider client={queryClient}>{content}</QueryClientProvider>
    </I18nextProvider>,
  );
}
