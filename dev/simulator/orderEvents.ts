import { pickRandom, type SimulatorEvent } from './SimulatorContext';

const ALLERGIES = [null, null, null, 'nuts', 'milk', 'sesame'];
const COMMENTS = [null, null, 'Not spicy, please', 'Tea first, please', 'We are in a hurry'];

export const orderEvents: Record<string, SimulatorEvent> = {
  order: async ({ business, postAsGuest }) => {
    const dishes = (await business.listDocuments('dishes')).filter((dish) => !dish.onStop && !dish.isArchived);
    const dishIds = new Set(Array.from({ length: pickRandom([1, 2, 3, 4]) }, () => pickRandom(dishes).id));

    const { number } = await postAsGuest('/orders', {
      lines: [...dishIds].map((dishId) => ({ dishId, qty: pickRandom([1, 1, 2, 3]) })),
      guestAllergy: pickRandom(ALLERGIES),
      comment: pickRandom(COMMENTS),
    });
    return `A guest placed QR order ${number}`;
  },
};
