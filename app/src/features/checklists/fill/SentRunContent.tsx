import type { ChecklistRun } from '@kezek/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { TickCircleIcon, TimerIcon } from '../../../components/icons';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useFormatters } from '../../../data/useFormatters';
import type { ChecklistDraft } from '../checklistDraft';
import { AnswerList } from './AnswerList';

type AnswerSource = 'draft' | 'run';

/** A sent run, beside the reader's own draft if a colleague sent it first. */
export function SentRunContent({ run, draft }: { run: ChecklistRun; draft: ChecklistDraft | undefined }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const [source, setSource] = useState<AnswerSource>('draft');

  const runCards = (
    <>
      <Card>
        <ListRow
          leading={<Avatar name={run.employeeName} />}
          title={run.employeeName}
          subtitle={formatDateTime(run.sentAt)}
        />
        {run.isLate ? (
          <Notice tone="warning" icon={TimerIcon} title={t('checklists.statuses.late')} />
        ) : (
          <Notice tone="success" icon={TickCircleIcon} title={t('checklists.fill.onTime')} />
        )}
      </Card>
      <AnswerList items={run.items} answers={run.answers} />
    </>
  );

  // The run of a queued draft can arrive before the command's reply does.
  if (!draft || draft.queuedSend) return runCards;

  return (
    <>
      <Notice
        tone="warning"
        title={t('errors.run_already_sent', { name: run.employeeName })}
        text={t('checklists.fill.ownAnswersKept')}
      />
      <SegmentedControl<AnswerSource>
        options={[
          { value: 'draft', label: t('checklists.fill.ownAnswers') },
          { value: 'run', label: t('checklists.fill.sentAnswers') },
        ]}
        value={source}
        onChange={setSource}
      />
      {source === 'run' ? runCards : <AnswerList items={draft.items} answers={draft.answers} />}
    </>
  );
}
