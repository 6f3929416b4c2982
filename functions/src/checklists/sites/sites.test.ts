import { getInstant, isChecklistScheduled, listDates } from '@kezek/domain';
import { createTestBusiness } from '../../../../dev/fixtures/TestBusiness';
import { buildSite } from '../../../../tests/support/siteFixtures';

const SITE_DETAILS = { name: 'Terrace', center: { lat: 43.25, lng: 76.95 }, radiusM: 80, templateIds: null };
const DEFINITION = {
  title: 'Closing',
  items: [{ id: 'lights', text: 'Lights are off', type: 'bool' }],
  dueTime: '23:00',
  repeat: 'daily',
  weekday: null,
  onSiteOnly: false,
};

/** 1 March 2027 is a Monday. */
function getMarchClock(dayOfMonth) {
  return { nowMs: getInstant(`2027-03-0${dayOfMonth}`, '12:00', 'Asia/Almaty') };
}

async function createInspectorFixture(overrides?) {
  const business = await createTestBusiness(overrides);
  const inspector = await business.addEmployee({ roles: ['inspector'] });
  return {
    business,
    inspector,
    saveSite: (changes?, options?) =>
      inspector.executeCommand('saveSite', { ...SITE_DETAILS, siteId: null, ...changes }, options),
    createTemplate: (changes?) =>
      inspector.executeCommand('saveChecklistTemplate', {
        templateId: null,
        definition: { ...DEFINITION, ...changes },
      }),
  };
}

/** A template assigned on Monday the 1st. The returned commands run on Wednesday the 3rd. */
async function createAssignmentFixture(definitionChanges?) {
  const { business, inspector, saveSite, createTemplate } = await createInspectorFixture();
  const { templateId } = await createTemplate(definitionChanges);
  const { siteId } = await saveSite({ templateIds: [templateId] }, getMarchClock(1));
  const [{ id: checklistId }] = await business.listDocuments('checklists');
  const executeCommand = (name, input) => inspector.executeCommand(name, input, getMarchClock(3));

  /** The checklists due on each day from 27 February to 10 March. */
  async function listDueChecklists() {
    const checklists = await business.listDocuments('checklists');
    return listDates({ startDate: '2027-02-27', endDate: '2027-03-10' }).flatMap((date) =>
      checklists
        .filter((checklist) => isChecklistScheduled(checklist, date))
        .map((checklist) => ({ ...checklist, dayOfMonth: Number(date.slice(-2)) })),
    );
  }

  return {
    business,
    siteId,
    templateId,
    checklistId,
    executeCommand,
    assignTemplates: (templateIds) => executeCommand('saveSite', { ...SITE_DETAILS, siteId, templateIds }),
    editTemplate: (changes) =>
      executeCommand('saveChecklistTemplate', { templateId, definition: { ...DEFINITION, ...changes } }),
    sendRun: () =>
      executeCommand('sendChecklistRun', {
        checklistId,
        date: '2027-03-03',
        answers: { lights: true },
        position: null,
      }),
    listDueDays: async () => (await listDueChecklists()).map(({ dayOfMonth }) => dayOfMonth),
    listTodayChecklists: async () => (await listDueChecklists()).filter(({ dayOfMonth }) => dayOfMonth === 3),
  };
}

describe('saveSite', () => {
  test('creates a site with a trimmed name where only Time is enabled', async () => {
    const { business, inspector, saveSite } = await createInspectorFixture({ enabledModules: ['time'] });

    const { siteId } = await saveSite({ name: '  Terrace ' });

    expect(await business.listDocuments('sites')).toEqual([
      { id: siteId, name: 'Terrace', lat: 43.25, lng: 76.95, radiusM: 80, createdBy: inspector.id, isArchived: false },
    ]);
  });

  test.each([
    [{ radiusM: 19 }, 'invalid_input'],
    [{ radiusM: 1001 }, 'input_too_large'],
    [{ name: '  ' }, 'invalid_input'],
    [{ siteId: 'unknown' }, 'not_found'],
    [{ templateIds: [] }, 'module_disabled'],
  ])('rejects %j with %s where only Time is enabled', async (changes, code) => {
    const { saveSite } = await createInspectorFixture({ enabledModules: ['time'] });

    await expect(saveSite(changes)).rejects.toMatchObject({ code });
  });

  test('rejects a manager', async () => {
    const manager = await (await createTestBusiness()).addEmployee({ roles: ['manager'] });

    const result = manager.executeCommand('saveSite', { ...SITE_DETAILS, siteId: null });

    await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
  });

  test('rejects the 301st site', async () => {
    const { business, saveSite } = await createInspectorFixture();
    await business.setDocuments(
      'sites',
      Array.from({ length: 300 }, (_, index) => buildSite(`Site ${index}`)),
    );

    await expect(saveSite()).rejects.toMatchObject({ code: 'site_limit_reached' });
  });

  test('rejects an archived site', async () => {
    const { siteId, templateId, executeCommand, assignTemplates } = await createAssignmentFixture();
    await executeCommand('archiveSite', { siteId });

    await expect(assignTemplates([templateId])).rejects.toMatchObject({ code: 'site_is_archived' });
  });

  test('ignores a template that has been deleted', async () => {
    const { business, saveSite } = await createInspectorFixture();

    await saveSite({ templateIds: ['deleted'] });

    expect(await business.listDocuments('checklists')).toEqual([]);
  });
});

describe('assignment', () => {
  test('makes nothing due before the day of assignment', async () => {
    const { listDueDays } = await createAssignmentFixture();

    expect(await listDueDays()).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  test('starts on the next day when the due time has passed', async () => {
    const { listDueDays } = await createAssignmentFixture({ dueTime: '11:59' });

    expect(await listDueDays()).toEqual([2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  test('keeps one checklist when a site is saved again before the assignment starts', async () => {
    const { business, saveSite, createTemplate } = await createInspectorFixture();
    const { templateId } = await createTemplate({ dueTime: '10:00' });
    const { siteId } = await saveSite({ templateIds: [templateId] }, getMarchClock(1));

    await saveSite({ siteId, templateIds: [templateId] }, getMarchClock(1));

    expect(await business.listDocuments('checklists')).toMatchObject([
      { startDate: '2027-03-02', endDate: '9999-12-31' },
    ]);
  });

  test('is unchanged when templateIds is null', async () => {
    const { assignTemplates, listDueDays } = await createAssignmentFixture();

    await assignTemplates(null);

    expect(await listDueDays()).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  test.each([
    ['unassigning', ({ assignTemplates }) => assignTemplates([])],
    ['archiving the site', ({ executeCommand, siteId }) => executeCommand('archiveSite', { siteId })],
    [
      'deleting the template',
      ({ executeCommand, templateId }) => executeCommand('deleteChecklistTemplate', { templateId }),
    ],
  ])('keeps only past days after %s', async (_description, endAssignment) => {
    const fixture = await createAssignmentFixture();

    await endAssignment(fixture);

    expect(await fixture.listDueDays()).toEqual([1, 2]);
  });

  test("keeps today's sent run after unassigning", async () => {
    const { sendRun, assignTemplates, listDueDays } = await createAssignmentFixture();
    await sendRun();

    await assignTemplates([]);

    expect(await listDueDays()).toEqual([1, 2, 3]);
  });

  test('does not repeat a sent run when the template is assigned again on the same day', async () => {
    const { checklistId, templateId, sendRun, assignTemplates, listTodayChecklists } = await createAssignmentFixture();
    await sendRun();
    await assignTemplates([]);

    await assignTemplates([templateId]);

    expect(await listTodayChecklists()).toMatchObject([{ id: checklistId, endDate: '9999-12-31' }]);
  });
});

describe('saveChecklistTemplate', () => {
  test("changes the content of today's checklist in place", async () => {
    const { checklistId, editTemplate, listTodayChecklists } = await createAssignmentFixture();

    await editTemplate({ title: 'Closing the bar', dueTime: '21:00' });

    expect(await listTodayChecklists()).toMatchObject([
      { id: checklistId, title: 'Closing the bar', dueTime: '21:00' },
    ]);
  });

  test.each([
    ['daily', 'Fridays', {}, { repeat: 'weekly', weekday: 5 }, [1, 2, 5]],
    ['daily', 'Wednesdays', {}, { repeat: 'weekly', weekday: 3 }, [1, 2, 3, 10]],
    ['Mondays', 'daily', { repeat: 'weekly', weekday: 1 }, {}, [1, 3, 4, 5, 6, 7, 8, 9, 10]],
    [
      'Mondays',
      'daily, already past due',
      { repeat: 'weekly', weekday: 1 },
      { dueTime: '10:00' },
      [1, 4, 5, 6, 7, 8, 9, 10],
    ],
  ])('keeps past days when the schedule changes from %s to %s', async (_from, _to, initial, changes, expected) => {
    const { editTemplate, listDueDays } = await createAssignmentFixture(initial);

    await editTemplate(changes);

    expect(await listDueDays()).toEqual(expected);
  });

  test("keeps today's sent run when the schedule changes", async () => {
    const { checklistId, sendRun, editTemplate, listTodayChecklists } = await createAssignmentFixture();
    await sendRun();

    await editTemplate({ repeat: 'weekly', weekday: 5 });

    expect(await listTodayChecklists()).toMatchObject([{ id: checklistId }]);
  });

  test('leaves one checklist a day when a schedule change is reverted', async () => {
    const { editTemplate, listDueDays } = await createAssignmentFixture();
    await editTemplate({ repeat: 'weekly', weekday: 3 });

    await editTemplate({});

    expect(await listDueDays()).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
  });

  test('does not assign the template again to a site that dropped it today', async () => {
    const { sendRun, assignTemplates, editTemplate, listDueDays } = await createAssignmentFixture();
    await sendRun();
    await assignTemplates([]);

    await editTemplate({ title: 'Closing the bar' });

    expect(await listDueDays()).toEqual([1, 2, 3]);
  });

  test.each([
    ['no items', { items: [] }],
    ['a repeated item id', { items: [DEFINITION.items[0], DEFINITION.items[0]] }],
    ['a weekly schedule with no weekday', { repeat: 'weekly' }],
    ['the due time 24:00', { dueTime: '24:00' }],
  ])('rejects %s', async (_description, changes) => {
    const { createTemplate } = await createInspectorFixture();

    await expect(createTemplate(changes)).rejects.toMatchObject({ code: 'invalid_input' });
  });

  test('rejects the 101st template', async () => {
    const { business, createTemplate } = await createInspectorFixture();
    await business.setDocuments(
      'checklistTemplates',
      Array.from({ length: 100 }, (_, index) => ({ ...DEFINITION, id: `template-${index}` })),
    );

    await expect(createTemplate()).rejects.toMatchObject({ code: 'template_limit_reached' });
  });
});
