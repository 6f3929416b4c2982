import { getRunId, isChecklistScheduled, isRunPeriodOpen } from '@kezek/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../../common/QueryFallback';
import { Screen, ScrollContent } from '../../../common/Screen';
import { Notice } from '../../../components/Notice';
import { useDraft } from '../../../data/drafts/useDraft';
import { useFormatters } from '../../../data/useFormatters';
import { useBusinessDate } from '../../../data/useNow';
import { CHECKLIST_DRAFT_KIND } from '../checklistDraft';
import { AnswerList } from './AnswerList';
import { DeleteDraftButton } from './DeleteDraftButton';
import { OnSiteRunForm } from './OnSiteRunForm';
import { RunForm } from './RunForm';
import { SentRunContent } from './SentRunContent';
import { useRunDetails } from './useRunDetails';

/** One run: a form while it can be sent, otherwise read-only. `date` defaults to the day the screen opens. */
export function ChecklistFillScreen({ route }: StaticScreenProps<{ checklistId: string; date?: string }>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useBusinessDate();
  const [initialDate] = useState(today);
  const { checklistId, date = initialDate } = route.params;
  const draft = useDraft(CHECKLIST_DRAFT_KIND, getRunId(checklistId, date));
  const query = useRunDetails(checklistId, date);

  const { checklist, site, run } = query.data ?? {};
  const subtitle = [site?.name, formatDate(date, 'medium')].filter(Boolean).join(' · ');
  const isPeriodOpen = isRunPeriodOpen(date, today);

  if (!run && checklist && site && isPeriodOpen && isChecklistScheduled(checklist, date)) {
    const formProps = { checklist, date, subtitle };
    return checklist.onSiteOnly ? <OnSiteRunForm {...formProps} site={site} /> : <RunForm {...formProps} />;
  }

  function renderContent(): ReactNode {
    if (run) return <SentRunContent run={run} draft={draft} />;
    if (!query.data || !draft) return <QueryFallback query={query} skeletonShape="cards" />;

    const reason = t(isPeriodOpen ? 'errors.run_not_scheduled' : 'errors.run_period_closed');
    return (
      <>
        <Notice tone="danger" title={t('checklists.notSent')} text={reason} />
        <AnswerList items={draft.items} answers={draft.answers} />
      </>
    );
  }

  return (
    <Screen
      title={(run ?? draft ?? checklist)?.title ?? t('modules.checklists')}
      subtitle={subtitle}
      actions={draft && <DeleteDraftButton draft={draft} />}
    >
      <ScrollContent>{renderContent()}</ScrollContent>
    </Screen>
  );
}
