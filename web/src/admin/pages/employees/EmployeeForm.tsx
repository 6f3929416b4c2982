import {
  adminCommands,
  createPhoneSchema,
  formatPhoneNumber,
  listAssignableRoles,
  type Employee,
  type ParsedInput,
} from '@kezek/domain';
import { Alert, Select, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipSelect } from '../../components/controls';
import { FormModal, type RecordFormProps } from '../../components/FormModal';
import { toSelectOptions } from '../../components/toSelectOptions';
import { useSchemaForm } from '../../components/useSchemaForm';
import { useSendCommand } from '../../data/commands';
import { useSession } from '../../data/contexts';
import { useActiveRecords } from '../../data/documents';
import { showPin } from './showPin';

export function EmployeeForm({ record: employee, onClose }: RecordFormProps<Employee>): ReactNode {
  const { t } = useTranslation();
  const { business } = useSession();
  const stations = useActiveRecords('stations');
  const sendCommand = useSendCommand();
  const roles = employee?.roles ?? [];
  const form = useSchemaForm(
    adminCommands.createEmployee.input.extend({ phone: createPhoneSchema(business.country) }),
    {
      name: employee?.name ?? '',
      phone: employee ? formatPhoneNumber(employee.phone) : '',
      roles,
      stationId: employee?.stationId ?? null,
      taskServiceUserId: employee?.taskServiceUserId ?? '',
    },
  );
  const isCook = form.values.roles.includes('cook');
  const hasRemovedRole = roles.some((role) => !form.values.roles.includes(role));

  async function saveEmployee(values: ParsedInput<'createEmployee'>): Promise<void> {
    const details = { ...values, stationId: isCook ? values.stationId : null };
    if (employee) return sendCommand('updateEmployee', { ...details, employeeId: employee.id });

    const { pin } = await sendCommand('createEmployee', details);
    showPin(t, details, pin);
  }

  return (
    <FormModal
      title={employee?.name ?? t('employees.add')}
      form={form}
      size={540}
      onSubmit={saveEmployee}
      onClose={onClose}
    >
      <TextInput label={t('employees.name')} data-autofocus {...form.getInputProps('name')} />
      <TextInput label={t('auth.phone')} type="tel" autoComplete="off" {...form.getInputProps('phone')} />
      <ChipSelect
        label={t('employees.roles')}
        description={t('employees.rolesHint')}
        options={listAssignableRoles(business, roles).map((role) => ({ value: role, label: t(`roles.${role}`) }))}
        {...form.getInputProps('roles')}
      />
      {isCook && stations.length > 0 && (
        <Select
          label={t('stations.item')}
          placeholder={t('employees.allStations')}
          data={toSelectOptions(stations)}
          clearable
          {...form.getInputProps('stationId')}
        />
      )}
      {business.enabledModules.includes('tasks') && (
        <TextInput
          label={t('employees.taskLogin')}
          description={t('employees.taskLoginHint')}
          {...form.getInputProps('taskServiceUserId')}
        />
      )}
      {employee && (form.isDirty('roles') || form.isDirty('phone')) && (
        <Alert color="warning">
          {t('employees.signOutWarning')} {hasRemovedRole && t('employees.releaseWarning')}
        </Alert>
      )}
    </FormModal>
  );
}
