import { HOUR_MS } from '@kezek/domain';
import { pickRandom, type SimulatorEvent } from './SimulatorContext';

const CLIENTS = [
  { id: 'asel', clientName: 'Asel Mukanova', clientPhone: '+77015550201' },
  { id: 'pavel', clientName: 'Pavel Smirnov', clientPhone: '+77055550202' },
  { id: 'kairat', clientName: 'Kairat Zhunusov', clientPhone: '+77775550203' },
];
const QUESTIONS = ['Until what time is the kitchen open?', 'Do you have a vegetarian menu?', 'Can we bring a dog?'];

export const bookingEvents: Record<string, SimulatorEvent> = {
  booking: async ({ postAsPlatform }) => {
    const { clientName, clientPhone } = pickRandom(CLIENTS);
    const guestCount = pickRandom([2, 3, 4, 6]);
    const startAt = (Math.ceil(Date.now() / HOUR_MS) + pickRandom([0, 1, 2, 24])) * HOUR_MS;
    await postAsPlatform('/bookings', { clientName, clientPhone, guestCount, startAt, serviceName: 'Main hall' });
    return `${clientName} booked a table for ${guestCount}`;
  },
  message: async ({ postAsPlatform }) => {
    const { id, ...client } = pickRandom(CLIENTS);
    const text = pickRandom(QUESTIONS);
    await postAsPlatform(`/conversations/client/${id}/messages`, { ...client, text });
    return `${client.clientName} wrote: ${text}`;
  },
};
