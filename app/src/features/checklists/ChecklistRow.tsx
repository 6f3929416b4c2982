import { getRunId, listUnansweredItems, type TodayChecklist } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useDraft } from '../../data/drafts/useDraft';
import { useFormatters } from '../../data/useFormatters';
import { formatError } from '../../i18n/formatError';
import { CHECKLIST_DRAFT_KIND } from './checklistDraft';
import { RUN_APPEARANCES } from './runAppearances';

/** One of today's checklists, inside a card: `<ChecklistRow {...todayChecklist} />`. A tap opens it. */
export const ChecklistRow = memo(function ChecklistRow({ checklist, date, run, status }: TodayChecklist): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useNavigation();
  const draft = useDraft(CHECKLIST_DRAFT_KIND, getRunId(checklist.id, date));

  function describeState(): { state: keyof typeof RUN_APPEARANCES; details: (string | false)[] } {
    if (run) {
      const sentText = t('checklists.sentBy', { time: formatTime(run.sentAt), name: run.employeeName.split(' ')[0] });
      return { state: 'done', details: [sentText, run.isLate && t('checklists.lateDetail')] };
    }
    if (draft?.queuedSend) return { state: 'queued', details: [t('checklists.queued')] };
    if (draft?.refusal) return { state: 'refused', details: [t('checklists.notSent'), formatError(t, draft.refusal)] };

    const dueText = t(status === 'overdue' ? 'checklists.overdueSince' : 'checklists.dueAt', {
      time: checklist.dueTime,
    });
    if (!draft) return { state: status, details: [dueText, checklist.onSiteOnly && t('checklists.onSiteOnlyDetail')] };

    const total = checklist.items.length;
    const answered = total - listUnansweredItems(checklist.items, draft.answers).length;
    return { state: status, details: [dueText, t('checklists.draftDetail', { answered, total })] };
  }

  const { state, details } = describeState();
  return (
    <ListRow
      {...RUN_APPEARANCES[state]}
      title={checklist.title}
      subtitle={details.filter(Boolean).join(' · ')}
      hasChevron
      onPress={() => navigation.navigate('ChecklistFill', { checklistId: checklist.id, date })}
    />
  );
});
