import { HOUR_MS } from '@kezek/domain';
import { pickRandom, type SimulatorEvent } from './SimulatorContext';

const VISITORS = [
  { visitorName: 'Ruslan Karimov', purpose: 'Vegetable delivery', hostName: 'Yerlan Akhmetov' },
  { visitorName: 'Elena Sokolova', purpose: 'Wedding planning', hostName: 'Saule Nurlanova' },
  { visitorName: 'Askar Temirov', purpose: 'Visiting a hotel guest', hostName: 'Room 112' },
];

export const passEvents: Record<string, SimulatorEvent> = {
  pass: async ({ postAsPlatform }) => {
    const visitor = pickRandom(VISITORS);
    const validFrom = Date.now();
    const { code } = await postAsPlatform('/passes', { ...visitor, validFrom, validTo: validFrom + 3 * HOUR_MS });
    return `${visitor.visitorName} asked for pass ${code}`;
  },
};
