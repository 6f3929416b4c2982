import type { Navigator } from '../../common/NotificationPresenter';

export const AlertsScreen = (): null => null;
export const AlertSettings = (): null => null;
export const NotificationPrompt = (): null => null;
export const AlertHost = (_props: { navigator: Navigator }): null => null;
