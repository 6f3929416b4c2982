export const siteScreens = { SiteMap: (): null => null };
export const SiteReminderSettings = (): null => null;
export const useSiteReminders = (): void => undefined;
