import { createChecklist, getBusinessDate, type ChecklistDefinition } from '@kezek/domain';
import { createPosition, RESTAURANT_SITE } from '../../dev/fixtures/positions';
import type { Scenario } from './Scenario';

const DEFINITION: ChecklistDefinition = {
  title: 'Kiosk round',
  items: [{ id: 'shutter', text: 'The shutter is locked', type: 'bool' }],
  dueTime: '22:00',
  repeat: 'daily',
  weekday: null,
  onSiteOnly: true,
};

export const siteScenario: Scenario = {
  async runEveryOperation({ staff: { inspector } }, driver) {
    const { templateId } = await driver.executeCommand(inspector, 'saveChecklistTemplate', {
      templateId: null,
      definition: DEFINITION,
    });
    const { siteId } = await driver.executeCommand(inspector, 'saveSite', {
      siteId: null,
      name: 'Kiosk',
      center: { lat: 43.25, lng: 76.95 },
      radiusM: 60,
      templateIds: [templateId],
    });
    await driver.executeCommand(inspector, 'saveChecklistTemplate', {
      templateId,
      definition: { ...DEFINITION, dueTime: '21:00' },
    });
    await driver.executeCommand(inspector, 'archiveSite', { siteId });
    await driver.executeCommand(inspector, 'deleteChecklistTemplate', { templateId });
  },

  async addScale({ business, nowMs }) {
    const template = { ...DEFINITION, id: 'kiosk-round' };
    const date = getBusinessDate(nowMs, business.data);
    const sites = Array.from({ length: 200 }, (_, index) => {
      const { lat, lng } = createPosition(RESTAURANT_SITE, 1000 + 500 * Math.floor(index / 15), 500 * (index % 15));
      return { ...RESTAURANT_SITE, id: `kiosk-${index + 1}`, name: `Kiosk ${index + 1}`, lat, lng };
    });

    await Promise.all([
      business.setDocuments('sites', sites),
      business.setDocuments('checklistTemplates', [template]),
      business.setDocuments(
        'checklists',
        sites.map(({ id }) => createChecklist(template, id, date)),
      ),
    ]);
  },
};
