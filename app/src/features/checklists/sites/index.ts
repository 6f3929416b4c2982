import { SiteEditorScreen } from './editor/SiteEditorScreen';
import { SiteListScreen } from './list/SiteListScreen';
import { SiteMapScreen } from './SiteMapScreen';
import { TemplateEditorScreen } from './templates/TemplateEditorScreen';
import { TemplateListScreen } from './templates/TemplateListScreen';

export { SiteReminderSettings } from './reminders/SiteReminderSettings';
export { useSiteReminders } from './reminders/useSiteReminders';

export const siteScreens = {
  SiteMap: SiteMapScreen,
  SiteList: SiteListScreen,
  SiteEditor: SiteEditorScreen,
  ChecklistTemplates: TemplateListScreen,
  ChecklistTemplateEditor: TemplateEditorScreen,
};
