import { createPhoneSchema, newTicketSchema, type QueueService } from '@kezek/domain';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../common/forms/FormSheet';
import { FormTextField } from '../../common/forms/FormTextField';
import { useSchemaForm } from '../../common/forms/useSchemaForm';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { Field } from '../../components/Field';
import { PhoneIcon, TicketIcon } from '../../components/icons';
import { Reveal } from '../../components/Reveal';
import { useCommand } from '../../data/commands/useCommand';
import { useOfflineReason } from '../../data/connectivity/ConnectivityProvider';
import { useSession } from '../../data/session/sessionContexts';
import { TicketNumber } from './TicketNumber';

export function NewTicketSheet({ services, onClose }: { services: QueueService[]; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { business } = useSession();
  const offlineReason = useOfflineReason();
  const createTicket = useCommand('createTicket');
  const [issuedNumber, setIssuedNumber] = useState<string | null>(null);
  const { control, handleSubmit } = useSchemaForm(
    newTicketSchema.extend({ phone: createPhoneSchema(business.country) }),
    {
      phone: '',
      serviceId: services.length === 1 ? services[0]?.id : '',
    },
  );
  const phone = useWatch({ control, name: 'phone' });
  const service = useController({ control, name: 'serviceId' });

  // Both steps render a FormSheet, so that the modal stays mounted between them.
  if (issuedNumber !== null) {
    return (
      <FormSheet
        title={t('queue.newTicket.issuedTitle')}
        subtitle={t('queue.newTicket.issuedText')}
        isDirty={false}
        onClose={onClose}
        footer={<Button label={t('common.done')} onPress={onClose} />}
      >
        <Reveal>
          <TicketNumber number={issuedNumber} />
        </Reveal>
      </FormSheet>
    );
  }

  return (
    <FormSheet
      title={t('queue.newTicket.title')}
      isDirty={phone !== ''}
      onClose={onClose}
      footer={
        <Button
          label={t('queue.newTicket.submit')}
          icon={TicketIcon}
          isLoading={createTicket.isPending}
          disabledReason={offlineReason}
          onPress={handleSubmit((input) =>
            createTicket.execute(input, { onSuccess: ({ number }) => setIssuedNumber(number) }),
          )}
        />
      }
    >
      <FormTextField
        control={control}
        name="phone"
        label={t('queue.newTicket.phone')}
        icon={PhoneIcon}
        keyboardType="phone-pad"
        autoComplete="off"
        autoFocus
      />
      <Field
        label={t('queue.newTicket.service')}
        error={service.fieldState.error && t('queue.newTicket.serviceRequired')}
      >
        <ChipGroup
          variant="field"
          options={services.map(({ id, name }) => ({ value: id, label: name }))}
          value={service.field.value}
          onChange={service.field.onChange}
        />
      </Field>
    </FormSheet>
  );
}
