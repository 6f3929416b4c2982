import { addDays, HOUR_MS } from '@kezek/domain';
import { addSamplePhoto } from '../../../dev/fixtures/photos/addSamplePhoto';
import { createPosition, RESTAURANT_SITE } from '../../../dev/fixtures/positions';
import { BOOL_ITEM, createChecklistFixture, PHOTO_ITEM, TEXT_ITEM } from '../../../tests/support/checklistFixtures';
import { firestore } from '../../../dev/fixtures/emulatorFirestore';
import { findPhoto } from '../photos/photoStorage';

test('stores "No" and trimmed text with the sender', async () => {
  const { business, employee, sendInput } = await createChecklistFixture({ items: [BOOL_ITEM, TEXT_ITEM] });

  await employee.executeCommand('sendChecklistRun', { ...sendInput, answers: { tables: false, notes: ' +3 °C\n' } });

  expect(await business.listDocuments('checklistRuns')).toMatchObject([
    { answers: { tables: false, notes: '+3 °C' }, employeeName: 'Aigerim Sadykova', isLate: false },
  ]);
});

test('marks a send after the due time as late in the summary', async () => {
  const { business, employee, checklist, today, sendInput } = await createChecklistFixture();

  await employee.executeCommand('sendChecklistRun', sendInput, { nowMs: Date.now() + 4 * HOUR_MS });

  expect(await business.listDocuments('checklistSummaries')).toEqual([
    { id: today, isLateByChecklistId: { [checklist.id]: true } },
  ]);
});

test("keeps two checklists in the day's summary", async () => {
  const { business, employee, checklist, today, sendInput } = await createChecklistFixture();
  await business.setDocuments('checklists', [{ ...checklist, id: 'second' }]);

  await employee.executeCommand('sendChecklistRun', sendInput);
  await employee.executeCommand('sendChecklistRun', { ...sendInput, checklistId: 'second' });

  const summary = await business.getDocument('checklistSummaries', today);
  expect(summary.isLateByChecklistId).toEqual({ [checklist.id]: false, second: false });
});

test("completes a draft's own day as late when it is replayed the next day", async () => {
  const { business, employee, today, sendInput } = await createChecklistFixture();

  await employee.executeCommand('sendChecklistRun', sendInput, { nowMs: Date.now() + 24 * HOUR_MS });

  expect(await business.listDocuments('checklistRuns')).toMatchObject([{ date: today, isLate: true }]);
});

test.each([
  ['two days ago', -2, 'run_period_closed'],
  ['tomorrow', 1, 'run_period_closed'],
  ['the day before it was assigned', -1, 'run_not_scheduled'],
])('rejects a run dated %s', async (_description, dayOffset, code) => {
  const { employee, today, sendInput } = await createChecklistFixture();

  const result = employee.executeCommand('sendChecklistRun', { ...sendInput, date: addDays(today, dayOffset) });

  await expect(result).rejects.toMatchObject({ code });
});

test('accepts one of two simultaneous sends and names its sender to the other', async () => {
  const { business, employee, sendInput } = await createChecklistFixture();
  const colleague = await business.addEmployee({ name: 'Marat Ospanov' });

  const results = await Promise.allSettled(
    [employee, colleague].map((sender) => sender.executeCommand('sendChecklistRun', sendInput)),
  );

  const [run] = await business.listDocuments('checklistRuns');
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'run_already_sent', params: { name: run.employeeName } } },
  ]);
});

test('keeps the items of a sent run when the checklist changes', async () => {
  const { business, employee, checklist, sendInput } = await createChecklistFixture();
  await employee.executeCommand('sendChecklistRun', sendInput);

  await business.setDocuments('checklists', [{ ...checklist, items: [TEXT_ITEM] }]);

  expect(await business.listDocuments('checklistRuns')).toMatchObject([{ items: [{ text: 'Tables are wiped' }] }]);
});

test('omits an answer to an item that was removed', async () => {
  const { business, employee, sendInput } = await createChecklistFixture();

  await employee.executeCommand('sendChecklistRun', {
    ...sendInput,
    answers: { tables: true, removed: ['unknown-photo'] },
  });

  const [run] = await business.listDocuments('checklistRuns');
  expect(run.answers).toEqual({ tables: true });
});

test.each([
  ['absent', {}, 'run_incomplete'],
  ['blank', { notes: '  ' }, 'run_incomplete'],
  ['of another type', { notes: true }, 'run_incomplete'],
  ['too long', { notes: 'x'.repeat(1001) }, 'input_too_large'],
])('rejects a text answer that is %s', async (_description, answers, code) => {
  const { employee, sendInput } = await createChecklistFixture({ items: [TEXT_ITEM] });

  await expect(employee.executeCommand('sendChecklistRun', { ...sendInput, answers })).rejects.toMatchObject({ code });
});

describe('position', () => {
  test('rejects an on-site-only run sent from 300 m away', async () => {
    const { employee, sendInput } = await createChecklistFixture({ onSiteOnly: true });

    const result = employee.executeCommand('sendChecklistRun', {
      ...sendInput,
      position: createPosition(RESTAURANT_SITE, 300),
    });

    await expect(result).rejects.toMatchObject({ code: 'run_outside_radius', params: { distanceMeters: 300 } });
  });

  test.each([
    ['absent', null],
    ['mocked', { ...createPosition(RESTAURANT_SITE), mocked: true }],
    ['accurate to 101 m', { ...createPosition(RESTAURANT_SITE), accuracy: 101 }],
  ])('rejects an on-site-only run whose position is %s', async (_description, position) => {
    const { employee, sendInput } = await createChecklistFixture({ onSiteOnly: true });

    const result = employee.executeCommand('sendChecklistRun', { ...sendInput, position });

    await expect(result).rejects.toMatchObject({ code: 'run_position_required' });
  });

  test.each([
    [true, 43.2452],
    [false, null],
  ])('with onSiteOnly %s stores the latitude %s', async (onSiteOnly, lat) => {
    const { business, employee, sendInput } = await createChecklistFixture({ onSiteOnly });

    await employee.executeCommand('sendChecklistRun', { ...sendInput, position: createPosition(RESTAURANT_SITE) });

    expect(await business.listDocuments('checklistRuns')).toMatchObject([{ lat }]);
  });
});

describe('photos', () => {
  test("attaches the sender's photo for everyone who fills checklists", async () => {
    const { business, employee, sendInput } = await createChecklistFixture({ items: [PHOTO_ITEM] });
    const photoId = await addSamplePhoto(business, 'hall', { uploaderId: employee.id });

    await employee.executeCommand('sendChecklistRun', { ...sendInput, answers: { hall: [photoId] } });

    expect(await findPhoto({ firestore, business: business.data }, photoId)).toMatchObject({
      readers: [{ permission: 'checklists.fill' }],
      expiresAtMs: null,
    });
  });

  test("rejects a colleague's photo", async () => {
    const { business, employee, sendInput } = await createChecklistFixture({ items: [PHOTO_ITEM] });
    const photoId = await addSamplePhoto(business, 'hall', { uploaderId: 'colleague' });

    const result = employee.executeCommand('sendChecklistRun', { ...sendInput, answers: { hall: [photoId] } });

    await expect(result).rejects.toMatchObject({ code: 'photo_not_uploaded' });
  });
});
