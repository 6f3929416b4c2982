import type { timeCommands } from '@kezek/domain';
import type { CommandHandlers } from '../pipeline/context';
import { addTimeMark } from './addTimeMark';
import { correctTimeMark } from './correctTimeMark';
import { markTimeByCode } from './markTimeByCode';
import { markTimeByLocation } from './markTimeByLocation';
import { reportMissedDeparture } from './reportMissedDeparture';

export const timeHandlers: CommandHandlers<typeof timeCommands> = {
  markTimeByLocation,
  markTimeByCode,
  reportMissedDeparture,
  addTimeMark,
  correctTimeMark,
};
