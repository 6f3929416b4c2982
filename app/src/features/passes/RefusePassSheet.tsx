import { MAX_NOTE_LENGTH, type VisitPass } from '@kezek/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextPromptSheet } from '../../common/forms/TextPromptSheet';

export function RefusePassSheet({ pass, onClose }: { pass: VisitPass; onClose: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <TextPromptSheet
      title={pass.visitorName}
      subtitle={t('passes.refusal.hint')}
      fieldLabel={t('passes.refusal.reason')}
      maxLength={MAX_NOTE_LENGTH}
      suggestions={[t('passes.refusal.notConfirmed'), t('passes.refusal.noDocument')]}
      submitLabel={t(pass.status === 'approved' ? 'passes.revoke' : 'passes.refusal.submit')}
      isDestructive
      command="refusePass"
      buildInput={(reason) => ({ passId: pass.id, reason })}
      onClose={onClose}
    />
  );
}
