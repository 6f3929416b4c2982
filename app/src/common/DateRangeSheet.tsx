import { countDays, type DateRange } from '@kezek/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import { DateTimeField } from '../components/DateTimeField';

/** A report reads one summary a day, so this also bounds its reads. */
const MAX_RANGE_DAY_COUNT = 366;

interface DateRangeSheetProps {
  initialRange: DateRange;
  onSubmit: (range: DateRange) => void;
  /** Also called after `onSubmit`. */
  onClose: () => void;
}

export function DateRangeSheet({ initialRange, onSubmit, onClose }: DateRangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const [range, setRange] = useState(initialRange);

  function getDisabledReason(): string | undefined {
    if (range.endDate < range.startDate) return t('common.dates.rangeReversed');
    return countDays(range) > MAX_RANGE_DAY_COUNT ? t('common.dates.rangeTooLong') : undefined;
  }

  function handleSubmit(): void {
    onSubmit(range);
    onClose();
  }

  return (
    <BottomSheet
      title={t('common.dates.customRange')}
      onClose={onClose}
      footer={
        <Button label={t('common.dates.showRange')} disabledReason={getDisabledReason()} onPress={handleSubmit} />
      }
    >
      <DateTimeField
        mode="date"
        label={t('common.dates.rangeStart')}
        value={range.startDate}
        onChange={(startDate) => setRange({ ...range, startDate })}
      />
      <DateTimeField
        mode="date"
        label={t('common.dates.rangeEnd')}
        value={range.endDate}
        onChange={(endDate) => setRange({ ...range, endDate })}
      />
    </BottomSheet>
  );
}
