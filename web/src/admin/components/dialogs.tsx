import { Alert, Button, CopyButton, Group, Paper, Stack, Text } from '@mantine/core';
import { modals } from '@mantine/modals';
import { useMutation } from '@tanstack/react-query';
import { Copy } from 'iconsax-reactjs';
import type { ReactNode, SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogFooter } from './DialogFooter';

const CONFIRMATION_MODAL_ID = 'confirmation';
const MAX_LARGE_SECRET_LENGTH = 8;

interface Confirmation {
  title: string;
  text: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => Promise<unknown>;
}

interface Secret {
  title: string;
  text: string;
  secret: string;
}

function closeConfirmation(): void {
  modals.close(CONFIRMATION_MODAL_ID);
}

function ConfirmationForm({ text, confirmLabel, isDestructive = true, onConfirm }: Confirmation): ReactNode {
  const submission = useMutation({ mutationFn: onConfirm, onSuccess: closeConfirmation });

  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    submission.mutate();
  }

  return (
    <Stack component="form" onSubmit={handleSubmit}>
      <Text size="sm">{text}</Text>
      <DialogFooter
        submission={submission}
        submitLabel={confirmLabel}
        isDestructive={isDestructive}
        onCancel={closeConfirmation}
      />
    </Stack>
  );
}

function SecretView({ text, secret }: Secret): ReactNode {
  const { t } = useTranslation();
  const isShort = secret.length <= MAX_LARGE_SECRET_LENGTH;

  return (
    <Stack>
      <Text size="sm">{text}</Text>
      <Paper
        component="output"
        bg="var(--surfaceVariant)"
        p="lg"
        radius={16}
        ta="center"
        fw={700}
        fz={isShort ? 40 : 16}
        lts={isShort ? 6 : 0}
        style={{ overflowWrap: 'anywhere' }}
      >
        {secret}
      </Paper>
      <Alert color="warning">{t('console.shownOnce')}</Alert>
      <Group gap="xs" justify="flex-end">
        <CopyButton value={secret} timeout={3000}>
          {({ copied, copy }) => (
            <Button variant="light" leftSection={<Copy size={18} />} onClick={copy}>
              {t(copied ? 'console.copied' : 'console.copy')}
            </Button>
          )}
        </CopyButton>
        <Button onClick={() => modals.closeAll()}>{t('common.done')}</Button>
      </Group>
    </Stack>
  );
}

export function openConfirmation(confirmation: Confirmation): void {
  modals.open({
    modalId: CONFIRMATION_MODAL_ID,
    title: confirmation.title,
    children: <ConfirmationForm {...confirmation} />,
  });
}

/** Shows a PIN or key that cannot be read again. It stays open even if the session ends, as after one's own PIN reset. */
export function showSecret(secret: Secret): void {
  modals.open({
    title: secret.title,
    closeOnClickOutside: false,
    closeOnEscape: false,
    children: <SecretView {...secret} />,
  });
}
