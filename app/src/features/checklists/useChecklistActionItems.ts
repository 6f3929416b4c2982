import { getRunId, HOUR_MS, isOnShift, isRunPeriodOpen, type TodayChecklist } from '@kezek/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ActionItem } from '../../common/ActionItem';
import { useSession } from '../../data/session/sessionContexts';
import { useBusinessDate, useNow } from '../../data/useNow';
import { useStaffProfiles } from '../../data/useStaffProfiles';
import { RUN_APPEARANCES } from './runAppearances';
import { useChecklistDrafts } from './useChecklistDrafts';
import { useTodayChecklists } from './useTodayChecklists';

const DUE_SOON_MS = HOUR_MS;

/** Each refused send, and for an employee on shift one item for all that is overdue and one for all that is due soon. */
export function useChecklistActionItems(): ActionItem[] {
  const { t } = useTranslation();
  const { business, employee } = useSession();
  const navigation = useNavigation();
  const nowMs = useNow();
  const today = useBusinessDate();
  const profile = useStaffProfiles().data?.find(({ id }) => id === employee.id);
  const submittedDrafts = useChecklistDrafts((draft) => draft.queuedSend !== null || draft.refusal !== null);
  const checklists = useTodayChecklists().data;
  if (!checklists) return [];

  function buildDueItems(status: 'overdue' | 'pending', dueChecklists: TodayChecklist[]): ActionItem[] {
    const [first, ...others] = dueChecklists.filter((candidate) => candidate.status === status);
    if (!first) return [];

    const { checklist, date } = first;
    const isSingle = others.length === 0;
    return [
      {
        ...RUN_APPEARANCES[status],
        id: `checklists-${status}`,
        urgency: status === 'overdue' ? 'high' : 'normal',
        since: first.dueAt,
        title: isSingle ? checklist.title : t('checklists.home.checklistCount', { count: others.length + 1 }),
        subtitle: t(status === 'overdue' ? 'checklists.overdueSince' : 'checklists.dueAt', { time: checklist.dueTime }),
        action: t(isSingle ? 'checklists.home.fillIn' : 'common.open'),
        onPress: () =>
          isSingle
            ? navigation.navigate('ChecklistFill', { checklistId: checklist.id, date })
            : navigation.navigate('Checklists'),
      },
    ];
  }

  const refusalItems = submittedDrafts
    .filter(({ refusal, date }) => refusal && refusal.code !== 'run_already_sent' && isRunPeriodOpen(date, today))
    .map(({ checklistId, date, title }): ActionItem => ({
      ...RUN_APPEARANCES.refused,
      id: `checklist-${getRunId(checklistId, date)}`,
      urgency: 'high',
      since: 0,
      title,
      subtitle: t('checklists.notSent'),
      action: t('common.open'),
      onPress: () => navigation.navigate('ChecklistFill', { checklistId, date }),
    }));
  if (!profile || !isOnShift({ business, nowMs }, profile)) return refusalItems;

  const submittedRunIds = submittedDrafts.map(({ checklistId, date }) => getRunId(checklistId, date));
  const dueChecklists = checklists.filter(
    ({ checklist, date, dueAt }) =>
      dueAt - nowMs <= DUE_SOON_MS && !submittedRunIds.includes(getRunId(checklist.id, date)),
  );
  return [...refusalItems, ...buildDueItems('overdue', dueChecklists), ...buildDueItems('pending', dueChecklists)];
}
