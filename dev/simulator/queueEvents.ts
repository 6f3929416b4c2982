import { generatePhoneNumber } from '../fixtures/TestBusiness';
import { pickRandom, type SimulatorEvent } from './SimulatorContext';

export const queueEvents: Record<string, SimulatorEvent> = {
  ticket: async ({ business, postAsPlatform }) => {
    const services = await business.listDocuments('queueServices');
    const service = pickRandom(services.filter(({ isArchived }) => !isArchived));
    const { number } = await postAsPlatform('/tickets', { phone: generatePhoneNumber(), serviceId: service.id });
    return `A guest took ticket ${number} for ${service.name}`;
  },
};
