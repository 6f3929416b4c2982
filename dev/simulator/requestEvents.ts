import { pickRandom, type SimulatorEvent } from './SimulatorContext';

const ROOM_NUMBERS = [101, 107, 203, 212, 305];
const REQUESTS = [
  { typeId: 'housekeeping', description: 'Two bottles of still water', fields: { mayEnter: true } },
  { typeId: 'housekeeping', description: 'Please change the bed linen', fields: { mayEnter: false } },
  { typeId: 'repair', description: 'The air conditioner is noisy' },
  { typeId: 'repair', description: 'The key card does not open the door' },
];

export const requestEvents: Record<string, SimulatorEvent> = {
  request: async ({ postAsPlatform }) => {
    const request = { ...pickRandom(REQUESTS), location: `Room ${pickRandom(ROOM_NUMBERS)}` };
    await postAsPlatform('/requests', request);
    return `${request.location} asked: ${request.description}`;
  },
};
