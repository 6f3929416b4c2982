import { countDays, dateSchema, MAX_TIMESHEET_DAY_COUNT, type DateRange } from '@kezek/domain';
import { Alert, Group, Paper, TextInput } from '@mantine/core';
import { useInputState } from '@mantine/hooks';
import type { TFunction } from 'i18next';
import { Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Page } from '../../components/Page';
import { useToday } from '../../data/documents';
import { Timesheet, TimesheetDownloadButton } from './Timesheet';

function describeRangeProblem(t: TFunction, range: DateRange): string | null {
  if (!Object.values(range).every((date) => dateSchema.safeParse(date).success)) return t('timesheet.chooseDates');
  if (range.endDate < range.startDate) return t('common.dates.rangeReversed');
  return countDays(range) > MAX_TIMESHEET_DAY_COUNT ? t('timesheet.rangeTooLong') : null;
}

export function TimesheetPage(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [startDate, setStartDate] = useInputState(today.replace(/\d\d$/, '01'));
  const [endDate, setEndDate] = useInputState(today);
  const range = { startDate, endDate };
  const rangeProblem = describeRangeProblem(t, range);

  return (
    <Page
      title={t('timesheet.title')}
      subtitle={t('timesheet.subtitle')}
      actions={<Suspense>{!rangeProblem && <TimesheetDownloadButton range={range} />}</Suspense>}
    >
      <Paper p={20}>
        <Group gap="xs" mb="md">
          <TextInput type="date" label={t('common.dates.rangeStart')} value={startDate} onChange={setStartDate} />
          <TextInput type="date" label={t('common.dates.rangeEnd')} value={endDate} onChange={setEndDate} />
        </Group>
        <Suspense fallback={<ListSkeleton />}>
          {rangeProblem ? <Alert color="warning">{rangeProblem}</Alert> : <Timesheet range={range} />}
        </Suspense>
      </Paper>
    </Page>
  );
}
