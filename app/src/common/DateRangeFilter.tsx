import { addDays, countDays, type DateRange } from '@kezek/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../components/ChipGroup';
import { useBusinessDate } from '../data/useNow';
import { DateRangeSheet } from './DateRangeSheet';

const PRESET_DAY_COUNTS = [1, 7, 30];

interface DateRangeFilterProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

/** Chooses a report's business dates: a preset that ends today, or any range up to a year. */
export function DateRangeFilter({ value, onChange }: DateRangeFilterProps): ReactNode {
  const { t } = useTranslation();
  const today = useBusinessDate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const presetDayCount = PRESET_DAY_COUNTS.find((count) => value.endDate === today && countDays(value) === count);

  function handleChipChange(dayCount: number | 'custom'): void {
    if (dayCount === 'custom') setIsSheetOpen(true);
    else onChange({ startDate: addDays(today, 1 - dayCount), endDate: today });
  }

  return (
    <>
      <ChipGroup<number | 'custom'>
        options={[
          ...PRESET_DAY_COUNTS.map((count) => ({
            value: count,
            label: count === 1 ? t('common.dates.today') : t('common.units.days', { count }),
          })),
          { value: 'custom', label: t('common.dates.customRange') },
        ]}
        value={presetDayCount ?? 'custom'}
        onChange={handleChipChange}
      />
      {isSheetOpen && <DateRangeSheet initialRange={value} onSubmit={onChange} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
