import { CommandError, isPermissionEnabled, THREAD_PERMISSIONS, type Business, type ThreadType } from '@kezek/domain';

/** The message routes serve three modules, so the router's own check passes if any one of them is enabled. */
export function assertThreadTypeEnabled(business: Business, threadType: ThreadType): void {
  if (!isPermissionEnabled(business, THREAD_PERMISSIONS[threadType])) {
    throw new CommandError('module_disabled', `The module of threadType "${threadType}" is not enabled.`);
  }
}
