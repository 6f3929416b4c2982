import type { PushGateway } from '../services/PushGateway';

export const pushGateway = {} as PushGateway;
