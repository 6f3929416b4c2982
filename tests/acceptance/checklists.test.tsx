import { fireEvent, waitFor } from '@testing-library/react-native';
import { addSamplePhoto } from '../../dev/fixtures/photos/addSamplePhoto';
import { createPosition, RESTAURANT_SITE } from '../../dev/fixtures/positions';
import {
  BOOL_ITEM,
  createChecklistFixture,
  getRelativeTime,
  PHOTO_ITEM,
  TEXT_ITEM,
} from '../support/checklistFixtures';
import { openChecklist } from '../support/openChecklist';
import { launchApp } from '../support/TestPhone';

async function launchChecklist(overrides, configureFakes?) {
  const { employee } = await createChecklistFixture(overrides);
  const phone = await launchApp(employee, configureFakes);
  await openChecklist(phone);
  return phone;
}

async function launchAnalytics(business) {
  const phone = await launchApp(await business.addEmployee({ roles: ['inspector'], name: 'Olga Petrenko' }));
  await phone.pressControl('Checklists');
  await phone.pressControl('Site analytics');
  return phone;
}

describe('Today', () => {
  async function launchTodayWithThreeSites() {
    const { business, employee, checklist } = await createChecklistFixture();
    await business.setDocuments('sites', [
      { ...RESTAURANT_SITE, id: 'a', name: 'Warehouse', lat: createPosition(RESTAURANT_SITE, 200).lat },
      { ...RESTAURANT_SITE, id: 'b', name: 'Bakery', lat: createPosition(RESTAURANT_SITE, 1500).lat },
    ]);
    await business.setDocuments('checklists', [{ ...checklist, id: 'ovens', siteId: 'b', title: 'Ovens' }]);
    const phone = await launchApp(employee, ({ location }) =>
      location.setReading({ position: createPosition(RESTAURANT_SITE) }),
    );
    await phone.pressControl('Checklists');
    return phone;
  }

  test('lists the other sites by name with their distances', async () => {
    const { screen } = await launchTodayWithThreeSites();

    const [firstRow, secondRow] = await screen.findAllByRole('button', { name: /\d k?m$/ });

    expect(firstRow).toHaveTextContent(/^Bakery.*1\.5 km$/);
    expect(secondRow).toHaveTextContent(/^Warehouse.*200 m$/);
  });

  test("shows another site's checklists when it is selected", async () => {
    const phone = await launchTodayWithThreeSites();

    await phone.pressControl(/^Bakery/);

    expect(await phone.screen.findByText('Ovens')).toBeOnTheScreen();
  });
});

describe('Fill', () => {
  test('sends an overdue checklist from Home as late, with "No" as its answer', async () => {
    const { employee } = await createChecklistFixture({ dueTime: getRelativeTime(-1) });
    const phone = await launchApp(employee);

    await phone.pressControl('Fill in: Closing the hall');
    await phone.pressControl('No: Tables are wiped');
    await phone.pressControl('Send');

    expect(await phone.screen.findByText('Sent late')).toBeOnTheScreen();
  });

  test('marks each unanswered item when Send is pressed', async () => {
    const phone = await launchChecklist({ items: [BOOL_ITEM, TEXT_ITEM, PHOTO_ITEM] });
    await phone.pressControl('No: Tables are wiped');

    await phone.pressControl('Send');

    await phone.screen.findByText('2 items still need an answer');
    expect(phone.screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual([
      'Write an answer',
      'Add a photo',
    ]);
  });

  test('locks the items and keeps their answers when the employee leaves the radius', async () => {
    const phone = await launchChecklist({ onSiteOnly: true });
    await phone.pressControl('Yes: Tables are wiped');

    phone.fakes.location.setReading({ position: createPosition(RESTAURANT_SITE, 150) });

    expect(await phone.screen.findByRole('radio', { name: 'Yes: Tables are wiped', disabled: true })).toBeChecked();
  });

  test('sends an on-site checklist after the fix is lost indoors', async () => {
    const phone = await launchChecklist({ onSiteOnly: true });
    await phone.findControl('Send');

    phone.fakes.location.setReading({ position: { ...createPosition(RESTAURANT_SITE, 400), accuracy: 900 } });
    await phone.findControl('Retry');
    await phone.pressControl('Yes: Tables are wiped');
    await phone.pressControl('Send');

    expect(await phone.screen.findByText('Sent on time')).toBeOnTheScreen();
  });

  test('disables Send for an on-site checklist when location is denied', async () => {
    const phone = await launchChecklist({ onSiteOnly: true }, ({ location }) => (location.permissionStatus = 'denied'));

    expect(await phone.screen.findByRole('button', { name: 'Send', disabled: true })).toHaveTextContent(
      /needs your position/,
    );
  });
});

describe('photos', () => {
  test('adds a photo from the gallery when the camera is denied', async () => {
    const phone = await launchChecklist({ items: [PHOTO_ITEM] }, ({ photos }) => (photos.permissionStatus = 'denied'));
    await phone.pressControl('Camera');
    await phone.screen.findByText('The camera is not allowed. Use the gallery.');

    await phone.pressControl('Gallery');

    expect(await phone.findControl('Photo 1 of 1')).toBeOnTheScreen();
  });

  test('uploads a failed photo on Retry', async () => {
    const phone = await launchChecklist({ items: [PHOTO_ITEM] });
    jest.spyOn(phone.fakes.photos, 'readFile').mockRejectedValueOnce(new Error('EIO'));
    await phone.pressControl('Camera');

    await phone.pressControl('Upload photo 1 again');

    expect(await phone.screen.findByLabelText('Photo 1 is uploaded')).toBeOnTheScreen();
  });

  test('loads a photo again on Retry in the viewer', async () => {
    const phone = await launchChecklist({ items: [PHOTO_ITEM] });
    const findFullImage = () => waitFor(() => phone.screen.UNSAFE_getAllByProps({ contentFit: 'contain' })[0]);
    await phone.pressControl('Camera');
    await phone.pressControl('Photo 1 of 1');
    fireEvent(await findFullImage(), 'error');

    await phone.pressControl('Retry');

    await findFullImage();
    expect(phone.screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });

  test('adds 10 of 12 selected photos', async () => {
    const phone = await launchChecklist(
      { items: [PHOTO_ITEM] },
      ({ photos }) => (photos.gallerySelection = Array(12).fill('sink')),
    );

    await phone.pressControl('Gallery');

    await phone.screen.findByText('Up to 10 photos. Remove one to add another.');
    await phone.findControl('Send');
    expect(phone.fakes.photos.fileUrisByPhotoId.size).toBe(10);
  });

  test("deletes the phone's files once the run is sent", async () => {
    const phone = await launchChecklist({ items: [PHOTO_ITEM] });
    await phone.pressControl('Camera');
    await phone.findControl('Photo 1 of 1');

    await phone.pressControl('Send');

    await waitFor(() => expect(phone.fakes.photos.fileUrisByPhotoId.size).toBe(0));
  });
});

describe('Site analytics', () => {
  test('counts 1 missed run for a checklist that was assigned yesterday and never opened', async () => {
    const { business } = await createChecklistFixture({ assignedDaysAgo: 1 });

    const phone = await launchAnalytics(business);

    expect(await phone.findControl('Dastarkhan: Done 0, Overdue 0, Missed 1')).toBeOnTheScreen();
  });

  test("opens a site's run with its answers and photos", async () => {
    const { business, employee, sendInput } = await createChecklistFixture({ items: [TEXT_ITEM, PHOTO_ITEM] });
    const photoId = await addSamplePhoto(business, 'hall', { uploaderId: employee.id });
    await employee.executeCommand('sendChecklistRun', {
      ...sendInput,
      answers: { notes: 'Order napkins', hall: [photoId] },
    });
    const phone = await launchAnalytics(business);

    await phone.pressControl(/^Dastarkhan: Done 1/);
    await phone.pressControl(/^Closing the hall/);

    expect(await phone.screen.findByText('Order napkins')).toBeOnTheScreen();
    expect(await phone.findControl('Photo 1 of 1')).toBeOnTheScreen();
  });
});
