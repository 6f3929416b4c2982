import { fireEvent, waitFor } from '@testing-library/react-native';
import { getRelativeTime } from '../support/checklistFixtures';
import { buildSite, createSitesFixture } from '../support/siteFixtures';
import { launchApp } from '../support/TestPhone';

// The phone starts 40 m from the centre of the hall.
const SITES = [buildSite('Hall'), buildSite('Warehouse', 900)];

async function openSiteMap(employee, configureFakes?) {
  const phone = await launchApp(employee, configureFakes);
  await phone.pressControl('Checklists');
  await phone.pressControl('Site map');
  return phone;
}

describe('site map', () => {
  test('opens on the site that the employee is in', async () => {
    const { inspector } = await createSitesFixture(SITES);

    const { screen } = await openSiteMap(inspector);

    expect(await screen.findByText('Radius 100 m · 40 m from you')).toBeOnTheScreen();
    expect(screen.getByText('You are here')).toBeOnTheScreen();
  });

  test("updates a pin when the site's checklist is sent", async () => {
    const { inspector, sendRun } = await createSitesFixture(SITES);
    const phone = await openSiteMap(inspector);
    await phone.findControl('Warehouse: 0 of 1 sent');

    await sendRun('warehouse');

    await waitFor(() =>
      expect(phone.fakes.map.viewProps.pins).toMatchObject([
        { id: 'hall', text: '0/1', tone: 'accent' },
        { id: 'warehouse', text: '1/1', tone: 'success' },
      ]),
    );
  });

  test('selects a site from the searched list', async () => {
    const { inspector } = await createSitesFixture(SITES);
    const phone = await openSiteMap(inspector);
    await phone.pressControl('Search sites');

    await phone.fillField('Search', ' WARE');
    fireEvent.press(await phone.screen.findByRole('button', { name: /0 of 1 sent/ }));

    expect(await phone.screen.findByText('Radius 100 m · 925 m from you')).toBeOnTheScreen();
    expect(phone.screen.getByText('Outside')).toBeOnTheScreen();
  });

  test('offers no editing to a waiter', async () => {
    const { business } = await createSitesFixture(SITES);
    const phone = await openSiteMap(await business.addEmployee({ roles: ['waiter'] }));

    await phone.findControl('Fill in checklist');

    expect(phone.screen.queryAllByRole('button', { name: /Add a site|Edit site|Templates/ })).toEqual([]);
  });

  test("opens a site's checklist in a build with no Maps key", async () => {
    const { inspector } = await createSitesFixture(SITES);
    const phone = await openSiteMap(inspector, ({ map }) => (map.isAvailable = false));

    await phone.pressControl(/Warehouse/);
    await phone.pressControl('Fill in checklist');

    expect(await phone.screen.findByText(/Lights are off/)).toBeOnTheScreen();
    expect(phone.fakes.map.viewProps).toBeNull();
  });
});

describe('site editor', () => {
  test('adds a site at a tapped point, with a radius and a checklist', async () => {
    const { business, inspector } = await createSitesFixture([]);
    const phone = await openSiteMap(inspector);
    await waitFor(() => expect(phone.fakes.map.viewProps).not.toBeNull());

    phone.fakes.map.pressMap({ lat: 43.25, lng: 76.95 });
    await phone.pressControl('Add a site here');
    await phone.fillField('Name', 'Terrace');
    fireEvent(phone.screen.getByLabelText('Radius'), 'valueChange', 250);
    await phone.pressControl(/Assign checklists/);
    await phone.pressControl('Closing the hall');
    await phone.pressControl('Done');
    await phone.pressControl('Save');

    expect(await phone.findControl('Terrace: 0 of 1 sent')).toBeOnTheScreen();
    expect(await business.listDocuments('sites')).toMatchObject([
      { name: 'Terrace', lat: 43.25, lng: 76.95, radiusM: 250 },
    ]);
  });

  test('says that a checklist assigned after its due time starts tomorrow', async () => {
    const { business, inspector, template } = await createSitesFixture([SITES[0]]);
    await business.setDocuments('checklistTemplates', [
      { ...template, id: 'opening', title: 'Opening the hall', dueTime: getRelativeTime(-3) },
    ]);
    const phone = await openSiteMap(inspector);
    await phone.pressControl('Edit site');
    await phone.pressControl(/1 checklist/);

    await phone.pressControl('Opening the hall');
    await phone.pressControl('Done');
    await phone.pressControl('Save');

    expect(await phone.screen.findByText('Assigned from tomorrow')).toBeOnTheScreen();
  });

  test("adds a site at the phone's position where only Time is enabled", async () => {
    const { inspector } = await createSitesFixture([], { enabledModules: ['time'] });
    const phone = await launchApp(inspector, ({ location }) => (location.permissionStatus = 'requestable'));
    await phone.pressControl('Time');
    await phone.pressControl('Site map');
    await phone.pressControl('Add a site');
    await phone.fillField('Name', 'Salon');

    await phone.pressControl('Use my position');
    await phone.pressControl('Continue');
    await phone.pressControl('Save');

    expect(await phone.screen.findByText('Radius 100 m · 0 m from you')).toBeOnTheScreen();
  });

  test('moves a site by dragging its pin, and keeps its checklists', async () => {
    const { inspector } = await createSitesFixture(SITES);
    const phone = await openSiteMap(inspector);
    await phone.pressControl('Edit site');
    await waitFor(() => expect(phone.fakes.map.viewProps.onPinDrag).toBeDefined());

    phone.fakes.map.dragPin(buildSite('Hall', 300));
    await phone.pressControl('Save');

    expect(await phone.screen.findByText('Radius 100 m · 326 m from you')).toBeOnTheScreen();
    expect(phone.screen.getByText('Closing the hall')).toBeOnTheScreen();
  });

  test('resizes the circle while the slider moves', async () => {
    const { inspector } = await createSitesFixture(SITES);
    const phone = await openSiteMap(inspector);
    await phone.pressControl('Edit site');

    fireEvent(await phone.screen.findByLabelText('Radius'), 'valueChange', 420);

    await waitFor(() => expect(phone.fakes.map.viewProps.pins).toMatchObject([{ radiusM: 420 }]));
  });

  test('removes an archived site from the map', async () => {
    const { inspector } = await createSitesFixture(SITES);
    const phone = await openSiteMap(inspector);
    await phone.pressControl('Edit site');

    await phone.pressControl('Archive site');
    await phone.screen.findByText('Archive “Hall”?');
    await phone.pressControl('Archive site');

    await waitFor(() => expect(phone.fakes.map.viewProps.pins).toMatchObject([{ id: 'warehouse' }]));
  });

  test('assigns a weekly template that is written while editing the site', async () => {
    const { business, inspector } = await createSitesFixture([SITES[0]]);
    const phone = await openSiteMap(inspector);
    await phone.pressControl('Edit site');
    await phone.pressControl(/1 checklist/);

    await phone.pressControl('New template');
    await phone.fillField('Title', 'Fire safety');
    await phone.pressControl('Once a week');
    await phone.pressControl('Fr');
    await phone.fillField('Item 1', 'Exits are clear');
    await phone.pressControl('Add an item');
    await phone.fillField('Item 2', 'Extinguisher gauge');
    await phone.pressControl('Photo');
    await phone.pressControl('Save');
    await phone.findControl(/2 checklists/);
    await phone.pressControl('Save');
    await phone.findControl('Edit site');

    const checklists = await business.listDocuments('checklists');
    expect(checklists.find(({ title }) => title === 'Fire safety')).toMatchObject({
      siteId: 'hall',
      weekday: 5,
      items: [
        { text: 'Exits are clear', type: 'bool' },
        { text: 'Extinguisher gauge', type: 'photo' },
      ],
    });
  });
});

describe('template editor', () => {
  async function openTemplateWithSecondItem() {
    const { business, inspector } = await createSitesFixture([SITES[0]]);
    const phone = await openSiteMap(inspector);
    await phone.pressControl('Templates');
    await phone.pressControl(/^Closing the hall/);
    await phone.pressControl('Add an item');
    await phone.fillField('Item 2', 'Door is locked');
    return { business, phone };
  }

  test('keeps the id and text of an item that is moved', async () => {
    const { business, phone } = await openTemplateWithSecondItem();

    await phone.pressControl(/: Item 1$/);
    await phone.pressControl('Move down');
    await waitFor(() => expect(phone.screen.getByLabelText('Item 1')).toHaveDisplayValue('Door is locked'));
    await phone.pressControl('Save');

    await waitFor(async () =>
      expect(await business.listDocuments('checklists')).toMatchObject([
        { items: [{ text: 'Door is locked' }, { id: 'lights', text: 'Lights are off' }] },
      ]),
    );
  });

  test('restores a removed item on Undo', async () => {
    const { phone } = await openTemplateWithSecondItem();
    await phone.pressControl(/: Item 2$/);
    await phone.pressControl('Remove');

    await phone.pressControl('Undo');

    expect(await phone.screen.findByLabelText('Item 2')).toHaveDisplayValue('Door is locked');
  });
});
