import { getRunId, type TodayChecklist } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../data/useFormatters';
import { formatError } from '../../../i18n/formatError';
import type { ChecklistDraft } from '../checklistDraft';
import { RUN_APPEARANCES } from '../runAppearances';
import { useChecklistDrafts } from '../useChecklistDrafts';

/** The drafts that no row of today leads to: those of earlier days, and of checklists that were unassigned. */
export function EarlierDraftList({ todayChecklists }: { todayChecklists: TodayChecklist[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const drafts = useChecklistDrafts(
    (draft) =>
      !todayChecklists.some(({ checklist, date }) => checklist.id === draft.checklistId && date === draft.date),
  );
  if (drafts.length === 0) return null;

  function renderDraft({ checklistId, date, title, queuedSend, refusal }: ChecklistDraft): ReactNode {
    const stateText = refusal ? formatError(t, refusal) : t(queuedSend ? 'checklists.queued' : 'checklists.notSent');

    return (
      <ListRow
        key={getRunId(checklistId, date)}
        {...RUN_APPEARANCES[queuedSend ? 'queued' : 'refused']}
        title={title}
        subtitle={`${formatDate(date, 'medium')} · ${stateText}`}
        hasChevron
        onPress={() => navigation.navigate('ChecklistFill', { checklistId, date })}
      />
    );
  }

  return (
    <Card>
      <Text role="heading" variant="label" tone="neutral">
        {t('checklists.today.earlierDrafts')}
      </Text>
      {drafts.map(renderDraft)}
    </Card>
  );
}
