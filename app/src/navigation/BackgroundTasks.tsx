import { useOrphanedPhotoCleanup } from '../common/photos/usePhotoUploader';
import { useChecklistReplay } from '../features/checklists';
import { useSiteReminders } from '../features/checklists/sites';
import { useTaskSync } from '../features/tasks';
import { useShiftEffects } from '../features/time';

/** Runs the work that modules do whichever screen is open. */
export function BackgroundTasks(): null {
  useShiftEffects();
  useChecklistReplay();
  useSiteReminders();
  useTaskSync();
  useOrphanedPhotoCleanup();
  return null;
}
