import type { Employee } from '@kezek/domain';
import { Button } from '@mantine/core';
import { Edit2, Key, UserRemove } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu, IconButton } from '../../components/controls';
import { openConfirmation } from '../../components/dialogs';
import { useSendCommand } from '../../data/commands';
import { showPin } from './showPin';

export function EmployeeActions({ employee, onEdit }: { employee: Employee; onEdit: () => void }): ReactNode {
  const { t } = useTranslation();
  const sendCommand = useSendCommand();

  function confirmCommand(commandName: 'resetEmployeePin' | 'deactivateEmployee' | 'reactivateEmployee'): void {
    openConfirmation({
      title: employee.name,
      text: t(`employees.${commandName}.text`),
      confirmLabel: t(`employees.${commandName}.action`),
      isDestructive: commandName === 'deactivateEmployee',
      onConfirm: async () => {
        const input = { employeeId: employee.id };
        if (commandName === 'deactivateEmployee') await sendCommand(commandName, input);
        else showPin(t, employee, (await sendCommand(commandName, input)).pin);
      },
    });
  }

  if (!employee.isActive) {
    return (
      <Button variant="subtle" color="accent" onClick={() => confirmCommand('reactivateEmployee')}>
        {t('employees.reactivateEmployee.action')}
      </Button>
    );
  }
  return (
    <>
      <IconButton label={t('common.edit')} icon={Edit2} onClick={onEdit} />
      <ActionMenu
        actions={[
          {
            label: t('employees.resetEmployeePin.action'),
            icon: Key,
            onClick: () => confirmCommand('resetEmployeePin'),
          },
          {
            label: t('employees.deactivateEmployee.action'),
            icon: UserRemove,
            onClick: () => confirmCommand('deactivateEmployee'),
          },
        ]}
      />
    </>
  );
}
