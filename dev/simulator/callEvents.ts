import type { SimulatorEvent } from './SimulatorContext';

export const callEvents: Record<string, SimulatorEvent> = {
  call: async ({ postAsGuest }) => {
    await postAsGuest('/calls', {});
    return 'A guest called a waiter';
  },
};
