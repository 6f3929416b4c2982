import { MAX_NOTE_LENGTH, type TimeMark } from '@kezek/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextPromptSheet } from '../../common/forms/TextPromptSheet';
import { MarkInstantFields } from './MarkInstantFields';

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
