import type { Shift } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../components/ProgressBar';

export function ShiftProgressBar({ shift, workedMinutes }: { shift: Shift | null; workedMinutes: number }): ReactNode {
  const { t } = useTranslation();
  if (!shift?.standardMinutes) return null;

  return <ProgressBar ratio={workedMinutes / shift.standardMinutes} label={t('time.progress')} />;
}
