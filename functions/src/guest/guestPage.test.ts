import { createOneDishFixture } from '../../../tests/support/adminFixture';
import { httpApi } from '../../../tests/support/httpApi';

async function fetchSections(guestPath) {
  return (await httpApi.get(`${guestPath}/menu`)).body.sections;
}

describe('GET /page', () => {
  test.each([
    [['orders'], { canOrder: true, canCall: false }],
    [['calls'], { canOrder: false, canCall: true }],
  ])('with the modules %j, offers a table %j', async (enabledModules, expected) => {
    const { business, guestPath } = await createOneDishFixture();
    await business.update({ enabledModules });

    expect((await httpApi.get(`${guestPath}/page`)).body).toMatchObject({ tableLabel: '4', ...expected });
  });

  test("offers only the call button for the business's own code", async () => {
    const { business } = await createOneDishFixture();

    const { body } = await httpApi.get(`${await business.createGuestPath(null)}/page`);

    expect(body).toMatchObject({ tableLabel: null, canOrder: false, canCall: true });
  });

  test("refuses the business's own code while Calls is disabled", async () => {
    const { business } = await createOneDishFixture({ enabledModules: ['orders'] });

    expect((await httpApi.get(`${await business.createGuestPath(null)}/page`)).status).toBe(403);
  });
});

describe('GET /menu', () => {
  test('shows a stopped dish as sold out, without who stopped it', async () => {
    const { business, dish, guestPath } = await createOneDishFixture();
    await business.collections.dishes.doc(dish.id).update({ onStop: true, stoppedByName: 'Yerlan' });

    const [{ dishes }] = await fetchSections(guestPath);

    expect(dishes).toEqual([{ id: dish.id, name: 'Plov', price: 150000, allergens: [], isSoldOut: true }]);
  });

  test('compresses a long menu', async () => {
    const { business, dish, guestPath } = await createOneDishFixture();
    const dishes = Array.from({ length: 40 }, (_, index) => ({ ...dish, id: `dish-${index}`, isArchived: false }));
    await business.setDocuments('dishes', dishes);

    const response = await httpApi.get(`${guestPath}/menu`).set('Accept-Encoding', 'gzip');

    expect(response.headers['content-encoding']).toBe('gzip');
  });

  test('omits an archived dish and its empty category', async () => {
    const { admin, dish, guestPath } = await createOneDishFixture();

    await admin.executeCommand('setRecordArchived', { collectionName: 'dishes', id: dish.id, isArchived: true });

    expect(await fetchSections(guestPath)).toEqual([]);
  });

  test("follows the admin's order of categories", async () => {
    const { admin, dish, guestPath } = await createOneDishFixture();
    const { id: categoryId } = await admin.executeCommand('saveCategory', { name: 'Soups' });
    await admin.executeCommand('saveDish', { ...dish, id: null, name: 'Sorpa', categoryId });

    await admin.executeCommand('reorderCategories', { categoryIds: [categoryId, dish.categoryId] });

    expect(await fetchSections(guestPath)).toMatchObject([{ name: 'Soups' }, { name: 'Mains' }]);
  });
});
