import { addDays, formatDate, getWeekRange } from '@kezek/domain';
import { Button } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { ArrowLeft2, ArrowRight2, Copy } from 'iconsax-reactjs';
import { Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../../common/i18n';
import { IconButton } from '../../components/controls';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { useCommand } from '../../data/commands';
import { useToday } from '../../data/documents';
import { ShiftGrid } from './ShiftGrid';

export function ShiftsPage(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const today = useToday();
  const [date, setDate] = useState(today);
  const weekCopy = useCommand('copyPreviousWeekShifts');
  const week = getWeekRange(date);

  function reportCopy({ copiedCount }: { copiedCount: number }): void {
    notifications.show({ message: copiedCount > 0 ? t('shifts.copied', { copiedCount }) : t('shifts.nothingCopied') });
  }

  return (
    <Page
      title={t('shifts.title')}
      subtitle={t('shifts.subtitle')}
      actions={
        <Button
          leftSection={<Copy size={18} />}
          loading={weekCopy.isPending}
          onClick={() => weekCopy.mutate({ date }, { onSuccess: reportCopy })}
        >
          {t('shifts.copyWeek')}
        </Button>
      }
    >
      <Section
        title={`${formatDate(week.startDate, locale, 'medium')} – ${formatDate(week.endDate, locale, 'medium')}`}
        actions={
          <>
            <IconButton label={t('shifts.previousWeek')} icon={ArrowLeft2} onClick={() => setDate(addDays(date, -7))} />
            <Button variant="light" onClick={() => setDate(today)}>
              {t('shifts.thisWeek')}
            </Button>
            <IconButton label={t('shifts.nextWeek')} icon={ArrowRight2} onClick={() => setDate(addDays(date, 7))} />
          </>
        }
      >
        <Suspense fallback={<ListSkeleton />}>
          <ShiftGrid week={week} />
        </Suspense>
      </Section>
    </Page>
  );
}
