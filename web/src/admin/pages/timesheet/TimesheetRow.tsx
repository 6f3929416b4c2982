import { formatDate, type TimesheetEntry } from '@kezek/domain';
import { Badge, Button, Table } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { ArrowDown2, ArrowRight2 } from 'iconsax-reactjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../common/i18n';
import { useSession } from '../../data/contexts';
import { formatHours } from '../../i18n/formatHours';
import { describeWorkDay } from './describeWorkDay';

function HourCells({ minuteValues }: { minuteValues: number[] }): ReactNode {
  return minuteValues.map((minutes, index) => (
    <Table.Td key={index} ta="right">
      {minutes > 0 ? formatHours(minutes) : '–'}
    </Table.Td>
  ));
}

/** An employee's totals, which expand to their days. */
export function TimesheetRow({ entry }: { entry: TimesheetEntry }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { business } = useSession();
  const [isExpanded, { toggle }] = useDisclosure();
  const ToggleIcon = isExpanded ? ArrowDown2 : ArrowRight2;

  return (
    <>
      <Table.Tr fw={600}>
        <Table.Td py={4} pl={0}>
          <Button
            variant="subtle"
            fw={600}
            aria-expanded={isExpanded}
            leftSection={<ToggleIcon size={14} />}
            onClick={toggle}
          >
            {entry.employee.name}
          </Button>
        </Table.Td>
        <Table.Td fw={500}>
          {t('common.units.days', { count: entry.workedDayCount })}
          {entry.incompleteDayCount > 0 && (
            <Badge color="warning" ml="xs">
              {t('timesheet.incomplete')}: {entry.incompleteDayCount}
            </Badge>
          )}
        </Table.Td>
        <HourCells minuteValues={[entry.standardMinutes, entry.workedMinutes, entry.overtimeMinutes]} />
      </Table.Tr>
      {isExpanded &&
        entry.days.map((day) => (
          <Table.Tr key={day.date} c="dimmed">
            <Table.Td pl={38}>{formatDate(day.date, locale, 'long')}</Table.Td>
            <Table.Td>
              {describeWorkDay(day, business.timezone).marksText || '–'}
              {day.hasIncompleteArrival && (
                <Badge color="warning" ml="xs">
                  {t('timesheet.incomplete')}
                </Badge>
              )}
            </Table.Td>
            <HourCells minuteValues={[day.shift?.standardMinutes ?? 0, day.workedMinutes, day.overtimeMinutes]} />
          </Table.Tr>
        ))}
    </>
  );
}
