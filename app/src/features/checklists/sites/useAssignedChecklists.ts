import { OPEN_END_DATE, type Checklist } from '@kezek/domain';
import { useLiveQuery, type LiveQuery } from '../../../data/queries/useLiveQuery';

/** One checklist for each pair of a site and a template assigned to it, whether or not it is due today. */
export function useAssignedChecklists(): LiveQuery<Checklist[]> {
  return useLiveQuery({ collection: 'checklists', where: [['endDate', '==', OPEN_END_DATE]] });
}
