import type { newDeliverySchema } from '@kezek/domain';
import type { z } from 'zod';

/** Bodies for `POST /deliveries`, for the seed and the simulator. */
export const DELIVERY_REQUESTS = {
  dostyk: {
    clientName: 'Asel Mukanova',
    clientPhone: '+77015550141',
    address: 'Dostyk Ave 89, entrance 2, flat 34',
    coordinates: { lat: 43.2408, lng: 76.9572 },
    lines: [
      { dishId: 'plov', qty: 2 },
      { dishId: 'achichuk', qty: 1, note: 'No chilli' },
    ],
    comment: 'The intercom is broken, please call',
  },
  kabanbay: {
    clientName: 'Timur Bekov',
    clientPhone: '+77025550172',
    address: 'Kabanbay Batyr St 122, office 5',
    coordinates: { lat: 43.2494, lng: 76.9372 },
    lines: [
      { dishId: 'lagman', qty: 3 },
      { dishId: 'ayran', qty: 3 },
    ],
    guestAllergy: 'sesame',
  },
  abay: {
    clientName: 'Irina Volkova',
    clientPhone: '+77775550109',
    address: 'Abay Ave 44, flat 12',
    lines: [
      { dishId: 'manty', qty: 2 },
      { dishId: 'sorpa', qty: 1 },
    ],
  },
} satisfies Record<string, z.input<typeof newDeliverySchema>>;
