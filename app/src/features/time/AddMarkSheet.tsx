import { MAX_NOTE_LENGTH, suggestMissingMark, TIME_MARK_KINDS, type WorkDay } from '@kezek/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextPromptSheet } from '../../common/forms/TextPromptSheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSession } from '../../data/session/sessionContexts';
import { useNow } from '../../data/useNow';
import { MarkInstantFields } from './MarkInstantFields';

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
