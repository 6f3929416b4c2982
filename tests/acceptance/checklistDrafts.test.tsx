import { DAY_MS } from '@kezek/domain';
import { waitFor } from '@testing-library/react-native';
import { firestore } from '../../dev/fixtures/emulatorFirestore';
import { createPosition, RESTAURANT_SITE } from '../../dev/fixtures/positions';
import { getPhotoCollection } from '../../functions/src/photos/photoStorage';
import { BOOL_ITEM, createChecklistFixture, PHOTO_ITEM, TEXT_ITEM } from '../support/checklistFixtures';
import { openChecklist } from '../support/openChecklist';
import { launchApp } from '../support/TestPhone';

async function createOpenChecklistFixture(overrides = {}) {
  const fixture = await createChecklistFixture(overrides);
  const phone = await launchApp(fixture.employee);
  await openChecklist(phone);
  return { ...fixture, phone };
}

async function queueOfflineSend(phone) {
  await phone.pressControl('Yes: Tables are wiped');
  phone.disconnect();
  await phone.pressControl('Send');
  await phone.screen.findByText('It will be sent when the app is open and has a connection.');
}

/** The app reopens its last section, which is Today. */
async function restartAndReopenChecklist(phone) {
  await phone.waitUntilCached('"lastSection":"Checklists"');
  await phone.restart();
  await phone.pressControl(/^Closing the hall/);
}

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

test('restores 5 answers and 2 photos after the app is killed', async () => {
  const boolItems = ['A', 'B', 'C', 'D'].map((id) => ({ id, type: 'bool', text: id }));
  const { phone } = await createOpenChecklistFixture({ items: [...boolItems, TEXT_ITEM, PHOTO_ITEM] });
  for (const label of ['Yes: A', 'No: B', 'Yes: C', 'No: D']) await phone.pressControl(label);
  await phone.fillField('Notes', 'Order napkins');
  await phone.pressControl('Camera');
  await phone.pressControl('Gallery');
  await phone.findControl('Photo 2 of 2');

  await restartAndReopenChecklist(phone);

  const checkedOptions = await phone.screen.findAllByRole('radio', { checked: true });
  expect(checkedOptions.map(({ props }) => props.accessibilityLabel)).toEqual(['Yes: A', 'No: B', 'Yes: C', 'No: D']);
  expect(phone.screen.getByLabelText('Notes')).toHaveDisplayValue('Order napkins');
  expect(phone.screen.getAllByLabelText(/^Photo \d of 2$/)).toHaveLength(2);
  expect(phone.fakes.photos.fileUrisByPhotoId.size).toBe(2);
});

test('keeps a photo whose removal was undone after the app is killed', async () => {
  const { phone } = await createOpenChecklistFixture({ items: [PHOTO_ITEM] });
  await phone.pressControl('Camera');
  await phone.pressControl('Remove photo 1');
  await phone.pressControl('Undo');

  await restartAndReopenChecklist(phone);

  expect(await phone.findControl('Photo 1 of 1')).toBeOnTheScreen();
  expect(phone.fakes.photos.fileUrisByPhotoId.size).toBe(1);
});

test('adds the photo of a pick during which the system ended the app', async () => {
  const { phone } = await createOpenChecklistFixture({ items: [PHOTO_ITEM] });
  const launchCamera = jest.spyOn(phone.fakes.photos, 'launchCamera').mockReturnValue(new Promise(() => undefined));
  await phone.pressControl('Camera');
  await waitFor(() => expect(launchCamera).toHaveBeenCalled());
  phone.fakes.photos.pendingSelection = ['hall'];

  await restartAndReopenChecklist(phone);

  expect(await phone.findControl('Photo 1 of 1')).toBeOnTheScreen();
});

test('sends one run with 6 photos when the connection drops after photo 3', async () => {
  const { business, phone } = await createOpenChecklistFixture({ items: [BOOL_ITEM, PHOTO_ITEM] });
  const { photos } = phone.fakes;
  const readFile = photos.readFile.bind(photos);
  let uploadCount = 0;
  jest.spyOn(photos, 'readFile').mockImplementation((photoId, variant) => {
    if (variant === 'full' && ++uploadCount === 4) phone.disconnect();
    return readFile(photoId);
  });
  photos.gallerySelection = Array(6).fill('sink');
  await phone.findControl('Gallery');
  phone.disconnect();
  await phone.pressControl('Gallery');
  await phone.findControl('Photo 6 of 6');
  await queueOfflineSend(phone);

  phone.reconnect();
  await phone.findControl('Upload photo 6 again');
  const uploadedBeforeDrop = phone.screen.getAllByLabelText(/is uploaded$/);
  phone.reconnect();

  await phone.screen.findByText('Sent on time');
  const runs = await business.listDocuments('checklistRuns');
  expect(uploadedBeforeDrop).toHaveLength(3);
  expect(runs.map(({ photoIds }) => photoIds.length)).toEqual([6]);
  expect((await getPhotoCollection({ firestore, business: business.data }).get()).size).toBe(6);
});

test('sends a queued on-site run after a restart, with the position at which Send was pressed', async () => {
  const { business, phone } = await createOpenChecklistFixture({ onSiteOnly: true });
  await phone.findControl('Send');
  phone.fakes.location.setReading({ position: createPosition(RESTAURANT_SITE) });
  await queueOfflineSend(phone);
  phone.fakes.location.setReading({ position: createPosition(RESTAURANT_SITE, 5000) });
  await phone.restart();

  phone.reconnect();

  await waitFor(async () => expect(await business.listDocuments('checklistRuns')).toMatchObject([{ lat: 43.2452 }]));
});

test('reports success when a send whose reply was lost is replayed', async () => {
  const { phone } = await createOpenChecklistFixture();
  await phone.pressControl('Yes: Tables are wiped');
  phone.proxies.functions.setMode('dropReplies');
  await phone.pressControl('Send');
  await phone.screen.findByText(/^No connection/);

  phone.reconnect();

  expect(await phone.screen.findByText('“Closing the hall” is sent')).toBeOnTheScreen();
});

test('tells the second sender who sent the run and keeps their answers', async () => {
  const { business, phone, sendInput } = await createOpenChecklistFixture({ items: [BOOL_ITEM, TEXT_ITEM] });
  const colleague = await business.addEmployee({ name: 'Marat Ospanov' });
  await phone.fillField('Notes', 'Order napkins');
  await queueOfflineSend(phone);
  await colleague.executeCommand('sendChecklistRun', { ...sendInput, answers: { tables: false, notes: 'All fine' } });

  phone.reconnect();

  await phone.screen.findByText('Your own answers stay on this phone.');
  expect(phone.screen.getByText('Already sent by Marat Ospanov')).toBeOnTheScreen();
  expect(phone.screen.getByText('Order napkins')).toBeOnTheScreen();
  expect(await business.listDocuments('checklistRuns')).toMatchObject([{ answers: { notes: 'All fine' } }]);
});

test('keeps the draft editable and says why when a replay is refused', async () => {
  const { business, checklist, phone } = await createOpenChecklistFixture();
  await queueOfflineSend(phone);
  await business.setDocuments('checklists', [{ ...checklist, items: [BOOL_ITEM, TEXT_ITEM] }]);

  phone.reconnect();

  expect(await phone.screen.findByText(/^The checklist has changed/)).toBeOnTheScreen();
  expect(await phone.findControl('Yes: Tables are wiped')).toBeChecked();
});

test("completes the draft's own day as late when the business day changes before the replay", async () => {
  const { business, employee } = await createChecklistFixture({ assignedDaysAgo: 3 });
  // These zones have the same wall-clock time, one day apart.
  await business.update({ timezone: 'Pacific/Honolulu' });
  const phone = await launchApp(employee);
  await openChecklist(phone);
  await queueOfflineSend(phone);
  await business.update({ timezone: 'Pacific/Kiritimati' });

  phone.reconnect();

  expect(await phone.screen.findByText('Sent late')).toBeOnTheScreen();
  await phone.pressControl('Back');
  expect(await phone.screen.findByText('0 of 1 sent')).toBeOnTheScreen();
});

test("lists the new day's checklist beside yesterday's draft on a day that starts offline", async () => {
  const { phone } = await createOpenChecklistFixture();
  await phone.pressControl('Yes: Tables are wiped');
  await phone.waitUntilCached('"lastSection":"Checklists"');
  await phone.waitUntilCached('Tables are wiped');
  await phone.waitUntilCached('radiusM');
  phone.disconnect();
  await phone.kill();

  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + DAY_MS);
  phone.launch();

  expect(await phone.screen.findByText('Unsent drafts')).toBeOnTheScreen();
  expect(phone.screen.getByText(/^Due \d\d:\d\d$/)).toBeOnTheScreen();
});

test('deletes the file of a removed photo when the next session starts', async () => {
  const { phone } = await createOpenChecklistFixture({ items: [PHOTO_ITEM] });
  await phone.pressControl('Camera');
  await phone.pressControl('Remove photo 1');

  await phone.restart();

  await waitFor(() => expect(phone.fakes.photos.fileUrisByPhotoId.size).toBe(0));
});
