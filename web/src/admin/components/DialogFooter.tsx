import { Alert, Button, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatError } from '../i18n/formatError';

interface DialogFooterProps {
  submission: { error: Error | null; isPending: boolean };
  submitLabel: string;
  isDestructive?: boolean;
  secondaryAction?: ReactNode;
  onCancel: () => void;
}

/** The refusal message and the buttons of a dialog's form. */
export function DialogFooter({
  submission,
  submitLabel,
  isDestructive,
  secondaryAction,
  onCancel,
}: DialogFooterProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      {submission.error && <Alert color="danger">{formatError(t, submission.error)}</Alert>}
      <Group gap="xs" mt="xs">
        {secondaryAction}
        <Button variant="light" ml="auto" onClick={onCancel}>
          {t('common.cancel')}
        </Button>
        <Button type="submit" color={isDestructive ? 'danger' : undefined} loading={submission.isPending}>
          {submitLabel}
        </Button>
      </Group>
    </>
  );
}
