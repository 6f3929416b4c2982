import { isIncompleteArrival, type TimeMark, type TimeMarkCorrection } from '@kezek/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { EditIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { useFormatters } from '../../data/useFormatters';
import { useNow } from '../../data/useNow';
import { MARK_APPEARANCE } from './markAppearance';
import { formatMarkSource } from './timeText';

interface TimeMarkRowProps {
  mark: TimeMark;
  /** Adds a manager's edit button. */
  onCorrectPress?: (mark: TimeMark) => void;
}

function IncompleteArrivalNotice({ mark }: { mark: TimeMark }): ReactNode {
  const { t } = useTranslation();
  if (!isIncompleteArrival(mark, useNow())) return null;

  return <Notice tone="warning" title={t('time.incompleteTitle')} text={t('time.incompleteText')} />;
}

function CorrectionNotice({ correction }: { correction: TimeMarkCorrection }): ReactNode {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const { previousAt, managerName: name, reason } = correction;
  const title =
    previousAt === null
      ? t('time.addedBy', { name })
      : t('time.correctedBy', { name, time: formatRecentTime(previousAt) });

  return <Notice tone="neutral" icon={EditIcon} title={title} text={reason} />;
}

export const TimeMarkRow = memo(function TimeMarkRow({ mark, onCorrectPress }: TimeMarkRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const hasIcon = !useIsNarrowScreen() || !onCorrectPress;
  const title = t(`time.kinds.${mark.kind}`);

  return (
    <Card variant="row">
      <ListRow
        {...(hasIcon && MARK_APPEARANCE[mark.kind])}
        title={title}
        subtitle={formatMarkSource(t, mark)}
        trailing={
          <>
            <Text variant="bodyStrong" isTabular>
              {formatTime(mark.at)}
            </Text>
            {onCorrectPress && (
              <IconButton
                icon={EditIcon}
                variant="secondary"
                label={`${t('time.editor.correct')}: ${title} ${formatTime(mark.at)}`}
                onPress={() => onCorrectPress(mark)}
              />
            )}
          </>
        }
      />
      {mark.incompleteAt !== null && <IncompleteArrivalNotice mark={mark} />}
      {mark.corrections.map((correction, index) => (
        <CorrectionNotice key={index} correction={correction} />
      ))}
    </Card>
  );
});
