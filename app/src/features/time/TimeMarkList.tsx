import type { TimeMark } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ClockIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import { TimeMarkRow } from './TimeMarkRow';

interface TimeMarkListProps {
  title: string;
  marks: TimeMark[];
  onCorrectPress?: (mark: TimeMark) => void;
}

export function TimeMarkList({ title, marks, onCorrectPress }: TimeMarkListProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      {marks.length === 0 && (
        <Card variant="row">
          <ListRow icon={ClockIcon} tone="neutral" title={t('time.noMarksTitle')} subtitle={t('time.noMarksText')} />
        </Card>
      )}
      {marks.map((mark) => (
        <TimeMarkRow key={mark.id} mark={mark} onCorrectPress={onCorrectPress} />
      ))}
    </>
  );
}
