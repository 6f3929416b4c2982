import { useHasPermission, useSession } from '../../../../data/session/sessionContexts';
import { useDevicePermission, type DevicePermissionState } from '../../../../data/useDevicePermission';
import { usePreferences } from '../../../../data/usePreferences';
import { useServices } from '../../../../services/Services';

interface ReminderAccess {
  /** The module is enabled, and both the business and the employee have turned reminders on. */
  isSwitchedOn: boolean;
  backgroundPermission: DevicePermissionState;
}

export function useReminderAccess(): ReminderAccess {
  const { business } = useSession();
  const { siteRemindersOn = false } = usePreferences();
  const hasChecklists = useHasPermission('checklists.fill');

  return {
    isSwitchedOn: hasChecklists && business.siteRemindersAllowed && siteRemindersOn,
    backgroundPermission: useDevicePermission('backgroundLocation', useServices().geofences),
  };
}
