import { createChecklist, getBusinessDate, type Business, type ChecklistTemplate, type Site } from '@kezek/domain';
import { createPosition, RESTAURANT_SITE } from '../../dev/fixtures/positions';
import { createTestBusiness } from '../../dev/fixtures/TestBusiness';
import { getRelativeTime } from './checklistFixtures';

/** A site `northMeters` north of the seeded restaurant. Its id is its name in kebab case. */
export function buildSite(name: string, northMeters = 0): Site {
  const { lat, lng } = createPosition(RESTAURANT_SITE, northMeters);
  return { ...RESTAURANT_SITE, id: name.toLowerCase().replaceAll(' ', '-'), name, lat, lng };
}

/** A business in the middle of its day, with an inspector and one template that is assigned to each of `sites`. */
export async function createSitesFixture(sites: Site[], overrides: Partial<Business> = {}) {
  const business = await createTestBusiness({
    enabledModules: ['time', 'checklists'],
    dayStartTime: getRelativeTime(-12),
    ...overrides,
  });
  const date = getBusinessDate(Date.now(), business.data);
  const template: ChecklistTemplate = {
    id: 'closing',
    title: 'Closing the hall',
    items: [{ id: 'lights', text: 'Lights are off', type: 'bool' }],
    dueTime: getRelativeTime(3),
    repeat: 'daily',
    weekday: null,
    onSiteOnly: false,
  };
  const [inspector] = await Promise.all([
    business.addEmployee({ roles: ['inspector'] }),
    business.setDocuments('sites', sites),
    business.setDocuments('checklistTemplates', [template]),
    business.setDocuments(
      'checklists',
      sites.map(({ id }) => createChecklist(template, id, date)),
    ),
  ]);

  function sendRun(siteId: string) {
    const checklistId = createChecklist(template, siteId, date).id;
    return inspector.executeCommand('sendChecklistRun', {
      checklistId,
      date,
      answers: { lights: true },
      position: null,
    });
  }

  return { business, inspector, template, sendRun };
}
