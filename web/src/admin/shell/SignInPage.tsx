import { LOCALE_NAMES, LOCALES, signInInputSchema, type SignInInput } from '@kezek/domain';
import {
  Alert,
  Button,
  Center,
  Group,
  Paper,
  PasswordInput,
  SegmentedControl,
  Stack,
  Text,
  TextInput,
  Title,
} from '@mantine/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Login } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../components/useSchemaForm';
import { useFirebase } from '../data/contexts';
import { SESSION_QUERY_KEY, signInWithPin, type SignOutReason } from '../data/session';
import { formatError } from '../i18n/formatError';

export function SignInPage({ signOutReason }: { signOutReason: SignOutReason | null }): ReactNode {
  const { t, i18n } = useTranslation();
  const firebase = useFirebase();
  const queryClient = useQueryClient();
  const form = useSchemaForm(signInInputSchema, { phone: '', pin: '' });
  const signIn = useMutation({
    mutationFn: async (input: SignInInput) => {
      await signInWithPin(firebase, input);
      await queryClient.invalidateQueries({ queryKey: SESSION_QUERY_KEY }, { throwOnError: true });
    },
  });
  const problem = signIn.error ? formatError(t, signIn.error) : signOutReason && t(`console.${signOutReason}`);

  return (
    <Center component="main" mih="100dvh" p={20}>
      <Stack w={400} maw="100%" gap="lg">
        <Group gap="sm">
          <img src="logo.svg" alt="" width={44} height={44} />
          <Text fz={22} fw={800}>
            Kezek
          </Text>
        </Group>
        <div>
          <Title>{t('console.title')}</Title>
          <Text c="dimmed" size="sm">
            {t('console.signInHint')}
          </Text>
        </div>
        <Paper component="form" p={24} noValidate onSubmit={form.onSubmit((input) => signIn.mutate(input))}>
          <Stack>
            <TextInput
              label={t('auth.phone')}
              type="tel"
              autoComplete="username"
              autoFocus
              {...form.getInputProps('phone')}
            />
            <PasswordInput
              label={t('auth.pin')}
              inputMode="numeric"
              autoComplete="current-password"
              {...form.getInputProps('pin')}
              error={form.errors.pin && t('auth.invalidPin')}
            />
            {problem && !signIn.isPending && <Alert color="danger">{problem}</Alert>}
            <Button
              type="submit"
              h={56}
              mt={4}
              justify="space-between"
              rightSection={<Login size={20} />}
              loading={signIn.isPending}
            >
              {t('auth.signIn')}
            </Button>
          </Stack>
        </Paper>
        <SegmentedControl
          aria-label={t('console.language')}
          bg="var(--track)"
          withItemsBorders={false}
          data={LOCALES.map((locale) => ({ value: locale, label: LOCALE_NAMES[locale] }))}
          value={i18n.language}
          onChange={(locale) => void i18n.changeLanguage(locale)}
        />
      </Stack>
    </Center>
  );
}
