import { compareNames, type ChecklistTemplate } from '@kezek/domain';
import { combineQueries } from '../../../../data/queries/combineQueries';
import { useLiveQuery, type LiveQuery } from '../../../../data/queries/useLiveQuery';

/** Sorted by title. */
export function useChecklistTemplates(): LiveQuery<ChecklistTemplate[]> {
  return combineQueries([useLiveQuery({ collection: 'checklistTemplates' })], (templates) =>
    [...templates].sort((first, second) => compareNames(first.title, second.title)),
  );
}
