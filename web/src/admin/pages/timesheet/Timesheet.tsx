import { buildTimesheet, summarizeWorkDays, type DateRange, type TimesheetEntry } from '@kezek/domain';
import { Button, Table } from '@mantine/core';
import { Clock, DocumentDownload } from 'iconsax-reactjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../common/i18n';
import { EmptyState } from '../../components/EmptyState';
import { useSession } from '../../data/contexts';
import { useDocuments } from '../../data/documents';
import { buildTimesheetCsv } from './buildTimesheetCsv';
import { TimesheetRow } from './TimesheetRow';

function useTimesheet(range: DateRange): TimesheetEntry[] {
  const employees = useDocuments('employees');
  const marks = useDocuments('timeMarks', range);
  const shifts = useDocuments('shifts', range);
  const [nowMs] = useState(Date.now);
  return buildTimesheet(employees, summarizeWorkDays(marks, shifts, nowMs));
}

function downloadCsv(fileName: string, content: string): void {
  const href = URL.createObjectURL(new Blob([content], { type: 'text/csv;charset=utf-8' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

export function TimesheetDownloadButton({ range }: { range: DateRange }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { business } = useSession();
  const entries = useTimesheet(range);
  const fileName = `timesheet_${range.startDate}_${range.endDate}.csv`;

  if (entries.length === 0) return null;
  return (
    <Button
      leftSection={<DocumentDownload size={18} />}
      onClick={() => downloadCsv(fileName, buildTimesheetCsv(entries, business.timezone, locale))}
    >
      {t('timesheet.download')}
    </Button>
  );
}

export function Timesheet({ range }: { range: DateRange }): ReactNode {
  const { t } = useTranslation();
  const entries = useTimesheet(range);

  if (entries.length === 0) return <EmptyState icon={Clock} text={t('timesheet.empty')} />;
  return (
    <Table.ScrollContainer minWidth={860} type="native">
      <Table layout="fixed">
        <Table.Thead>
          <Table.Tr>
            <Table.Th>{t('timesheet.columns.employee')}</Table.Th>
            <Table.Th>{t('timesheet.columns.marks')}</Table.Th>
            {(['standard', 'worked', 'overtime'] as const).map((name) => (
              <Table.Th key={name} w={140} ta="right">
                {t(`timesheet.columns.${name}`)}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {entries.map((entry) => (
            <TimesheetRow key={entry.employee.id} entry={entry} />
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}
