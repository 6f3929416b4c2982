import { formatPhoneNumber, matchesSearchQuery, sortByName, type Employee } from '@kezek/domain';
import { Avatar, Badge, Group, Paper, SegmentedControl, Table, Text } from '@mantine/core';
import { SearchNormal1, UserRemove } from 'iconsax-reactjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton, SearchInput } from '../../components/controls';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { useRecordForm } from '../../components/useRecordForm';
import { useDocuments } from '../../data/documents';
import { EmployeeActions } from './EmployeeActions';
import { EmployeeForm } from './EmployeeForm';

export function EmployeesPage(): ReactNode {
  const { t } = useTranslation();
  const employees = useDocuments('employees');
  const stations = useDocuments('stations');
  const { openForm, formElement } = useRecordForm(EmployeeForm);
  const [status, setStatus] = useState('active');
  const [searchQuery, setSearchQuery] = useState('');

  function listRoleNames({ roles, stationId }: Employee): string[] {
    const station = stations.find(({ id }) => id === stationId);
    if (roles.length === 0) return [t('roles.employee')];
    return roles.map((role) =>
      role === 'cook' && station ? `${t('roles.cook')} · ${station.name}` : t(`roles.${role}`),
    );
  }

  const visibleEmployees = sortByName(employees).filter(
    (employee) =>
      employee.isActive === (status === 'active') &&
      matchesSearchQuery([employee.name, employee.phone, ...listRoleNames(employee)].join(' '), searchQuery),
  );

  return (
    <Page
      title={t('employees.title')}
      subtitle={t('employees.subtitle')}
      actions={<AddButton label={t('employees.add')} onClick={() => openForm(null)} />}
    >
      <Paper p={20}>
        <Group justify="space-between" mb="sm">
          <SegmentedControl
            data={[
              { value: 'active', label: t('employees.active') },
              { value: 'inactive', label: t('employees.inactive') },
            ]}
            value={status}
            onChange={setStatus}
          />
          <SearchInput value={searchQuery} onChange={setSearchQuery} />
        </Group>
        {visibleEmployees.length === 0 ? (
          <EmptyState
            icon={searchQuery ? SearchNormal1 : UserRemove}
            text={t(searchQuery ? 'common.states.noResultsTitle' : 'employees.noInactive')}
          />
        ) : (
          <Table.ScrollContainer minWidth={680} type="native">
            <Table>
              <Table.Thead>
                <Table.Tr>
                  <Table.Th w="30%">{t('roles.employee')}</Table.Th>
                  <Table.Th w={190}>{t('auth.phone')}</Table.Th>
                  <Table.Th colSpan={2}>{t('employees.roles')}</Table.Th>
                </Table.Tr>
              </Table.Thead>
              <Table.Tbody>
                {visibleEmployees.map((employee) => (
                  <Table.Tr key={employee.id}>
                    <Table.Td>
                      <Group gap="sm" wrap="nowrap">
                        <Avatar name={employee.name} color="accent" aria-hidden />
                        <Text size="sm" fw={600}>
                          {employee.name}
                        </Text>
                      </Group>
                    </Table.Td>
                    <Table.Td>{formatPhoneNumber(employee.phone)}</Table.Td>
                    <Table.Td>
                      <Group gap={4}>
                        {listRoleNames(employee).map((roleName) => (
                          <Badge key={roleName}>{roleName}</Badge>
                        ))}
                      </Group>
                    </Table.Td>
                    <Table.Td>
                      <Group gap={0} justify="flex-end" wrap="nowrap">
                        <EmployeeActions employee={employee} onEdit={() => openForm(employee)} />
                      </Group>
                    </Table.Td>
                  </Table.Tr>
                ))}
              </Table.Tbody>
            </Table>
          </Table.ScrollContainer>
        )}
      </Paper>
      {formElement}
    </Page>
  );
}
