import type { TaskContent } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactText } from '../../../common/ContactText';
import { PhotoStrip } from '../../../common/photos/PhotoStrip';
import { DocumentIcon } from '../../../components/icons';
import { Notice } from '../../../components/Notice';

/** The body of a description or a comment. */
export function TaskContentView({ content: { text, photoIds, fileNames } }: { content: TaskContent }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      {text !== '' && <ContactText text={text} />}
      <PhotoStrip photoIds={photoIds} />
      {fileNames.map((fileName, index) => (
        <Notice key={index} tone="neutral" icon={DocumentIcon} title={fileName} text={t('tasks.fileHint')} />
      ))}
    </>
  );
}
