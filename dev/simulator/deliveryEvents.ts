import { DELIVERY_REQUESTS } from '../seed/deliveryRequests';
import { pickRandom, type SimulatorEvent } from './SimulatorContext';

export const deliveryEvents: Record<string, SimulatorEvent> = {
  delivery: async ({ postAsPlatform }) => {
    const request = pickRandom(Object.values(DELIVERY_REQUESTS));
    await postAsPlatform('/deliveries', request);
    return `${request.clientName} ordered a delivery to ${request.address}`;
  },
};
