export { AlertHost } from './AlertHost';
export { AlertSettings } from './AlertSettings';
export { AlertsScreen } from './AlertsScreen';
export { NotificationPrompt } from './NotificationPermissionRow';
