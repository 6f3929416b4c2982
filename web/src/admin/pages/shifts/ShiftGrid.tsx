import { formatDate, listDates, sortByName, type DateRange } from '@kezek/domain';
import { Badge, Table } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../common/i18n';
import { useDocuments, useToday } from '../../data/documents';
import { ShiftForm, type ShiftSelection } from './ShiftForm';
import { ShiftRow } from './ShiftRow';

export function ShiftGrid({ week }: { week: DateRange }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const today = useToday();
  const employees = sortByName(useDocuments('employees').filter((employee) => employee.isActive));
  const shifts = useDocuments('shifts', week);
  const [selection, setSelection] = useState<ShiftSelection | null>(null);
  const dates = listDates(week);

  return (
    <Table.ScrollContainer minWidth={900} type="native">
      <Table layout="fixed" horizontalSpacing={3} verticalSpacing={3} withRowBorders={false}>
        <Table.Thead>
          <Table.Tr>
            <Table.Th w={176}>{t('roles.employee')}</Table.Th>
            {dates.map((date) => (
              <Table.Th key={date} ta="center" aria-current={date === today && 'date'}>
                <Badge variant={date === today ? 'filled' : 'subtle'} color={date === today ? 'primary' : 'neutral'}>
                  {formatDate(date, locale, 'weekdayShort')} {formatDate(date, locale, 'dayOfMonth')}
                </Badge>
              </Table.Th>
            ))}
            <Table.Th w={68} ta="right">
              {t('shifts.total')}
            </Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {employees.map((employee) => (
            <ShiftRow
              key={employee.id}
              employee={employee}
              dates={dates}
              shifts={shifts.filter((shift) => shift.employeeId === employee.id)}
              onSelect={setSelection}
            />
          ))}
        </Table.Tbody>
      </Table>
      {selection && <ShiftForm {...selection} onClose={() => setSelection(null)} />}
    </Table.ScrollContainer>
  );
}
