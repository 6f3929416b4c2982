import { Modal, Stack } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DialogFooter } from './DialogFooter';
import type { SchemaForm } from './useSchemaForm';

/** A null `record` opens the form for a new one. */
export interface RecordFormProps<Item> {
  record: Item | null;
  onClose: () => void;
}

interface FormModalProps<Values, Output> {
  title: string;
  form: SchemaForm<Values, Output>;
  size?: number;
  secondaryAction?: ReactNode;
  onSubmit: (values: Output) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** Closes once `onSubmit` succeeds. After a refusal it shows the cause and keeps what was typed. */
export function FormModal<Values, Output>({
  title,
  form,
  size = 480,
  secondaryAction,
  onSubmit,
  onClose,
  children,
}: FormModalProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const submission = useMutation({ mutationFn: onSubmit });
  const isDismissible = !form.isDirty();

  return (
    <Modal
      opened
      title={title}
      size={size}
      onClose={onClose}
      closeOnClickOutside={isDismissible}
      closeOnEscape={isDismissible}
    >
      <form noValidate onSubmit={form.onSubmit((values) => submission.mutate(values, { onSuccess: onClose }))}>
        <Stack>
          {children}
          <DialogFooter
            submission={submission}
            submitLabel={t('common.save')}
            secondaryAction={secondaryAction}
            onCancel={onClose}
          />
        </Stack>
      </form>
    </Modal>
  );
}
