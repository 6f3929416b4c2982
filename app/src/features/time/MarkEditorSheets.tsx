import {
  getCalendarDate,
  getInstant,
  getTimeOfDay,
  MAX_NOTE_LENGTH,
  suggestMissingMark,
  TIME_MARK_KINDS,
  type TimeMark,
  type WorkDay,
} from '@kezek/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextPromptSheet } from '../../common/forms/TextPromptSheet';
import { DateTimeField } from '../../components/DateTimeField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSession } from '../../data/session/sessionContexts';
import { useNow } from '../../data/useNow';

interface MarkInstantFieldsProps {
  instant: number;
  onChange: (instant: number) => void;
}

function MarkInstantFields({ instant, onChange }: MarkInstantFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useSession().business;
  const date = getCalendarDate(instant, timezone);
  const timeOfDay = getTimeOfDay(instant, timezone);

  return (
    <>
      <DateTimeField
        label={t('time.editor.date')}
        mode="date"
        value={date}
        onChange={(nextDate) => onChange(getInstant(nextDate, timeOfDay, timezone))}
      />
      <DateTimeField
        label={t('time.editor.time')}
        mode="time"
        value={timeOfDay}
        onChange={(nextTimeOfDay) => onChange(getInstant(date, nextTimeOfDay, timezone))}
      />
    </>
  );
}

export function CorrectMarkSheet({ mark, onClose }: { mark: TimeMark; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [at, setAt] = useState(mark.at);

  return (
    <TextPromptSheet
      title={`${t('time.editor.correct')}: ${t(`time.kinds.${mark.kind}`)}`}
      subtitle={t('time.editor.originalHint')}
      fieldLabel={t('time.editor.reason')}
      maxLength={MAX_NOTE_LENGTH}
      suggestions={[t('time.editor.markedLate'), t('time.editor.phoneProblem')]}
      submitLabel={t('common.save')}
      command="correctTimeMark"
      buildInput={(reason) => ({ markId: mark.id, at, reason })}
      onClose={onClose}
    >
      <MarkInstantFields instant={at} onChange={setAt} />
    </TextPromptSheet>
  );
}

export function AddMarkSheet({ day, onClose }: { day: WorkDay; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { business } = useSession();
  const nowMs = useNow();
  const [mark, setMark] = useState(() => suggestMissingMark(day, nowMs, business));

  return (
    <TextPromptSheet
      title={t('time.editor.add')}
      fieldLabel={t('time.editor.reason')}
      maxLength={MAX_NOTE_LENGTH}
      suggestions={[t('time.editor.notMarked'), t('time.editor.phoneProblem')]}
      submitLabel={t('common.save')}
      command="addTimeMark"
      buildInput={(reason) => ({ ...mark, employeeId: day.employeeId, reason })}
      onClose={onClose}
    >
      <SegmentedControl
        options={TIME_MARK_KINDS.map((kind) => ({ value: kind, label: t(`time.kinds.${kind}`) }))}
        value={mark.kind}
        onChange={(kind) => setMark({ ...mark, kind })}
      />
      <MarkInstantFields instant={mark.at} onChange={(at) => setMark({ ...mark, at })} />
    </TextPromptSheet>
  );
}
