import { Center, Loader } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionContext, useFirebase } from '../data/contexts';
import { loadSessionState, SESSION_QUERY_KEY } from '../data/session';
import { ConsoleLayout } from './ConsoleLayout';
import { SignInPage } from './SignInPage';

export function SessionGate(): ReactNode {
  const { t } = useTranslation();
  const firebase = useFirebase();
  const { data: state } = useQuery({
    queryKey: SESSION_QUERY_KEY,
    queryFn: () => loadSessionState(firebase),
    throwOnError: (_error, query) => !query.state.data,
  });

  if (!state) {
    return (
      <Center h="100dvh">
        <Loader role="progressbar" aria-label={t('common.loading')} />
      </Center>
    );
  }
  if (!state.session) return <SignInPage signOutReason={state.reason} />;
  return (
    <SessionContext value={state.session}>
      <ConsoleLayout />
    </SessionContext>
  );
}
