import { formatDate, getShiftPlan, isOvernightPlan, type Employee, type Shift } from '@kezek/domain';
import { Group, Table, Text, UnstyledButton } from '@mantine/core';
import { Add, Moon } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../common/i18n';
import { useSession } from '../../data/contexts';
import { formatHours } from '../../i18n/formatHours';
import type { ShiftSelection } from './ShiftForm';

const DEFAULT_TIMES = { startTime: '09:00', endTime: '18:00', breakMinutes: 0 };

interface ShiftRowProps {
  employee: Employee;
  dates: string[];
  /** The employee's shifts on `dates`. */
  shifts: Shift[];
  onSelect: (selection: ShiftSelection) => void;
}

export function ShiftRow({ employee, dates, shifts, onSelect }: ShiftRowProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { timezone } = useSession().business;
  const lastShift = shifts.at(-1);
  const suggestedTimes = lastShift ? getShiftPlan(lastShift, timezone) : DEFAULT_TIMES;

  function renderCell(date: string): ReactNode {
    const shift = shifts.find((candidate) => candidate.date === date);
    const plan = shift ? getShiftPlan(shift, timezone) : { ...suggestedTimes, employeeId: employee.id, date };
    const isOvernight = shift !== undefined && isOvernightPlan(plan);
    const timeRange = `${plan.startTime}–${plan.endTime}`;

    return (
      <UnstyledButton
        className="shift-cell"
        mod={{ planned: shift !== undefined, overnight: isOvernight }}
        aria-label={`${employee.name}, ${formatDate(date, locale, 'long')}: ${shift ? timeRange : t('shifts.add')}`}
        onClick={() => onSelect({ employeeName: employee.name, plan, isSaved: shift !== undefined })}
      >
        {shift && <b>{timeRange}</b>}
        <Group component="span" gap={4} justify="center">
          {isOvernight && <Moon size={12} variant="Bold" />}
          {shift ? formatHours(shift.standardMinutes) : <Add size={18} />}
        </Group>
      </UnstyledButton>
    );
  }

  return (
    <Table.Tr>
      <Table.Th scope="row">
        <Text size="sm" fw={600} truncate>
          {employee.name}
        </Text>
        <Text size="xs" c="dimmed" truncate>
          {t(`roles.${employee.roles[0] ?? 'employee'}`)}
        </Text>
      </Table.Th>
      {dates.map((date) => (
        <Table.Td key={date}>{renderCell(date)}</Table.Td>
      ))}
      <Table.Td ta="right" fw={600}>
        {formatHours(shifts.reduce((sum, shift) => sum + shift.standardMinutes, 0))}
      </Table.Td>
    </Table.Tr>
  );
}
